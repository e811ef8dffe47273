import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { typeScale } from '@northing/design';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold };

export type TextVariant = keyof typeof typeScale;

/** Android selects the weight of a loaded font by family, not `fontWeight`. */
export function getTextStyle(variant: TextVariant): TextStyle {
  const { fontSize, lineHeight, fontWeight } = typeScale[variant];
  const fontFamily: keyof typeof FONT_ASSETS =
    fontWeight === 600 ? 'Inter_600SemiBold' : 'Inter_400Regular';
  return { fontSize, lineHeight, fontFamily };
}
