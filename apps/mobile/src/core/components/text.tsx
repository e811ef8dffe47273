import { type ColorName, maxFontScales } from '@northing/design';
import { type ReactNode, useContext } from 'react';
import {
  PixelRatio,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { MaxFontScaleContext } from '../theme/font-scale';
import { getTextStyle, type TextVariant } from '../theme/fonts';
import { usePalette } from '../theme/theme-context';

interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  /** Gives all digits one width, for numbers that change in place. */
  readonly isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isTabular = false,
  maxFontSizeMultiplier,
  style,
  ...nativeProps
}: TextProps): ReactNode {
  const palette = usePalette();
  const { lineHeight, ...font } = getTextStyle(variant);
  const maxFontScale = Math.min(
    maxFontScales[variant],
    maxFontSizeMultiplier ?? Infinity,
    useContext(MaxFontScaleContext)
  );
  const isScaleLimited =
    nativeProps.allowFontScaling !== false &&
    PixelRatio.getFontScale() > maxFontScale;

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        font,
        // Android would scale `lineHeight` beyond `maxFontSizeMultiplier`.
        isScaleLimited ? styles.naturalLineHeight : { lineHeight },
        { color: palette[color] },
        isTabular && styles.tabular,
        style,
      ]}
      {...nativeProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  naturalLineHeight: { includeFontPadding: false },
});
