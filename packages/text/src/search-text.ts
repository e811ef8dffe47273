/** Letters that NFD does not reduce to the ones that people type for them. */
const BASE_LETTERS: Readonly<Record<string, string>> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  ς: 'σ',
};

/** Removes letter case, accents and the iOS keyboard's curly apostrophe. */
export function normalizeSearchText(text: string): string {
  // On Android, each `normalize` call of Hermes crosses into Java.
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase()
    .replace(/[^ -~]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Keeps the entries whose normalized `searchText` has every word of `text`. */
export function filterBySearchText<T extends { readonly searchText: string }>(
  entries: readonly T[],
  text: string
): readonly T[] {
  let matches = entries;
  for (const word of normalizeSearchText(text).match(/\S+/g) ?? []) {
    matches = matches.filter(({ searchText }) => searchText.includes(word));
  }
  return matches;
}

/** Sorts the `entries` that contain the most words of `name` first. */
export function sortByNameMatch<T extends { readonly searchText: string }>(
  entries: readonly T[],
  name: string
): T[] {
  const words: string[] = normalizeSearchText(name).match(/\S+/g) ?? [];
  const countMatches = ({ searchText }: T): number =>
    words.filter((word) => searchText.includes(word)).length;
  return [...entries].sort((a, b) => countMatches(b) - countMatches(a));
}
