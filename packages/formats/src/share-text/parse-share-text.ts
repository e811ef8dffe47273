import type { ParsedShareObject } from '../content/exchange-content';
import type { SharedPosition } from './format-share-text';
import { type JoinedLine, joinSmsParts } from './join-sms-parts';
import { findLinks, parsePlainPoints } from './parse-plain-points';
import { parseT1Line, type SkipReason } from './parse-t1-line';
import { readSmsParts } from './read-sms-parts';
import { isComment, isT1Line, joinText, type TextLine } from './t1-syntax';

/** The limit that an interface applies to pasted text. */
export const MAX_SHARE_TEXT_LENGTH = 1024 * 1024;

export interface SkippedLine extends TextLine {
  readonly reason: SkipReason | 'link-without-coordinate';
}

interface ParsedLines {
  readonly objects: ParsedShareObject[];
  readonly positions: SharedPosition[];
  readonly skippedLines: SkippedLine[];
}

export interface ParsedShareText extends ParsedLines {
  /** The 1-based numbers of the SMS parts that the text lacks. */
  readonly missingParts: number[];
}

/**
 * Parses T1 lines, whole or as SMS parts in any order. Text with neither is
 * tried as one coordinate or as map links.
 */
export function parseShareText(text: string): ParsedShareText {
  const { unnumberedLines, parts } = readSmsParts(text);
  const isPlainText =
    parts.length === 0 && !unnumberedLines.some((line) => isT1Line(line.text));
  if (isPlainText) {
    return { ...parsePlainLines(unnumberedLines), missingParts: [] };
  }

  const { lines, missingParts } = joinSmsParts(parts);
  return { ...parseT1Lines([...unnumberedLines, ...lines]), missingParts };
}

function parseT1Lines(lines: readonly JoinedLine[]): ParsedLines {
  const objects: ParsedShareObject[] = [];
  const positions: SharedPosition[] = [];
  const skippedLines: SkippedLine[] = [];

  for (const { lineNumber, text, isCutOff } of lines) {
    if (isComment(text)) continue;

    const result = parseT1Line(text);
    if (isCutOff) {
      skippedLines.push({ lineNumber, text, reason: 'cut-off' });
    } else if (result.isErr()) {
      skippedLines.push({ lineNumber, text, reason: result.error });
    } else if ('at' in result.value) {
      positions.push(result.value);
    } else {
      objects.push(result.value);
    }
  }
  return { objects, positions, skippedLines };
}

function parsePlainLines(lines: readonly TextLine[]): ParsedLines {
  const objects = parsePlainPoints(joinText(lines));
  if (objects.length > 0) return { objects, positions: [], skippedLines: [] };

  const skippedLines = lines
    .filter(({ text }) => !isComment(text))
    .map<SkippedLine>((line) => ({
      ...line,
      reason:
        findLinks(line.text).length > 0
          ? 'link-without-coordinate'
          : 'unrecognized',
    }));
  return { objects, positions: [], skippedLines };
}
