export interface TextLine {
  /** The 1-based number of the line in the parsed text. */
  readonly lineNumber: number;
  readonly text: string;
}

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

const HEADER_PATTERN =
  /^\( ?(\d{1,4}) ?\/ ?(\d{1,4}) ?\)\s*(?:#([0-9a-f]{4})\b\s*)?/i;

/** Parts that are pasted one after another have no line break between them. */
const APPENDED_HEADER_PATTERN =
  /([\d;]) ?(\(\d{1,4}\/\d{1,4}\)(?: #[0-9a-f]{4})?)$/i;

/** Quoting, spaces, and the direction marks that messaging apps insert. */
const LINE_PREFIX_PATTERN = /^[>\s\u200B-\u200F\u202A-\u202E\u2066-\u2069]+/;
const LINE_SUFFIX_PATTERN = /[\u200B-\u200F\u202A-\u202E\u2066-\u2069]$/;

/** Splits `text` at its part headers, without quoting and blank lines. */
export function readSmsParts(text: string): TextSections {
  const unnumberedLines: TextLine[] = [];
  const parts: SmsPart[] = [];

  for (const line of splitLines(text)) {
    const part = parseHeader(line.text);
    if (part !== null) parts.push(part);

    const body = part ? line.text.replace(HEADER_PATTERN, '') : line.text;
    const lines = parts.at(-1)?.lines ?? unnumberedLines;
    if (body !== '') lines.push({ lineNumber: line.lineNumber, text: body });
  }
  return { unnumberedLines, parts };
}

function splitLines(text: string): TextLine[] {
  return text.split(/\r\n?|\n/).flatMap((line, index) =>
    line
      .replace(LINE_PREFIX_PATTERN, '')
      .trimEnd()
      .replace(LINE_SUFFIX_PATTERN, '')
      .replace(APPENDED_HEADER_PATTERN, '$1\n$2')
      .split('\n')
      .map((lineText) => ({ lineNumber: index + 1, text: lineText }))
  );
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
