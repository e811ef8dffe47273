import { selectLengthUnit, type UnitSystem } from './units';
import { calculateMetersPerDp, type CameraPosition } from './web-mercator';

interface ScaleBar {
  readonly widthDp: number;
  readonly label: string;
}

interface ScaleBarOptions {
  readonly maxWidthDp: number;
  readonly units: UnitSystem;
}

/** Returns the longest bar of 1, 2 or 5 times a power of ten that fits. */
export function calculateScaleBar(
  camera: CameraPosition,
  { maxWidthDp, units }: ScaleBarOptions
): ScaleBar {
  const maxLengthM = maxWidthDp * calculateMetersPerDp(camera);
  const unit = selectLengthUnit(maxLengthM, units);
  const maxValue = maxLengthM / unit.lengthM;

  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const multiplier = [5, 2].find((step) => step * magnitude <= maxValue) ?? 1;
  const value = multiplier * magnitude;

  return {
    widthDp: (maxWidthDp * value) / maxValue,
    label: `${value} ${unit.symbol}`,
  };
}
