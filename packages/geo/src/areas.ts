import { normalizeLongitude, toRadians } from './angles';
import type { LatLon } from './lat-lon';
import { calculateLineLengthM } from './lines';
import { hasSelfIntersection } from './self-intersection';
import { EARTH_RADIUS_M } from './sphere';
import { formatInteger, type UnitSystem } from './units';

interface AreaUnit {
  readonly symbol: string;
  readonly areaM2: number;
}

const SQUARE_METER: AreaUnit = { symbol: 'm²', areaM2: 1 };
const HECTARE: AreaUnit = { symbol: 'ha', areaM2: 10_000 };

/** In ascending order. */
const AREA_UNITS: Record<UnitSystem, readonly [AreaUnit, ...AreaUnit[]]> = {
  metric: [SQUARE_METER, HECTARE, { symbol: 'km²', areaM2: 1000 ** 2 }],
  imperial: [
    { symbol: 'ft²', areaM2: 0.3048 ** 2 },
    { symbol: 'ac', areaM2: 4046.856_422_4 },
    { symbol: 'mi²', areaM2: 1609.344 ** 2 },
  ],
  nautical: [SQUARE_METER, HECTARE, { symbol: 'NM²', areaM2: 1852 ** 2 }],
};

/** Returns the area of `ring` on the sphere, or `null` if it crosses itself. */
export function calculateAreaM2(ring: readonly LatLon[]): number | null {
  if (hasSelfIntersection(ring)) return null;

  // Sums the signed spherical excess between each edge and the equator.
  const excessRad = ring.reduce((sum, to, index) => {
    const from = ring.at(index - 1) ?? to;
    const fromTangent = Math.tan(toRadians(from.lat) / 2);
    const toTangent = Math.tan(toRadians(to.lat) / 2);
    const lonDeltaRad = toRadians(normalizeLongitude(to.lon - from.lon));
    const halfExcessRad = Math.atan2(
      Math.tan(lonDeltaRad / 2) * (fromTangent + toTangent),
      1 + fromTangent * toTangent
    );
    return sum + 2 * halfExcessRad;
  }, 0);
  return Math.abs(excessRad) * EARTH_RADIUS_M ** 2;
}

export function calculatePerimeterM(ring: readonly LatLon[]): number {
  return calculateLineLengthM([...ring, ...ring.slice(0, 1)]);
}

/** Formats `areaM2` as, for example, `850 m²`, `12.4 ha` or `1.24 mi²`. */
export function formatArea(areaM2: number, units: UnitSystem): string {
  const [smallestUnit] = AREA_UNITS[units];
  const unit =
    AREA_UNITS[units].filter((unit) => areaM2 >= unit.areaM2).at(-1) ??
    smallestUnit;
  const value = areaM2 / unit.areaM2;

  if (unit === smallestUnit || value >= 100) {
    return `${formatInteger(value)} ${unit.symbol}`;
  }
  return `${value.toFixed(value < 10 ? 2 : 1)} ${unit.symbol}`;
}
