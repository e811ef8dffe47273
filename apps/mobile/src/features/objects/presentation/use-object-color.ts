import { palettes } from '@northing/design';

import { useThemeName } from '@/core/theme/theme-context';

/** Returns `colour`, or red in the night theme. */
export function useObjectColor(colour: string): string {
  return useThemeName() === 'night' ? palettes.night.primary : colour;
}
