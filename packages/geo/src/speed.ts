import { formatInteger, type UnitSystem } from './units';

const SPEED_UNITS: Record<UnitSystem, { symbol: string; speedMps: number }> = {
  metric: { symbol: 'km/h', speedMps: 1000 / 3600 },
  imperial: { symbol: 'mph', speedMps: 1609.344 / 3600 },
  nautical: { symbol: 'kn', speedMps: 1852 / 3600 },
};

/** Formats `speedMps` as, for example, `4.3 km/h`, `112 mph` or `6.0 kn`. */
export function formatSpeed(speedMps: number, units: UnitSystem): string {
  const unit = SPEED_UNITS[units];
  const value = speedMps / unit.speedMps;
  return `${value < 100 ? value.toFixed(1) : formatInteger(value)} ${unit.symbol}`;
}
