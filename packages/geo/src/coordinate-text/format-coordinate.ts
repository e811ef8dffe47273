import type { LatLon } from '../lat-lon';
import { formatMgrs } from './mgrs-reference';

export const COORDINATE_FORMATS = [
  'decimal',
  'degrees-minutes',
  'mgrs',
] as const;
export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];

const MILLIMINUTES_PER_DEGREE = 60_000;

/**
 * Formats `position` to about 1 m, identically in every locale. In the polar
 * regions `mgrs` gives decimal degrees.
 */
export function formatCoordinate(
  position: LatLon,
  format: CoordinateFormat
): string {
  switch (format) {
    case 'decimal':
      return formatDecimal(position);
    case 'degrees-minutes':
      return [
        formatDegreesMinutes(position.lat, { letters: 'NS', digitCount: 2 }),
        formatDegreesMinutes(position.lon, { letters: 'EW', digitCount: 3 }),
      ].join(' ');
    case 'mgrs':
      return formatMgrs(position) ?? formatDecimal(position);
  }
}

/** Formats `angleDeg` with five decimals and without a negative zero. */
export function formatDecimalDegrees(angleDeg: number): string {
  return Number(angleDeg.toFixed(5)).toFixed(5);
}

function formatDecimal({ lat, lon }: LatLon): string {
  return `${formatDecimalDegrees(lat)}, ${formatDecimalDegrees(lon)}`;
}

function formatDegreesMinutes(
  angleDeg: number,
  { letters, digitCount }: { letters: 'NS' | 'EW'; digitCount: number }
): string {
  // Rounding precedes the split, so the minutes never round up to 60.
  const milliminutes = Math.round(Math.abs(angleDeg) * MILLIMINUTES_PER_DEGREE);
  const degrees = String(Math.floor(milliminutes / MILLIMINUTES_PER_DEGREE));
  const minutes = ((milliminutes % MILLIMINUTES_PER_DEGREE) / 1000).toFixed(3);
  const hemisphere = letters.charAt(angleDeg < 0 && milliminutes > 0 ? 1 : 0);

  return `${hemisphere} ${degrees.padStart(digitCount, '0')}° ${minutes.padStart(6, '0')}'`;
}
