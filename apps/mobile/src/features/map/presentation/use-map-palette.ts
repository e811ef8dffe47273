import { applyAlpha, type Palette, palettes } from '@northing/design';

import { useThemeName } from '@/core/theme/theme-context';
import { useActiveOfflineMap } from '@/features/offline-maps/presentation/offline-maps-context';
import { useSetting } from '@/features/settings/presentation/settings-context';

/** Dark lines would vanish on satellite imagery. */
const SATELLITE_PALETTE: Palette = {
  ...palettes.dark,
  mapLine: palettes.dark.text,
  mapHalo: applyAlpha(palettes.dark.background, 0.55),
};

/** Returns the colours of lines on the tiles, which the dark theme leaves light. */
export function useMapPalette(): Palette {
  const isNight = useThemeName() === 'night';
  const isSatellite = useSetting('baseLayer') === 'satellite';
  const offlineMap = useActiveOfflineMap();

  if (isNight) return palettes.night;
  return isSatellite && !offlineMap ? SATELLITE_PALETTE : palettes.light;
}
