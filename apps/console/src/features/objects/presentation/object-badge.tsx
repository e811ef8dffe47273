import {
  buildSymbolSvg,
  findUnitSvg,
  palettes,
  selectGlyphColor,
} from '@northing/design';
import type { MapObject } from '@northing/protocol';
import type { ReactNode } from 'react';

import { Badge } from '../../../core/components/badge';
import { useThemeName } from '../../../core/theme/use-theme';
import styles from './object-badge.module.css';

export function ObjectBadge({
  symbol,
  colour,
}: Pick<MapObject, 'symbol' | 'colour'>): ReactNode {
  const isNight = useThemeName() === 'night';
  const unitSvg = isNight ? null : findUnitSvg(symbol);
  if (unitSvg !== null) {
    return (
      <img
        className={styles.unit}
        src={convertToDataUrl(unitSvg)}
        alt=""
        draggable={false}
      />
    );
  }

  const fillColor = isNight ? palettes.night.primary : colour;
  return (
    <Badge fillColor={fillColor}>
      <img
        src={convertToDataUrl(
          buildSymbolSvg(symbol, selectGlyphColor(fillColor))
        )}
        alt=""
        draggable={false}
      />
    </Badge>
  );
}

function convertToDataUrl(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
