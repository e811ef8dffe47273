import { formatInteger, type NorthReference } from '@northing/geo';
import { err, ok, type Result } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

import {
  isPossibleAzimuth,
  isPossibleDistance,
  isPossibleInclination,
  MAX_DISTANCE_M,
  type Measurement,
  UNIT_LENGTHS_M,
} from './reading';

export const DISTANCE_UNITS = ['m', 'yd', 'ft'] as const;

/** `1,250` and `1.250` each mean 1250 in some countries and 1.25 in others. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

export type TypedField = 'distance' | 'azimuth' | 'inclination';

export interface TypedReading extends Readonly<Record<TypedField, string>> {
  readonly distanceUnit: (typeof DISTANCE_UNITS)[number];
  readonly northReference: NorthReference;
}

export type TypedFieldErrors = Partial<Record<TypedField, AppError>>;

export function parseTypedReading(
  typedReading: TypedReading
): Result<Measurement, TypedFieldErrors> {
  const distance = parseDistanceM(typedReading);
  const azimuth = parseAzimuthDeg(typedReading.azimuth);
  const inclination = parseInclinationDeg(typedReading.inclination);

  if (distance.isOk() && azimuth.isOk() && inclination.isOk()) {
    return ok({
      distanceM: distance.value,
      azimuthDeg: azimuth.value,
      inclinationDeg: inclination.value,
    });
  }
  return err({
    distance: distance.isErr() ? distance.error : undefined,
    azimuth: azimuth.isErr() ? azimuth.error : undefined,
    inclination: inclination.isErr() ? inclination.error : undefined,
  });
}

function parseDistanceM({
  distance,
  distanceUnit,
}: TypedReading): Result<number, AppError> {
  const text = distance.trim().replace(new RegExp(` *${distanceUnit}$`), '');
  if (AMBIGUOUS_NUMBER_PATTERN.test(text)) {
    return err({ textKey: 'rangeFinder.typed.error.ambiguousDistance' });
  }
  const unitLengthM = UNIT_LENGTHS_M[distanceUnit];
  const distanceM = parseNumber(text) * unitLengthM;
  if (isPossibleDistance(distanceM)) return ok(distanceM);

  const maxDistance = Math.floor(MAX_DISTANCE_M / unitLengthM);
  const limit = `${formatInteger(maxDistance)} ${distanceUnit}`;
  return err({
    textKey: 'rangeFinder.typed.error.distance',
    values: { limit },
  });
}

function parseAzimuthDeg(text: string): Result<number, AppError> {
  const azimuthDeg = parseNumber(text);
  return isPossibleAzimuth(azimuthDeg)
    ? ok(azimuthDeg)
    : err({ textKey: 'rangeFinder.typed.error.azimuth' });
}

/** Blank `text` means level. */
function parseInclinationDeg(text: string): Result<number, AppError> {
  const inclinationDeg = text.trim() === '' ? 0 : parseNumber(text);
  return isPossibleInclination(inclinationDeg)
    ? ok(inclinationDeg)
    : err({ textKey: 'rangeFinder.typed.error.inclination' });
}

/** Accepts a decimal comma, a typographic minus and a degree sign. */
function parseNumber(text: string): number {
  const plainText = text
    .replace(',', '.')
    .replace(/[\u2013\u2212]/, '-')
    .replace(/°\s*$/, '')
    .trim();
  return /^[+-]?[\d.]+$/.test(plainText) ? Number(plainText) : NaN;
}
