import { joinWrappedLines } from './join-wrapped-lines';
import { splitRecords } from './split-records';
import type { TextLine } from './t1-syntax';

/** Quoting, spaces, and the direction marks that messaging apps insert. */
const LINE_PREFIX_PATTERN = /^[>\s\u200B-\u200F\u202A-\u202E\u2066-\u2069]+/;
const LINE_SUFFIX_PATTERN = /[\u200B-\u200F\u202A-\u202E\u2066-\u2069]$/;

/**
 * Returns the non-blank lines of `text` as the sender wrote them, whatever line
 * breaks a mail or messaging app added or removed.
 */
export function readTextLines(text: string): TextLine[] {
  const lines = text.split(/\r\n?|\n/).flatMap((line, index) =>
    splitRecords(trimLine(line)).map((record) => ({
      lineNumber: index + 1,
      text: trimLine(record),
    }))
  );
  return joinWrappedLines(lines.filter((line) => line.text !== ''));
}

function trimLine(line: string): string {
  return line
    .replace(LINE_PREFIX_PATTERN, '')
    .trimEnd()
    .replace(LINE_SUFFIX_PATTERN, '');
}
