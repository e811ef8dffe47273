const NUMBER_PATTERN = /^[+-]?(?:\d+(?:[.,]\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;
const TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d)?(?:\.\d{1,3})?)\d* ?(?:Z|([+-]\d\d):?(\d\d)?)?$/i;

/** The colour names of Garmin's GPX extensions. */
const NAMED_COLOURS = new Map([
  ['black', '#000000'],
  ['blue', '#0000ff'],
  ['cyan', '#00ffff'],
  ['darkblue', '#00008b'],
  ['darkcyan', '#008b8b'],
  ['darkgray', '#555555'],
  ['darkgreen', '#006400'],
  ['darkmagenta', '#8b008b'],
  ['darkred', '#8b0000'],
  ['darkyellow', '#8b8b00'],
  ['green', '#00ff00'],
  ['lightgray', '#d3d3d3'],
  ['magenta', '#ff00ff'],
  ['red', '#ff0000'],
  ['white', '#ffffff'],
  ['yellow', '#ffff00'],
]);

/** Accepts a decimal comma, which programs write in some locales. */
export function parseNumber(text = ''): number | null {
  if (!NUMBER_PATTERN.test(text.trim())) return null;
  const value = Number(text.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** Returns ISO 8601 UTC. A time without a zone is UTC, as GPX defines. */
export function parseTime(text: string): string | null {
  const match = TIME_PATTERN.exec(text.trim());
  if (match === null) return null;

  const [, date, time, zoneHours = '+00', zoneMinutes = '00'] = match;
  return convertEpochTime(
    Date.parse(`${date}T${time}${zoneHours}:${zoneMinutes}`)
  );
}

/** Programs write 0 for an unknown time. */
export function convertEpochTime(timeMs: number): string | null {
  const isKnown = timeMs > 0 && timeMs < Date.UTC(10_000, 0);
  return isKnown ? new Date(timeMs).toISOString() : null;
}

/** Returns `#rrggbb` for a name, or for RGB, RRGGBB or AARRGGBB in hex. */
export function parseColour(text: string): string | null {
  const value = text.trim().toLowerCase().replace(/^#/, '');
  if (/^[0-9a-f]{3}$/.test(value)) return `#${value.replace(/./g, '$&$&')}`;
  if (/^([0-9a-f]{2}){3,4}$/.test(value)) return `#${value.slice(-6)}`;
  return NAMED_COLOURS.get(value) ?? null;
}
