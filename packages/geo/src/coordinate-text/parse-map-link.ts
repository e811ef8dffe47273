import { type CoordinateResult, rejectCoordinate } from './coordinate-error';
import { parseDegreePair } from './parse-degree-pair';

const LINK_PATTERN = /(?:https?:\/\/|\bgeo:)\S+/i;
const NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = String.raw`${NUMBER}(?:,|%2C)(?:\+|%20)*${NUMBER}`;

/** In priority order: a marker precedes the centre of the viewport. */
const POSITION_PATTERNS = [
  `!3d${NUMBER}!4d${NUMBER}`,
  `[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  `[?&]lat=${NUMBER}&(?:lon|lng)=${NUMBER}`,
  `[?&#]ll=${PAIR}`,
  // `geo:0,0?q=…` is a search whose 0,0 is a placeholder.
  String.raw`^geo:(?!0(?:\.0+)?,0(?:\.0+)?\?)${PAIR}`,
  `/@${PAIR}`,
  String.raw`#map=[\d.]+/${NUMBER}/${NUMBER}`,
].map((source) => new RegExp(source, 'i'));

/** Parses the first link in `text`, or returns `null` if there is none. */
export function parseMapLink(text: string): CoordinateResult | null {
  const link = LINK_PATTERN.exec(text)?.[0];
  if (link === undefined) return null;

  for (const pattern of POSITION_PATTERNS) {
    const match = pattern.exec(link);
    if (match !== null) return parseDegreePair(match.slice(1).join(' '));
  }
  return rejectCoordinate('no-coordinate');
}
