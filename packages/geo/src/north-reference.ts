// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- magvar ships no types, and every importing workspace needs them.
/// <reference path="./magvar.d.ts" />
import { magvar } from 'magvar';

import { normalizeAngleDeg } from './angles';
import type { LatLon } from './lat-lon';

export const NORTH_REFERENCES = ['true', 'magnetic'] as const;
export type NorthReference = (typeof NORTH_REFERENCES)[number];

interface Observer {
  readonly position: LatLon;
  readonly timeMs: number;
  readonly altitudeM?: number;
}

/** Returns the WMM2025 declination: true bearing minus magnetic bearing. */
export function calculateDeclinationDeg({
  position,
  timeMs,
  altitudeM = 0,
}: Observer): number {
  return magvar(position.lat, position.lon, altitudeM / 1000, new Date(timeMs));
}

/** Formats `trueBearingDeg` as `040° T` or `033° M`. */
export function formatBearing(
  trueBearingDeg: number,
  options: Observer & { readonly northReference: NorthReference }
): string {
  const isMagnetic = options.northReference === 'magnetic';
  const bearingDeg = isMagnetic
    ? trueBearingDeg - calculateDeclinationDeg(options)
    : trueBearingDeg;
  const digits = String(normalizeAngleDeg(Math.round(bearingDeg)));

  return `${digits.padStart(3, '0')}° ${isMagnetic ? 'M' : 'T'}`;
}
