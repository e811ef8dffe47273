/** Replaces line breaks and other control characters, which no name holds. */
export function convertToSingleLine(text: string): string {
  return text.replace(/[\u0000-\u001F\u007F]+/g, ' ').trim();
}

/** Cuts `text` to `maxLength` UTF-16 units, never inside a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return text
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();
}

/** Unifies Unicode forms, no-break spaces and full-width letters. */
export function normalizeText(text: string): string {
  // On Android, each `normalize` call of Hermes crosses into Java.
  return /[^ -~]/.test(text) ? text.normalize('NFKC') : text;
}
