/** `T1`, the kind, the name, the symbol and the coordinates. */
export const FIELD_COUNT = 5;
export const DECIMAL_COUNT = 5;

/** Stands for the coordinates of an emergency that was raised without a fix. */
export const UNKNOWN_POSITION_TEXT = 'position unknown';

/** Some operators replace `|`. No character of a vertex list can stand for it. */
export const SEPARATOR = String.raw`[^A-Z\d.,;+-]`;

/** A number as `formatShareText` writes it. */
export const FULL_NUMBER = String.raw`-?\d{1,3}\.\d{${DECIMAL_COUNT}}`;

const SEPARATOR_PATTERN = new RegExp(String.raw`^T1\s*(${SEPARATOR})`, 'i');

export interface TextLine {
  /** The 1-based number of the line in the parsed text. */
  readonly lineNumber: number;
  readonly text: string;
}

export function joinText(lines: readonly TextLine[]): string {
  return lines.map(({ text }) => text).join('\n');
}

/** Returns `undefined` if `text` is not a T1 line. */
export function findSeparator(text: string): string | undefined {
  return SEPARATOR_PATTERN.exec(text)?.[1];
}

export function isT1Line(text: string): boolean {
  return SEPARATOR_PATTERN.test(text);
}

export function isComment(text: string): boolean {
  return text.startsWith('#');
}

/** Recognizes the continuation of a line that was split between SMS parts. */
export function isVertexList(text: string): boolean {
  return /^-?\d+\.\d+,[-\d.,;\s]*$/.test(text);
}

export function isDataLine({ text }: TextLine): boolean {
  return isT1Line(text) || isVertexList(text);
}
