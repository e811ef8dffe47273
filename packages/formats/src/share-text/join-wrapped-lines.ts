import {
  FIELD_COUNT,
  findSeparator,
  FULL_NUMBER,
  isDataLine,
  isT1Line,
  type TextLine,
} from './t1-syntax';

/** The widest setting of mail programs. The line of an SMS part is far longer. */
const MAX_WRAP_WIDTH = 132;

const FULL_NUMBER_PATTERN = new RegExp(`^${FULL_NUMBER}$`);

/** Rejoins the T1 lines that a mail program wrapped. */
export function joinWrappedLines(lines: readonly TextLine[]): TextLine[] {
  const groups: [TextLine, ...TextLine[]][] = [];

  for (const line of lines) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    const isCandidate =
      group !== undefined &&
      previous?.lineNumber === line.lineNumber - 1 &&
      previous.text.length <= MAX_WRAP_WIDTH &&
      !isT1Line(line.text) &&
      isDataLine(group[0]);

    if (isCandidate && isWrappedInCoordinates(previous.text, line.text)) {
      group.push(line);
    } else if (isCandidate && isWrappedAtSpace(previous.text, line.text)) {
      group.push({ ...line, text: ` ${line.text}` });
    } else {
      groups.push([line]);
    }
  }

  return groups.map((group) => ({
    lineNumber: group[0].lineNumber,
    text: group.map(({ text }) => text).join(''),
  }));
}

/** The number at the line break must be exact, so an unrelated one is not appended. */
function isWrappedInCoordinates(before: string, after: string): boolean {
  const numberStart = /[-\d.]*$/.exec(before)?.[0] ?? '';
  const [numberEnd = ''] = after.split(/[,;]/, 1);
  return (
    /^[-\d.,;]+$/.test(after) &&
    FULL_NUMBER_PATTERN.test(numberStart + numberEnd)
  );
}

/** A break within a name or a symbol divides the fields between two lines. */
function isWrappedAtSpace(before: string, after: string): boolean {
  const separator = findSeparator(before)?.trim();
  if (!separator || !after.includes(separator)) return false;
  return (before + after).split(separator).length === FIELD_COUNT;
}
