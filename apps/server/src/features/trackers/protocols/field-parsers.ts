// Every parser returns NaN for a missing or malformed field.

/** Unlike `Number`, rejects blank text, exponents and hexadecimal. */
export function parseDecimal(text: string | null | undefined): number {
  return /^[+-]?(\d+(\.\d*)?|\.\d+)$/.test(text?.trim() ?? '')
    ? Number(text)
    : NaN;
}

/** Splits `101500` into `[10, 15, 0]`. */
export function parseDigitPairs(text: string): number[] {
  return (text.match(/../g) ?? []).map(parseDecimal);
}

/** Converts `[year - 2000, month, day, hour, minute, second]` in UTC. */
export function convertDateFieldsToMs(fields: ArrayLike<number>): number {
  const [
    year = NaN,
    month = NaN,
    day = NaN,
    hour = NaN,
    minute = NaN,
    second = NaN,
  ] = Array.from(fields);
  const date = new Date(
    Date.UTC(2000 + year, month - 1, day, hour, minute, second)
  );

  // Date.UTC carries an overflow into the next field instead of failing.
  const isPossible =
    date.getUTCMonth() === month - 1 &&
    date.getUTCDate() === day &&
    date.getUTCMinutes() === minute;
  return isPossible ? date.getTime() : NaN;
}

export function combineDegreesMinutes(
  degrees: number,
  minutes: number
): number {
  return degrees >= 0 && minutes <= 60 ? degrees + minutes / 60 : NaN;
}

/** Parses NMEA's joined degrees and minutes: `5954.7638` is 59° 54.7638′. */
export function parseNmeaAngleDeg(text: string | undefined): number {
  const value = parseDecimal(text);
  return combineDegreesMinutes(Math.floor(value / 100), value % 100);
}

export function parseHemisphereSign(
  letter: string | undefined,
  [positiveLetter, negativeLetter]: 'NS' | 'EW'
): number {
  if (letter === positiveLetter) return 1;
  return letter === negativeLetter ? -1 : NaN;
}
