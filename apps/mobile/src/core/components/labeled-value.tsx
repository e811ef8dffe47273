import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';

interface LabeledValueProps {
  readonly label: string;
  readonly value: string;
}

export function LabeledValue({ label, value }: LabeledValueProps): ReactNode {
  return (
    <View accessible style={styles.container}>
      <Text variant="label" color="secondaryText" style={styles.label}>
        {label}
      </Text>
      <Text variant="heading" isTabular>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  label: { textTransform: 'uppercase' },
});
