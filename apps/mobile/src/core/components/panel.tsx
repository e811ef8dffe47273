import { MAX_OVERLAY_FONT_SCALE, radius, spacing } from '@northing/design';
import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { MaxFontScaleContext } from '../theme/font-scale';
import { usePalette, useThemeName } from '../theme/theme-context';

interface PanelProps extends ViewProps {
  readonly cornerRadius?: number;
  /** For a panel that covers text. */
  readonly isOpaque?: boolean;
}

/** A surface that floats over the map. Android cannot blur the map view. */
export function Panel({
  cornerRadius = radius.panel,
  isOpaque = Platform.OS !== 'ios',
  style,
  children,
  ...viewProps
}: PanelProps): ReactNode {
  const palette = usePalette();
  const tint = useThemeName() === 'light' ? 'light' : 'dark';

  return (
    <View
      style={[
        {
          borderRadius: cornerRadius,
          boxShadow: `0 ${spacing.xs}px ${spacing.lg}px ${palette.shadow}`,
        },
        isOpaque && { backgroundColor: palette.card },
        style,
      ]}
      {...viewProps}
    >
      {!isOpaque && (
        <BlurView
          tint={tint}
          style={[styles.blur, { borderRadius: cornerRadius }]}
        >
          <View style={[styles.blur, { backgroundColor: palette.panel }]} />
        </BlurView>
      )}
      <MaxFontScaleContext value={MAX_OVERLAY_FONT_SCALE}>
        {children}
      </MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  blur: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
