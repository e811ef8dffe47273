import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { usePalette } from '../theme/theme-context';

/** Dims what lies beneath an overlay. The overlay has its own close control. */
export function Scrim({
  onPress,
}: {
  readonly onPress: () => void;
}): ReactNode {
  const { scrim } = usePalette();
  return (
    <Pressable
      aria-hidden
      focusable={false}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
    />
  );
}
