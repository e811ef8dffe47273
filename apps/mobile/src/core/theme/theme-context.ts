import { type Palette, palettes, type ThemeName } from '@northing/design';
import { createContext, useContext } from 'react';

export const ThemeContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}

export function usePalette(): Palette {
  return palettes[useThemeName()];
}
