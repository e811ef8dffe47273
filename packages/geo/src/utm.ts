import proj4, { type Converter } from 'proj4';

import type { LatLon } from './lat-lon';

export const MIN_UTM_LAT = -80;
export const MAX_UTM_LAT = 84;

/** The latitude bands from 80° S northward, 8° each; X is 12°. */
export const BAND_RANGES = [...'CDEFGHJKLMNPQRSTUVWX'].map((letter, index) => {
  const s = MIN_UTM_LAT + index * 8;
  return { letter, s, n: letter === 'X' ? MAX_UTM_LAT : s + 8 };
});

export const SQUARE_SIZE_M = 100_000;
const SQUARE_COLUMN_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
const SQUARE_ROW_LETTERS = 'ABCDEFGHJKLMNPQRSTUV';

export interface UtmZone {
  readonly zone: number;
  readonly isSouthern: boolean;
}

interface UtmCoordinate extends UtmZone {
  readonly easting: number;
  readonly northing: number;
}

/** The key of a southern zone is its negated number. */
const convertersByKey = new Map<number, Converter>();

function getConverter({ zone, isSouthern }: UtmZone): Converter {
  const key = isSouthern ? -zone : zone;
  const cachedConverter = convertersByKey.get(key);
  if (cachedConverter) return cachedConverter;

  const definition = `+proj=utm +zone=${zone} +datum=WGS84${isSouthern ? ' +south' : ''}`;
  const converter = proj4(definition);
  convertersByKey.set(key, converter);
  return converter;
}

export function isValidUtmZone(zone: number): boolean {
  return zone >= 1 && zone <= 60;
}

export function convertLatLonToUtm(
  { lat, lon }: LatLon,
  utmZone: UtmZone
): UtmCoordinate {
  const { x, y } = getConverter(utmZone).forward({ x: lon, y: lat });
  return { ...utmZone, easting: x, northing: y };
}

export function convertUtmToLatLon(utm: UtmCoordinate): LatLon {
  const point = { x: utm.easting, y: utm.northing };
  const { x, y } = getConverter(utm).inverse(point);
  return { lat: y, lon: x };
}

/** Returns the two letters of the 100 km square that contains `utm`. */
export function getMgrsSquareLetters(utm: UtmCoordinate): string {
  // Columns repeat every 3 zones; the rows of even zones are offset by 5.
  const columnIndex =
    ((utm.zone - 1) % 3) * 8 + Math.floor(utm.easting / SQUARE_SIZE_M) - 1;
  const rowIndex =
    Math.floor(utm.northing / SQUARE_SIZE_M) + (utm.zone % 2 === 0 ? 5 : 0);

  return (
    SQUARE_COLUMN_LETTERS.charAt(columnIndex) +
    SQUARE_ROW_LETTERS.charAt(rowIndex % SQUARE_ROW_LETTERS.length)
  );
}
