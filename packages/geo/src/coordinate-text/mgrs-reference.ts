import * as mgrs from 'mgrs';
import { fromThrowable, ok } from 'neverthrow';

import { normalizeLongitude } from '../angles';
import type { LatLon } from '../lat-lon';
import {
  convertLatLonToUtm,
  getMgrsSquareLetters,
  isValidUtmZone,
  MAX_UTM_LAT,
  MIN_UTM_LAT,
} from '../utm';
import { type CoordinateResult, rejectCoordinate } from './coordinate-error';

// Node loads the library's UMD build, which has only a default export.
const mgrsModule: typeof mgrs & { readonly default?: typeof mgrs } = mgrs;
const { forward, toPoint } = mgrsModule.default ?? mgrsModule;

const MGRS_PATTERN = /^(\d{1,2}) ?([A-Z]) ?([A-Z]{2})(?: ?(\d.*))?$/;
const POLAR_PATTERN = /^[ABYZ] ?[A-Z]{2} ?\d[\d ]*$/;
const SQUARE_CORNER_DIGITS = [
  '0000000000',
  '0000099999',
  '9999900000',
  '9999999999',
];

/** Returns the 1 m reference of `position`, or `null` in a polar region. */
export function formatMgrs({ lat, lon }: LatLon): string | null {
  if (lat < MIN_UTM_LAT || lat >= MAX_UTM_LAT) return null;

  // The library selects the zone and band. Its projection errs by centimetres
  // in the widened Norwegian zones, so the digits come from proj4.
  const reference = forward([normalizeLongitude(lon), lat]).padStart(15, '0');
  const zone = Math.min(Number(reference.slice(0, 2)), 60);
  const band = reference.charAt(2);
  const utm = convertLatLonToUtm(
    { lat, lon },
    { zone, isSouthern: band < 'N' }
  );
  const easting = truncateToMeter(utm.easting);
  const northing = Math.min(truncateToMeter(utm.northing), 9_999_999);

  return [
    String(zone).padStart(2, '0') + band,
    getMgrsSquareLetters({ ...utm, easting, northing }),
    String(easting).slice(-5),
    String(northing).padStart(5, '0').slice(-5),
  ].join(' ');
}

/** Discards floating-point error first: 499999.9999999999 is 500000. */
function truncateToMeter(valueM: number): number {
  return Math.floor(valueM + 1e-6);
}

/**
 * Returns the centre of the cell that upper-case `text` references, or `null`
 * if `text` does not have the form of an MGRS reference.
 */
export function parseMgrs(text: string): CoordinateResult | null {
  if (POLAR_PATTERN.test(text)) return rejectCoordinate('polar-mgrs');

  const match = MGRS_PATTERN.exec(text);
  if (match === null) return null;
  const [, zone = '', band = '', letters = '', digitText = ''] = match;

  if (!hasValidDigits(digitText)) {
    return rejectCoordinate('invalid-mgrs-digits');
  }
  const square = `${zone.padStart(2, '0')}${band} ${letters}`;
  const center = decodeReference(square + digitText);

  // The library decodes squares that do not exist. A square exists if one of
  // its points encodes back to it; the rest may lie beyond a zone or band edge.
  const isExistingSquare = [digitText, ...SQUARE_CORNER_DIGITS].some(
    (digits) => {
      const position = decodeReference(square + digits);
      return position !== null && formatMgrs(position)?.startsWith(square);
    }
  );
  return center !== null && isValidUtmZone(Number(zone)) && isExistingSquare
    ? ok(center)
    : rejectCoordinate('invalid-mgrs-square');
}

function hasValidDigits(digitText: string): boolean {
  const groups = /^(\d{1,5}) (\d{1,5})$/.exec(digitText);
  if (groups !== null) return groups[1]?.length === groups[2]?.length;
  return /^(\d\d){1,5}$/.test(digitText);
}

function decodeReference(reference: string): LatLon | null {
  return fromThrowable(toPoint)(reference)
    .map(([lon, lat]) => ({ lat, lon: normalizeLongitude(lon) }))
    .unwrapOr(null);
}
