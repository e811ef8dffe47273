import { spacing } from '@northing/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/core/components/text';

interface SettingRowProps {
  readonly label: string;
  readonly hint: string;
  readonly children: ReactNode;
}

export function SettingRow({
  label,
  hint,
  children,
}: SettingRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View>
        <Text variant="heading">{label}</Text>
        <Text variant="secondary" color="secondaryText">
          {hint}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, padding: spacing.lg },
});
