import {
  DECIMAL_COUNT,
  FIELD_COUNT,
  findSeparator,
  isComment,
  isT1Line,
  SEPARATOR,
  UNKNOWN_POSITION_TEXT,
} from './t1-syntax';

/** The start of a T1 line, or a part header with its tag. */
const RECORD_START_PATTERN = new RegExp(
  String.raw`T1(?! )(${SEPARATOR})(?:point|line|area|position)\1|\(\d{1,4}/\d{1,4}\) [^\w\s][0-9a-f]{4}`,
  'gi'
);

/** A checksum comment, whose `#` an operator may have replaced or removed. */
const CHECKSUM_COMMENT_PATTERN =
  /(?:^|[^\w\s.,;:-] )(check [0-9a-f]{4})(?=$|\s*T1.(?:line|area))/i;

/** Exceeds the length of a T1 line without its coordinates. */
const MAX_FIELDS_LENGTH = 120;

const COORDINATES_START_PATTERN = new RegExp(
  String.raw`^\s*(?:-?\d+\.\d|${UNKNOWN_POSITION_TEXT})`
);

/** Text that changes the value of the coordinates before it. */
const COORDINATE_SUFFIX = String.raw`[-+\d.,;°\s\u2010-\u2015\u2212]|(?:[NSEW]|north|south|east|west)\b`;

/** Complete coordinates that are followed by other text. */
const TERMINATED_COORDINATES_PATTERN = new RegExp(
  String.raw`^[-\d.,;\s]*\.\d{${DECIMAL_COUNT}}[.;]?(?=[#("”]|\s+(?!${COORDINATE_SUFFIX}))`,
  'i'
);

/**
 * Splits `line` into T1 lines, checksum comments, part headers and the text
 * around them. Gateways remove line breaks, and chat apps add the sender's name
 * and signature.
 */
export function splitRecords(line: string): string[] {
  const substrings = line.split(CHECKSUM_COMMENT_PATTERN);
  if (isComment(substrings[0] ?? '')) return [line];

  // `split` returns the captured group at each odd index.
  return substrings.flatMap((text, index) =>
    index % 2 === 1 ? `# ${text}` : splitAtRecordStarts(text)
  );
}

function splitAtRecordStarts(line: string): string[] {
  const records: string[] = [];
  let startIndex = 0;
  for (const { index } of line.matchAll(RECORD_START_PATTERN)) {
    const record = line.slice(startIndex, index);
    // A name can contain the start pattern.
    if (record === '' || endsBeforeCoordinates(record)) continue;
    records.push(record);
    startIndex = index;
  }
  return [...records, line.slice(startIndex)].flatMap(splitTrailingText);
}

function endsBeforeCoordinates(record: string): boolean {
  return (
    record.length <= MAX_FIELDS_LENGTH &&
    isT1Line(record) &&
    !COORDINATES_START_PATTERN.test(record.slice(findCoordinatesIndex(record)))
  );
}

function splitTrailingText(record: string): string[] {
  const startIndex = findCoordinatesIndex(record);
  const [coordinates = ''] =
    TERMINATED_COORDINATES_PATTERN.exec(record.slice(startIndex)) ?? [];
  if (!coordinates.includes(',')) return [record];

  const endIndex = startIndex + coordinates.length;
  return [record.slice(0, endIndex), record.slice(endIndex)];
}

/** Returns the index of the last of five or more fields, or else 0. */
function findCoordinatesIndex(record: string): number {
  const separator = findSeparator(record);
  return separator !== undefined &&
    record.split(separator).length >= FIELD_COUNT
    ? record.lastIndexOf(separator) + 1
    : 0;
}
