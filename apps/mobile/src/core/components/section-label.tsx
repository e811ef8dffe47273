import { spacing } from '@northing/design';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './text';

export function SectionLabel({ text }: { readonly text: string }): ReactNode {
  return (
    <Text
      role="heading"
      variant="label"
      color="secondaryText"
      style={styles.label}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {
    marginTop: spacing.sm,
    marginHorizontal: spacing.xs,
    textTransform: 'uppercase',
  },
});
