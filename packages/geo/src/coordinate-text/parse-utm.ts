import { ok } from 'neverthrow';

import {
  BAND_RANGES,
  convertUtmToLatLon,
  isValidUtmZone,
  MAX_UTM_LAT,
  MIN_UTM_LAT,
} from '../utm';
import { type CoordinateResult, rejectCoordinate } from './coordinate-error';

const UTM_PATTERN =
  /^(\d{1,2}) ?([A-Z]),? ?(?:E ?)?(0?[1-8]\d{5}(?:\.\d+)?)(?: ?M)?(?: ?E)?[ ,;]+(?:N ?)?(\d{1,8}(?:\.\d+)?)(?: ?M)?(?: ?N)?$/;

/** About 1 km, so that a rounded northing at a band edge is accepted. */
const BAND_TOLERANCE_DEG = 0.01;

/**
 * Parses upper-case `text` such as `32V 597630 6643010`, or returns `null` if
 * it has another form. The letter is a latitude band; `N` and `S` name the
 * hemisphere only if the northing is outside that band.
 */
export function parseUtm(text: string): CoordinateResult | null {
  const match = UTM_PATTERN.exec(text);
  if (match === null) return null;

  const letter = match[2] ?? '';
  const grid = {
    zone: Number(match[1]),
    easting: Number(match[3]),
    northing: Number(match[4]),
  };
  if (!isValidUtmZone(grid.zone) || grid.northing > 10_000_000) {
    return rejectCoordinate('invalid-utm');
  }

  const north = convertUtmToLatLon({ ...grid, isSouthern: false });
  const south = convertUtmToLatLon({ ...grid, isSouthern: true });
  const bandPosition = letter < 'N' ? south : north;

  if (isInsideBand(bandPosition.lat, letter)) return ok(bandPosition);
  if (letter === 'N' && north.lat <= MAX_UTM_LAT) return ok(north);
  if (letter === 'S' && south.lat >= MIN_UTM_LAT) return ok(south);
  return rejectCoordinate('invalid-utm');
}

function isInsideBand(lat: number, bandLetter: string): boolean {
  const band = BAND_RANGES.find(({ letter }) => letter === bandLetter);
  return (
    band !== undefined &&
    lat >= band.s - BAND_TOLERANCE_DEG &&
    lat <= band.n + BAND_TOLERANCE_DEG
  );
}
