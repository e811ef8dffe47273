import { findUnitSvg, selectGlyphColor, sizes } from '@northing/design';
import type { MapObject } from '@northing/protocol';
import type { ReactNode } from 'react';

import { Badge, type BadgeVariant } from '@/core/components/badge';

import { SymbolImage } from './symbol-image';
import { useObjectColor } from './use-object-color';

interface ObjectBadgeProps {
  readonly object: Pick<MapObject, 'symbol' | 'colour'>;
  readonly variant?: BadgeVariant;
}

export function ObjectBadge({
  object: { symbol, colour },
  variant,
}: ObjectBadgeProps): ReactNode {
  const color = useObjectColor(colour);
  const isMarker = variant === 'marker';

  // The frame of a unit states its affiliation, so no circle surrounds it.
  if (findUnitSvg(symbol) !== null) {
    const size = isMarker ? sizes.marker : sizes.badge;
    return <SymbolImage symbol={symbol} color={color} size={size} />;
  }
  return (
    <Badge variant={variant} fillColor={color}>
      <SymbolImage
        symbol={symbol}
        color={selectGlyphColor(color)}
        size={isMarker ? sizes.smallIcon : sizes.icon}
      />
    </Badge>
  );
}
