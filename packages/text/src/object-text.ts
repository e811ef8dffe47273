import {
  calculateAreaM2,
  calculateLineLengthM,
  calculatePerimeterM,
  type CoordinateFormat,
  formatArea,
  formatCoordinate,
  formatDistance,
  type UnitSystem,
} from '@northing/geo';
import { type MapObject, MIN_VERTEX_COUNTS } from '@northing/protocol';

import { createTranslator } from './create-translator';
import { sharedTexts } from './en';

const { t, formatCount } = createTranslator(sharedTexts);

/** Returns the coordinate of a point, or the size of a line or an area. */
export function describeGeometry(
  { kind, coords }: Pick<MapObject, 'kind' | 'coords'>,
  { units, coordFormat }: { units: UnitSystem; coordFormat: CoordinateFormat }
): string {
  if (kind === 'point') {
    return coords[0]
      ? formatCoordinate(coords[0], coordFormat)
      : t('objects.positionUnknown');
  }
  if (coords.length < MIN_VERTEX_COUNTS[kind]) {
    return formatCount('objects.vertexCount', coords.length);
  }
  if (kind === 'line') {
    const length = formatDistance(calculateLineLengthM(coords), units);
    return t('objects.lineSize', { length });
  }
  const areaM2 = calculateAreaM2(coords);
  if (areaM2 === null) return t('objects.selfIntersection');
  return t('objects.areaSize', {
    area: formatArea(areaM2, units),
    perimeter: formatDistance(calculatePerimeterM(coords), units),
  });
}

/** Returns a name such as `Point 3`, with the lowest number not in use. */
export function buildNumberedName(
  prefix: string,
  existingItems: Iterable<{ readonly name: string }>
): string {
  const usedNames = new Set(Array.from(existingItems, ({ name }) => name));
  let number = 1;
  while (usedNames.has(`${prefix} ${number}`)) number++;
  return `${prefix} ${number}`;
}
