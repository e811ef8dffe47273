import { getInitials } from '@northing/design';
import { resolveTrackerIcon, type TrackerIcon } from '@northing/protocol';
import {
  BikeIcon,
  CarIcon,
  DogIcon,
  type LucideIcon,
  PackageIcon,
  RadioIcon,
  SailboatIcon,
  TruckIcon,
  UserIcon,
} from 'lucide-react';
import { memo, type ReactNode } from 'react';

import { Badge } from '../../../core/components/badge';
import type { Entity } from '../../group/domain/entity';

const TRACKER_GLYPHS: Record<TrackerIcon, LucideIcon> = {
  truck: TruckIcon,
  car: CarIcon,
  boat: SailboatIcon,
  bike: BikeIcon,
  person: UserIcon,
  dog: DogIcon,
  cargo: PackageIcon,
  beacon: RadioIcon,
};

interface EntityBadgeProps {
  readonly entity: Entity;
  readonly isFresh: boolean;
}

export const EntityBadge = memo(function EntityBadge({
  entity,
  isFresh,
}: EntityBadgeProps): ReactNode {
  const Glyph =
    entity.type === 'tracker' &&
    TRACKER_GLYPHS[resolveTrackerIcon(entity.icon)];
  return (
    <Badge
      fillColor={isFresh ? 'var(--color-team)' : 'var(--color-stale)'}
      color={isFresh ? 'var(--color-onAccent)' : 'var(--color-onStale)'}
    >
      {Glyph ? <Glyph /> : getInitials(entity.name)}
    </Badge>
  );
});
