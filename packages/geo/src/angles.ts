export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Wraps `angleDeg` into [0, 360). */
export function normalizeAngleDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Wraps `lon` into [-180, 180). A value in that range is returned exactly. */
export function normalizeLongitude(lon: number): number {
  if (lon >= -180 && lon < 180) return lon;
  return normalizeAngleDeg(lon + 180) - 180;
}
