import { OBJECT_COLORS } from '@northing/design';
import type { LatLon } from '@northing/geo';
import type { MapObject } from '@northing/protocol';

import { createId } from '@/core/create-id';
import { t } from '@/core/i18n/translate';

interface PointContext {
  readonly existingObjects: Iterable<MapObject>;
  readonly nowMs: number;
}

/** Builds a local point, named with the lowest number that is not in use. */
export function buildPoint(
  { lat, lon }: LatLon,
  { existingObjects, nowMs }: PointContext
): MapObject {
  const usedNames = new Set(Array.from(existingObjects, ({ name }) => name));
  let number = 1;
  while (usedNames.has(t('objects.defaultPointName', { number }))) number++;

  const timestamp = new Date(nowMs).toISOString();
  return {
    id: createId(),
    kind: 'point',
    name: t('objects.defaultPointName', { number }),
    symbol: 'pin',
    colour: OBJECT_COLORS.green,
    note: '',
    coords: [{ lat, lon }],
    source: 'local',
    groupId: null,
    createdAt: timestamp,
    updatedAt: timestamp,
    deleted: false,
  };
}
