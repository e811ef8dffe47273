import { radius, spacing } from '@northing/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/theme-context';

interface ProgressBarProps {
  readonly label: string;
  readonly percent: number;
}

export function ProgressBar({ label, percent }: ProgressBarProps): ReactNode {
  const { fieldFill, primary } = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: fieldFill }]}
    >
      <View
        style={[styles.bar, { width: `${percent}%`, backgroundColor: primary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: radius.round },
});
