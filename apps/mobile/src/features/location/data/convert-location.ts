import type { LocationHeadingObject, LocationObject } from 'expo-location';

import type { Fix } from '../domain/fix';
import type { CompassReading } from '../domain/location-provider';

/** iOS reports an unknown value as negative, and Android as 0. */
export function convertToFix({ coords, timestamp }: LocationObject): Fix {
  const speedMps = discardNegative(coords.speed);
  const hasAltitude =
    coords.altitude !== 0 || (coords.altitudeAccuracy ?? 0) > 0;

  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timeMs: Math.round(timestamp),
    accuracyM: discardNegative(coords.accuracy) || null,
    altitudeM: hasAltitude ? coords.altitude : null,
    speedMps,
    courseDeg: speedMps ? discardNegative(coords.heading) : null,
  };
}

/** `trueHeading` is exactly -1 without a fix. Near north it can be negative. */
export function convertToCompassReading({
  trueHeading,
  magHeading,
}: LocationHeadingObject): CompassReading | null {
  // iOS marks an invalid reading with a negative value.
  if (magHeading < 0) return null;
  return trueHeading === -1
    ? { headingDeg: magHeading, northReference: 'magnetic' }
    : { headingDeg: trueHeading, northReference: 'true' };
}

function discardNegative(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}
