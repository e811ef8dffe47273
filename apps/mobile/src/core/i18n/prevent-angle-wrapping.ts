/** Joins the parts of each angle such as `N 44° 26.340'` with no-break spaces. */
export function preventAngleWrapping(text: string): string {
  return text.replace(/ (\d+°) /g, '\u00A0$1\u00A0');
}
