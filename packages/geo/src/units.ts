export const UNIT_SYSTEMS = ['metric', 'imperial', 'nautical'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

interface LengthUnit {
  readonly symbol: string;
  readonly lengthM: number;
}

interface LengthUnits {
  readonly shortUnit: LengthUnit;
  readonly longUnit: LengthUnit;
  /** Distances from this value upward use `longUnit`. */
  readonly longUnitFromM: number;
}

const METER: LengthUnit = { symbol: 'm', lengthM: 1 };

const LENGTH_UNITS: Record<UnitSystem, LengthUnits> = {
  metric: {
    shortUnit: METER,
    longUnit: { symbol: 'km', lengthM: 1000 },
    longUnitFromM: 1000,
  },
  imperial: {
    shortUnit: { symbol: 'ft', lengthM: 0.3048 },
    longUnit: { symbol: 'mi', lengthM: 1609.344 },
    longUnitFromM: 305,
  },
  nautical: {
    shortUnit: METER,
    longUnit: { symbol: 'NM', lengthM: 1852 },
    longUnitFromM: 186,
  },
};

/** Returns the unit in which `units` expresses `distanceM`. */
export function selectLengthUnit(
  distanceM: number,
  units: UnitSystem
): LengthUnit {
  const { shortUnit, longUnit, longUnitFromM } = LENGTH_UNITS[units];
  return Math.round(distanceM) < longUnitFromM ? shortUnit : longUnit;
}

/** Rounds `value` and groups thousands with commas in every locale. */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats an altitude or an accuracy, in metres or feet at any magnitude. */
export function formatShortLength(lengthM: number, units: UnitSystem): string {
  const { shortUnit } = LENGTH_UNITS[units];
  return `${formatInteger(lengthM / shortUnit.lengthM)} ${shortUnit.symbol}`;
}

/** Formats `distanceM` as, for example, `702 m`, `1.31 km` or `12.4 NM`. */
export function formatDistance(distanceM: number, units: UnitSystem): string {
  const unit = selectLengthUnit(distanceM, units);
  if (unit === LENGTH_UNITS[units].shortUnit) {
    return formatShortLength(distanceM, units);
  }

  const value = distanceM / unit.lengthM;
  if (value >= 100) return `${formatInteger(value)} ${unit.symbol}`;
  return `${value.toFixed(value < 10 ? 2 : 1)} ${unit.symbol}`;
}
