import { type SharedPosition, truncateText } from '@northing/formats';
import { type MapObject, MAX_NAME_LENGTH } from '@northing/protocol';
import { lightFormat } from 'date-fns/lightFormat';

import { t } from '@/core/i18n/translate';

type PositionPoint = Pick<
  MapObject,
  'kind' | 'name' | 'note' | 'coords' | 'source'
>;

export function formatFixTime({ at }: SharedPosition): string {
  return lightFormat(new Date(at), 'yyyy-MM-dd HH:mm');
}

/** The name states the time, so that the point is not taken for a live position. */
export function buildPositionPoint(position: SharedPosition): PositionPoint {
  const { name, at, lat, lon } = position;
  const suffix = lightFormat(new Date(at), ' HH:mm');
  return {
    kind: 'point',
    name: truncateText(name, MAX_NAME_LENGTH - suffix.length) + suffix,
    note: t('import.position.note', { name, time: formatFixTime(position) }),
    coords: [{ lat, lon }],
    source: 'imported',
  };
}

export function findSavedPoint(
  position: SharedPosition,
  objects: Iterable<MapObject>
): MapObject | undefined {
  const { note } = buildPositionPoint(position);
  return [...objects].find(
    (object) =>
      object.note === note &&
      object.coords[0]?.lat === position.lat &&
      object.coords[0].lon === position.lon
  );
}
