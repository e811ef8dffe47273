import type {
  LocationHeadingObject,
  LocationObject,
  LocationObjectCoords,
} from 'expo-location';
import { Platform } from 'react-native';

import type { Fix } from '../domain/fix';
import type { CompassReading } from '../domain/location-provider';

/** iOS marks an invalid latitude and longitude with a negative accuracy. */
export function hasValidPosition({ coords }: LocationObject): boolean {
  return (coords.accuracy ?? 0) >= 0;
}

/** iOS reports an unknown value as negative, and Android as 0. */
export function convertToFix({ coords, timestamp }: LocationObject): Fix {
  const speedMps = discardNegative(coords.speed);

  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timeMs: Math.round(timestamp),
    accuracyM: discardNegative(coords.accuracy) || null,
    altitudeM: hasAltitude(coords) ? coords.altitude : null,
    speedMps,
    courseDeg: speedMps ? discardNegative(coords.heading) || null : null,
  };
}

/** `trueHeading` is exactly -1 without a fix. Near north it can be negative. */
export function convertToCompassReading({
  trueHeading,
  magHeading,
  accuracy,
}: LocationHeadingObject): CompassReading | null {
  // iOS marks an invalid reading with a negative value.
  if (magHeading < 0) return null;
  // Level 0 is an error above 50° on iOS, but also Android's initial value.
  if (accuracy === 0 && Platform.OS === 'ios') return null;

  return trueHeading === -1
    ? { headingDeg: magHeading, northReference: 'magnetic' }
    : { headingDeg: trueHeading, northReference: 'true' };
}

/** Android before version 8 reports an altitude without its accuracy. */
function hasAltitude({
  altitude,
  altitudeAccuracy,
}: LocationObjectCoords): boolean {
  return altitudeAccuracy ? altitudeAccuracy > 0 : altitude !== 0;
}

function discardNegative(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}
