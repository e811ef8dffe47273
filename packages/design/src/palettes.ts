const light = {
  background: '#F3F5F2',
  card: '#FFFFFF',
  /** Floats over the map where the platform can blur; elsewhere use `card`. */
  panel: '#FFFFFFE6',
  text: '#111A16',
  secondaryText: '#56635C',
  divider: '#DDE3DE',
  fieldFill: '#111A160F',
  primary: '#0E5A47',
  /** Text and icons on `primary`, `team`, `route` and `danger`. */
  onAccent: '#FFFFFF',
  team: '#1560D4',
  stale: '#6B7671',
  onStale: '#FFFFFF',
  route: '#B3167F',
  track: '#D9480F',
  success: '#177A3E',
  warning: '#9A5B00',
  danger: '#C62828',
  scrim: '#111A1666',
  shadow: '#111A1626',
  /** Lines drawn directly on map tiles, which are light in every theme. */
  mapLine: '#111A16',
  mapHalo: '#FFFFFF8C',
};

export type ColorName = keyof typeof light;
export type Palette = Readonly<Record<ColorName, string>>;

const dark: Palette = {
  background: '#0C1210',
  card: '#18211D',
  panel: '#18211DEB',
  text: '#ECF1ED',
  secondaryText: '#A2B0A8',
  divider: '#2C3832',
  fieldFill: '#ECF1ED17',
  primary: '#5CC9A7',
  onAccent: '#07130F',
  team: '#6FA8FF',
  stale: '#97A29D',
  onStale: '#07130F',
  route: '#F06BC0',
  track: '#FF8A50',
  success: '#58C981',
  warning: '#F0B04A',
  danger: '#FF7B72',
  scrim: '#00000099',
  shadow: '#00000059',
  mapLine: '#111A16',
  mapHalo: '#FFFFFF8C',
};

const NIGHT_RED = '#FF5A48';
const DIM_NIGHT_RED = '#E64B3C';

/** Red on black, which preserves dark adaptation. */
const night: Palette = {
  background: '#000000',
  card: '#140303',
  panel: '#080000F0',
  text: NIGHT_RED,
  secondaryText: DIM_NIGHT_RED,
  divider: '#3A0C08',
  fieldFill: '#FF5A481F',
  primary: NIGHT_RED,
  onAccent: '#000000',
  team: NIGHT_RED,
  stale: '#3A0C08',
  onStale: NIGHT_RED,
  route: NIGHT_RED,
  track: DIM_NIGHT_RED,
  success: NIGHT_RED,
  warning: NIGHT_RED,
  danger: NIGHT_RED,
  scrim: '#000000B3',
  shadow: '#00000000',
  mapLine: NIGHT_RED,
  mapHalo: '#0000008C',
};

export const palettes = { light, dark, night } satisfies Record<
  string,
  Palette
>;
export type ThemeName = keyof typeof palettes;

/** Covers the map tiles in the night theme. */
export const NIGHT_MAP_TINT = '#260000CC';

/** Surrounds the country outlines where no tile covers the console's map. */
export const SEA_COLOR = '#C9DDE8';

/** The colours offered for map objects. The first is the default. */
export const OBJECT_COLORS = {
  green: '#0E5A47',
  blue: '#1560D4',
  red: '#C62828',
  amber: '#B86E00',
  violet: '#6B3FD4',
  black: '#111A16',
} as const;

/** Returns the `#RRGGBB` value `color` with `alpha` in [0, 1]. */
export function applyAlpha(color: string, alpha: number): string {
  const alphaByte = Math.round(alpha * 255);
  return color.slice(0, 7) + alphaByte.toString(16).padStart(2, '0');
}
