import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';

interface LabeledValueProps {
  readonly label: string;
  readonly value: string;
  readonly isCompact?: boolean;
}

export function LabeledValue({
  label,
  value,
  isCompact = false,
}: LabeledValueProps): ReactNode {
  return (
    <View accessible style={styles.container}>
      <Text
        variant="label"
        color="secondaryText"
        style={!isCompact && styles.label}
      >
        {label}
      </Text>
      <Text variant={isCompact ? 'secondaryStrong' : 'heading'} isTabular>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  label: { textTransform: 'uppercase' },
});
