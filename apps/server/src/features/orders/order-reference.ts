import { randomInt } from 'node:crypto';

const DIGIT_COUNT = 10;

function formatReference(digits: string): string {
  return `N-${digits.slice(0, 5)}-${digits.slice(5)}`;
}

export function generateOrderReference(): string {
  return formatReference(
    String(randomInt(10 ** (DIGIT_COUNT - 1), 10 ** DIGIT_COUNT))
  );
}

/** Reads only the digits, because bank statements alter case and punctuation. */
export function parseOrderReference(text: string): string | null {
  const digits = text.replace(/\D/g, '');
  return digits.length === DIGIT_COUNT ? formatReference(digits) : null;
}
