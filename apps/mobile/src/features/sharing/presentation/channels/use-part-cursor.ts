import { splitSmsParts } from '@northing/formats';
import { useMemo, useState } from 'react';

interface PartCursor {
  readonly part: string;
  readonly numbering: { readonly number: number; readonly count: number };
  /** Wraps around at the first and the last part. */
  readonly moveCursor: (offset: number) => void;
}

/** Splits `text` into SMS parts, and selects one of them. */
export function usePartCursor(text: string): PartCursor {
  const parts = useMemo(() => splitSmsParts(text), [text]);
  // The parts of a changed text have another tag, so it starts at part 1.
  const [cursor, setCursor] = useState({ text, index: 0 });
  const index = cursor.text === text ? cursor.index : 0;
  const count = parts.length;

  return {
    part: parts[index] ?? text,
    numbering: { number: index + 1, count },
    moveCursor: (offset) =>
      setCursor({ text, index: (index + offset + count) % count }),
  };
}
