import { calculateChecksum, findStatedChecksum } from './checksums';

const MAX_PART_LENGTH = 1000;
const MAX_BODY_LENGTH = MAX_PART_LENGTH - '(9999/9999) #ffff\n'.length;

/**
 * Splits `text` into parts of at most 1,000 characters, each with a header such
 * as `(1/3) #7f3a`. Text that fits in one part gets no header.
 */
export function splitSmsParts(text: string): string[] {
  if (text.length <= MAX_PART_LENGTH) return [text];

  const bodies: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    const endIndex = findBodyEndIndex(text, startIndex);
    bodies.push(text.slice(startIndex, endIndex));
    startIndex = text[endIndex] === '\n' ? endIndex + 1 : endIndex;
  }

  const tag = calculateChecksum(text);
  return bodies.map(
    (body, index) => `(${index + 1}/${bodies.length}) #${tag}\n${body}`
  );
}

/** A body ends at a line break or, within an overlong line, after a `;`. */
function findBodyEndIndex(text: string, startIndex: number): number {
  const candidate = text.slice(startIndex, startIndex + MAX_BODY_LENGTH + 1);
  if (candidate.length <= MAX_BODY_LENGTH) return text.length;

  const lineBreakIndex = findLastLineBreakIndex(candidate);
  if (lineBreakIndex > 0) return startIndex + lineBreakIndex;

  const semicolonIndex = candidate.lastIndexOf(';', MAX_BODY_LENGTH - 1);
  return (
    startIndex + (semicolonIndex < 0 ? MAX_BODY_LENGTH : semicolonIndex + 1)
  );
}

/** Skips the break between a checksum comment and its line. */
function findLastLineBreakIndex(text: string): number {
  const index = text.lastIndexOf('\n');
  const isAfterChecksum = findStatedChecksum(text.slice(0, index)) !== null;
  return isAfterChecksum ? text.lastIndexOf('\n', index - 1) : index;
}
