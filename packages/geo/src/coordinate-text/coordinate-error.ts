import { err, type Result } from 'neverthrow';

import type { LatLon } from '../lat-lon';

// The messages quote no input, because they can reach a crash report.
const MESSAGES = {
  'no-coordinate': 'text contains no coordinate',
  incomplete: 'text contains only one of latitude and longitude',
  ambiguous: 'text has more than one reading as latitude and longitude',
  'out-of-range': 'latitude must be within ±90 and longitude within ±180',
  'minutes-out-of-range': 'minutes must be below 60',
  'seconds-out-of-range': 'seconds must be below 60',
  'invalid-mgrs-digits':
    'MGRS easting and northing must have the same length, 1 to 5 digits',
  'invalid-mgrs-square': 'MGRS square does not exist in the zone and band',
  'polar-mgrs': 'polar MGRS (UPS) references are not supported',
  'invalid-utm': 'UTM easting and northing are outside the zone and band',
} as const;

export interface CoordinateError {
  readonly code: keyof typeof MESSAGES;
  readonly message: string;
}

export type CoordinateResult = Result<LatLon, CoordinateError>;

export function rejectCoordinate(
  code: CoordinateError['code']
): Result<never, CoordinateError> {
  return err({ code, message: MESSAGES[code] });
}
