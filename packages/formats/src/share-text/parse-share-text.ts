import { err, type Result } from 'neverthrow';

import type { ParsedShareObject } from '../content/exchange-content';
import { findStatedChecksum } from './checksums';
import {
  calculateVertexChecksum,
  type SharedPosition,
} from './format-share-text';
import { type JoinedLine, joinSmsParts } from './join-sms-parts';
import { findLinks, parsePlainPoints } from './parse-plain-points';
import { parseT1Line, type SkipReason } from './parse-t1-line';
import { readSmsParts } from './read-sms-parts';
import { isComment, isT1Line, joinText, type TextLine } from './t1-syntax';

/** The limit that an interface applies to pasted text. */
export const MAX_SHARE_TEXT_LENGTH = 1024 * 1024;

export interface SkippedLine extends TextLine {
  readonly reason: SkipReason | 'checksum-mismatch' | 'link-without-coordinate';
}

interface ParsedLines {
  readonly objects: ParsedShareObject[];
  readonly positions: SharedPosition[];
  readonly skippedLines: SkippedLine[];
}

export interface ParsedShareText extends ParsedLines {
  /** The 1-based numbers of the SMS parts that the text lacks. */
  readonly missingParts: number[];
  /** A complete message differs from the one that was sent, if only in a name. */
  readonly hasTagMismatch?: true;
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

  const { lines, missingParts, hasTagMismatch } = joinSmsParts(parts);
  return {
    ...parseT1Lines([...unnumberedLines, ...lines]),
    missingParts,
    ...(hasTagMismatch && { hasTagMismatch }),
  };
}

function parseT1Lines(lines: readonly JoinedLine[]): ParsedLines {
  const objects: ParsedShareObject[] = [];
  const positions: SharedPosition[] = [];
  const skippedLines: SkippedLine[] = [];

  for (const [index, line] of lines.entries()) {
    const { lineNumber, text } = line;
    if (isComment(text)) continue;

    const checksum = findStatedChecksum(lines[index - 1]?.text ?? '');
    const result = parseCheckedLine(line, checksum);
    if (result.isErr()) {
      skippedLines.push({ lineNumber, text, reason: result.error });
    } else if ('at' in result.value) {
      positions.push(result.value);
    } else {
      objects.push(result.value);
    }
  }
  return { objects, positions, skippedLines };
}

function parseCheckedLine(
  { text, isCutOff }: JoinedLine,
  expectedChecksum: string | null
): Result<ParsedShareObject | SharedPosition, SkippedLine['reason']> {
  if (isCutOff) return err('cut-off');

  const result = parseT1Line(text);
  if (result.isErr() || expectedChecksum === null) return result;
  if ('at' in result.value || result.value.kind === 'point') return result;

  return calculateVertexChecksum(result.value.coords) === expectedChecksum
    ? result
    : err('checksum-mismatch');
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
