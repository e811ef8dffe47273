import type { ColorName } from '@northing/design';
import type { ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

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
  style,
  ...nativeProps
}: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      style={[
        getTextStyle(variant),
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
});
