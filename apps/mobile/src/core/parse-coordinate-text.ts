import { type LatLon, parseCoordinate } from '@northing/geo';
import type { Result } from 'neverthrow';

import type { AppError } from './errors/app-error';

/** Parses typed `text`. The error's text names the cause. */
export function parseCoordinateText(text: string): Result<LatLon, AppError> {
  return parseCoordinate(text).mapErr(({ code }) => ({
    textKey: `objects.coordinateError.${code}`,
  }));
}
