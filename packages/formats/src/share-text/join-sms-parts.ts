import { calculateChecksum } from './checksums';
import type { SmsPart } from './read-sms-parts';
import {
  findSeparator,
  isComment,
  isDataLine,
  isVertexList,
  joinText,
  type TextLine,
} from './t1-syntax';

export interface JoinedLine extends TextLine {
  /** The next part continues the line, but the end of this part was lost. */
  readonly isCutOff?: boolean;
}

export interface JoinedParts {
  readonly lines: readonly JoinedLine[];
  readonly missingParts: number[];
  readonly hasTagMismatch: boolean;
}

interface Message {
  readonly tag: string | null;
  readonly partCount: number;
  readonly parts: SmsPart[];
}

/** Orders the parts of each message, and rejoins the lines that span parts. */
export function joinSmsParts(parts: readonly SmsPart[]): JoinedParts {
  const messages = groupMessages(removeRepeatedParts(parts));
  return {
    lines: messages.flatMap((message) => joinLines(message.parts)),
    missingParts: findMissingParts(messages),
    hasTagMismatch: messages.some(hasTagMismatch),
  };
}

function removeRepeatedParts(parts: readonly SmsPart[]): SmsPart[] {
  const partsByKey = new Map<string, SmsPart>();
  for (const part of parts) {
    const data = joinText(part.lines.filter(isDataLine));
    partsByKey.set(
      `${part.tag} ${part.partNumber}/${part.partCount} ${data}`,
      part
    );
  }
  return [...partsByKey.values()];
}

function groupMessages(parts: readonly SmsPart[]): Message[] {
  const defaultTag = findDefaultTag(parts);
  const messagesByKey = new Map<string, Message>();
  for (const part of parts) {
    const { partCount } = part;
    const tag = part.tag ?? defaultTag;
    const key = `${tag} ${partCount}`;
    const message = messagesByKey.get(key) ?? { tag, partCount, parts: [] };
    message.parts.push(part);
    messagesByKey.set(key, message);
  }
  return [...messagesByKey.values()];
}

/** A part without a tag joins tagged parts only if the checksum proves it. */
function findDefaultTag(parts: readonly SmsPart[]): string | null {
  if (parts.every(({ tag }) => tag !== null)) return null;

  const commonTag = calculateTag(parts);
  return parts.some(({ tag }) => tag === commonTag) ? commonTag : null;
}

function hasTagMismatch({ tag, partCount, parts }: Message): boolean {
  const isVerifiable = tag !== null && parts.length >= partCount;
  return isVerifiable && calculateTag(parts) !== tag;
}

/** Ignores text around the parts, and a replaced separator. */
function calculateTag(parts: readonly SmsPart[]): string {
  const sentLines = joinLines(parts)
    .filter((line) => isDataLine(line) || isComment(line.text))
    .map(({ text }) => text.replaceAll(findSeparator(text) ?? '|', '|'));
  return calculateChecksum(sentLines.join('\n'));
}

function joinLines(parts: readonly SmsPart[]): JoinedLine[] {
  const partNumbers = new Set(parts.map(({ partNumber }) => partNumber));
  // Two different parts with one number come from different messages.
  const isOneMessage = partNumbers.size === parts.length;

  const lines: JoinedLine[] = [];
  let openLineIndex = -1;
  for (const part of [...parts].sort((a, b) => a.partNumber - b.partNumber)) {
    const isAdjacent = isOneMessage && partNumbers.has(part.partNumber - 1);
    const [firstLine, ...laterLines] = part.lines;
    const openLine = isAdjacent ? lines[openLineIndex] : undefined;
    const isContinued = openLine && firstLine && isVertexList(firstLine.text);

    if (isContinued) lines[openLineIndex] = continueLine(openLine, firstLine);
    else openLineIndex = -1;

    for (const line of isContinued ? laterLines : part.lines) {
      if (isDataLine(line)) openLineIndex = lines.length;
      lines.push(line);
    }
  }
  return lines;
}

function continueLine(line: JoinedLine, continuation: TextLine): JoinedLine {
  return {
    lineNumber: line.lineNumber,
    text: line.text + continuation.text,
    isCutOff: line.isCutOff || !line.text.endsWith(';'),
  };
}

/** Returns the part numbers that any of `messages` lacks, in ascending order. */
function findMissingParts(messages: readonly Message[]): number[] {
  const missingParts: number[] = [];
  const remaining = messages.map(({ partCount, parts }) => ({
    partCount,
    partNumbers: new Set(parts.map(({ partNumber }) => partNumber)),
  }));
  remaining.sort((a, b) => b.partCount - a.partCount);

  for (let number = 1; remaining.length > 0; number += 1) {
    if (remaining.some(({ partNumbers }) => !partNumbers.has(number))) {
      missingParts.push(number);
    }
    while (remaining.at(-1)?.partCount === number) remaining.pop();
  }
  return missingParts;
}
