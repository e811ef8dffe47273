/** Joins each number to the word after it, as in `0.58 NM` or `353° M`. */
export function preventUnitWrapping(text: string): string {
  return text.replace(/([\d°]) (?=[A-Za-z])/g, '$1\u00A0');
}
