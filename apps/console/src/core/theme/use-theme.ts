import {
  type Palette,
  palettes,
  radius,
  sizes,
  spacing,
  type ThemeName,
  typeScale,
} from '@northing/design';
import { useLayoutEffect, useSyncExternalStore } from 'react';

import { useSettings } from '../core-context';

const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');

function subscribeToColorScheme(listener: () => void): () => void {
  darkSchemeQuery.addEventListener('change', listener);
  return () => darkSchemeQuery.removeEventListener('change', listener);
}

export function useThemeName(): ThemeName {
  const { theme } = useSettings();
  const isSystemDark = useSyncExternalStore(
    subscribeToColorScheme,
    () => darkSchemeQuery.matches
  );
  if (theme !== 'system') return theme;
  return isSystemDark ? 'dark' : 'light';
}

/** Map tiles are light in every theme but night, which dims them. */
export function useMapPalette(): Palette {
  return useThemeName() === 'night' ? palettes.night : palettes.light;
}

/** Publishes the design tokens as CSS variables, such as `--color-text`. */
export function useThemeVariables(): void {
  const themeName = useThemeName();

  useLayoutEffect(() => {
    const { style } = document.documentElement;
    style.colorScheme = themeName === 'light' ? 'light' : 'dark';
    for (const [name, color] of Object.entries(palettes[themeName])) {
      style.setProperty(`--color-${name}`, color);
    }
    for (const [name, font] of Object.entries(typeScale)) {
      style.setProperty(
        `--font-${name}`,
        `${font.fontWeight} ${font.fontSize}px/${font.lineHeight}px var(--font-family)`
      );
    }
    setLengthVariables('space', spacing);
    setLengthVariables('radius', radius);
    setLengthVariables('size', sizes);
  }, [themeName]);
}

function setLengthVariables(
  prefix: string,
  lengths: Readonly<Record<string, number>>
): void {
  for (const [name, length] of Object.entries(lengths)) {
    document.documentElement.style.setProperty(
      `--${prefix}-${name}`,
      `${length}px`
    );
  }
}
