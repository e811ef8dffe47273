import type { TextLine } from './t1-syntax';
import { readTextLines } from './text-lines';

export interface SmsPart {
  readonly partNumber: number;
  readonly partCount: number;
  readonly tag: string | null;
  readonly lines: TextLine[];
}

export interface TextSections {
  /** The lines before the first part header. */
  readonly unnumberedLines: readonly TextLine[];
  readonly parts: readonly SmsPart[];
}

/** An operator may replace the `#`, or remove the line break after the tag. */
const HEADER_PATTERN =
  /^\( ?(\d{1,4}) ?\/ ?(\d{1,4}) ?\)\s*(?:[^\w\s]([0-9a-f]{4})\s*)?/i;

/** Splits `text` at its part headers. */
export function readSmsParts(text: string): TextSections {
  const unnumberedLines: TextLine[] = [];
  const parts: SmsPart[] = [];

  for (const line of readTextLines(text)) {
    const part = parseHeader(line.text);
    if (part !== null) parts.push(part);

    const body = part ? line.text.replace(HEADER_PATTERN, '') : line.text;
    const lines = parts.at(-1)?.lines ?? unnumberedLines;
    if (body !== '') lines.push({ lineNumber: line.lineNumber, text: body });
  }
  return { unnumberedLines, parts };
}

export function containsSmsPart(text: string): boolean {
  return readSmsParts(text).parts.length > 0;
}

function parseHeader(text: string): SmsPart | null {
  const match = HEADER_PATTERN.exec(text);
  if (match === null) return null;

  const partNumber = Number(match[1]);
  const partCount = Number(match[2]);
  const tag = match[3]?.toLowerCase() ?? null;
  return partNumber >= 1 && partNumber <= partCount
    ? { partNumber, partCount, tag, lines: [] }
    : null;
}
