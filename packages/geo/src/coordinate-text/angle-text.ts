import { ok, type Result } from 'neverthrow';

import { type CoordinateError, rejectCoordinate } from './coordinate-error';

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const ANGLE_PATTERN = new RegExp(
  '^(?:(LAT|LON) ?)?(?:([NSEW]) ?)?([+-])?' +
    `${NUMBER}(?:(?: ?° ?|[ :-])${NUMBER}(?:(?: ?' ?|[ :-])${NUMBER}(?: ?")?| ?')?| ?°)?` +
    '(?: ?([NSEW]))?$'
);

/** One latitude or longitude as written, before range checks. */
export interface AngleText {
  readonly label: string | null;
  readonly hemisphere: string | null;
  readonly hasMinusSign: boolean;
  readonly hasDegreeSign: boolean;
  /** Degrees, then minutes and seconds if they are written. */
  readonly components: readonly string[];
}

/** Matches normalized `text`, or returns `null` if it is not one angle. */
export function matchAngle(text: string): AngleText | null {
  const match = ANGLE_PATTERN.exec(text);
  if (match === null) return null;

  const [, label, prefix, sign, degrees, minutes, seconds, suffix] = match;
  const components = [degrees, minutes, seconds].filter(
    (component) => component !== undefined
  );
  const hasInnerFraction = components
    .slice(0, -1)
    .some((component) => component.includes('.'));
  if (hasInnerFraction || (prefix && suffix)) return null;

  return {
    label: label ?? null,
    hemisphere: prefix ?? suffix ?? null,
    hasMinusSign: sign === '-',
    hasDegreeSign: text.includes('°'),
    components,
  };
}

/** Returns the axis that the hemisphere or label of `angle` states. */
export function getStatedAxis({ hemisphere, label }: AngleText): string | null {
  if (hemisphere === null) return label;
  return 'NS'.includes(hemisphere) ? 'LAT' : 'LON';
}

export function convertAngleToDegrees(
  angle: AngleText
): Result<number, CoordinateError> {
  const isSouthOrWest = angle.hemisphere === 'S' || angle.hemisphere === 'W';
  const hasSignConflict =
    angle.hasMinusSign && angle.hemisphere !== null && !isSouthOrWest;
  const hasAxisConflict =
    angle.label !== null && angle.label !== getStatedAxis(angle);
  if (hasSignConflict || hasAxisConflict) return rejectCoordinate('ambiguous');

  const [degrees = 0, minutes = 0, seconds = 0] =
    expandComponents(angle).map(Number);
  if (minutes >= 60) return rejectCoordinate('minutes-out-of-range');
  if (seconds >= 60) return rejectCoordinate('seconds-out-of-range');

  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return ok(angle.hasMinusSign || isSouthOrWest ? -magnitude : magnitude);
}

/** Splits the undelimited aeronautical forms `595446N` and `01044.7E`. */
function expandComponents(angle: AngleText): readonly string[] {
  if (angle.hemisphere === null || angle.hasDegreeSign) return angle.components;

  const degreeDigitCount = getStatedAxis(angle) === 'LAT' ? 2 : 3;
  const pattern = new RegExp(
    String.raw`^(\d{${degreeDigitCount}})(\d\d(?:\.\d+$)?)(\d\d(?:\.\d+)?|)$`
  );
  return pattern.exec(angle.components.join(' '))?.slice(1) ?? angle.components;
}
