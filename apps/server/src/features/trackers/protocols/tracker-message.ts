export const MPS_PER_KNOT = 1852 / 3600;
export const MPS_PER_KMH = 1000 / 3600;

/** The largest time that `Date` represents. */
const MAX_TIME_MS = 8.64e15;

/** A position as the device sent it, before any filter. */
export interface TrackerFix {
  readonly lat: number;
  readonly lon: number;
  readonly speedMps: number | null;
  readonly headingDeg: number | null;
  readonly timeMs: number;
  /** `false` if the receiver had no fix and repeated old coordinates. */
  readonly isValid: boolean;
}

export interface TrackerMessage {
  readonly deviceId: string;
  readonly fixes: readonly TrackerFix[];
  readonly isSos?: boolean;
  readonly reply?: Buffer;
}

/** A fix in which `NaN` stands for each missing or malformed number. */
interface RawFix extends TrackerFix {
  readonly speedMps: number;
  readonly headingDeg: number;
}

/** Returns the fix in a list, which is empty if its position or time is impossible. */
export function validateFix(fix: RawFix): TrackerFix[] {
  const { lat, lon, timeMs, speedMps, headingDeg } = fix;
  const isPossible =
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    Math.abs(timeMs) <= MAX_TIME_MS;
  if (!isPossible) return [];

  return [
    {
      ...fix,
      speedMps: Number.isFinite(speedMps) && speedMps >= 0 ? speedMps : null,
      headingDeg: headingDeg >= 0 && headingDeg <= 360 ? headingDeg : null,
    },
  ];
}
