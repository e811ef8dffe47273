import { parseCoordinate } from '@northing/geo';

import {
  DEFAULT_IMPORT_SYMBOL,
  type ParsedShareObject,
} from '../content/exchange-content';
import type { SharedPosition } from './format-share-text';
import { type JoinedLine, joinSmsParts } from './join-sms-parts';
import { isT1Line, parseT1Line, type SkipReason } from './parse-t1-line';
import { readSmsParts, type TextLine } from './read-sms-parts';

/** The limit that an interface applies to pasted text. */
export const MAX_SHARE_TEXT_LENGTH = 1024 * 1024;

/** A coordinate or a map link, with the sentences around it. */
const MAX_COORDINATE_TEXT_LENGTH = 2000;

export interface SkippedLine extends TextLine {
  readonly reason: SkipReason;
}

export interface ParsedShareText {
  readonly objects: ParsedShareObject[];
  readonly positions: SharedPosition[];
  readonly skippedLines: SkippedLine[];
  /** The 1-based numbers of the SMS parts that the text lacks. */
  readonly missingParts: number[];
}

/**
 * Parses T1 lines, whole or as SMS parts in any order. Text with neither is
 * tried as one coordinate or map link.
 */
export function parseShareText(text: string): ParsedShareText {
  const { unnumberedLines, parts } = readSmsParts(text);
  const point = parts.length === 0 ? parsePlainPoint(unnumberedLines) : null;
  if (point !== null) {
    return {
      objects: [point],
      positions: [],
      skippedLines: [],
      missingParts: [],
    };
  }

  const { lines, missingParts } = joinSmsParts(parts);
  return { ...parseLines([...unnumberedLines, ...lines]), missingParts };
}

function parseLines(
  lines: readonly JoinedLine[]
): Omit<ParsedShareText, 'missingParts'> {
  const objects: ParsedShareObject[] = [];
  const positions: SharedPosition[] = [];
  const skippedLines: SkippedLine[] = [];

  for (const { lineNumber, text, isCutOff } of lines) {
    if (text.startsWith('#')) continue;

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

function parsePlainPoint(lines: readonly TextLine[]): ParsedShareObject | null {
  if (lines.some(({ text }) => isT1Line(text))) return null;

  const plainText = lines.map(({ text }) => text).join('\n');
  if (plainText.length > MAX_COORDINATE_TEXT_LENGTH) return null;

  return parseCoordinate(plainText).match<ParsedShareObject | null>(
    (position) => ({
      kind: 'point',
      name: 'Imported point',
      symbol: DEFAULT_IMPORT_SYMBOL,
      coords: [position],
    }),
    () => null
  );
}
