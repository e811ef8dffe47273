import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

/** Lowers the maximum font scale of every text beneath it. */
export const MaxFontScaleContext = createContext(Infinity);

/** Returns the system's font scale, limited by {@link MaxFontScaleContext}. */
export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(fontScale, useContext(MaxFontScaleContext));
}
