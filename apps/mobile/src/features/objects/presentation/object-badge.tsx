import { palettes, sizes } from '@northing/design';
import type { MapObject } from '@northing/protocol';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { Badge, type BadgeVariant } from '@/core/components/badge';
import { useThemeName } from '@/core/theme/theme-context';

interface ObjectBadgeProps {
  readonly object: MapObject;
  readonly variant?: BadgeVariant;
}

export function ObjectBadge({ object, variant }: ObjectBadgeProps): ReactNode {
  const isNight = useThemeName() === 'night';
  return (
    <Badge
      variant={variant}
      fillColor={isNight ? palettes.night.primary : object.colour}
    >
      <MapPin
        color={(isNight ? palettes.night : palettes.light).onAccent}
        size={variant === 'marker' ? sizes.smallIcon : sizes.icon}
      />
    </Badge>
  );
}
