/** Every length on this page is in dp, or CSS pixels on the web. */
export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radius = {
  control: 14,
  panel: 18,
  sheet: 28,
  round: 999,
} as const;

export const sizes = {
  divider: 1,
  outline: 2,
  statusDot: 9,
  smallIcon: 18,
  icon: 22,
  largeIcon: 32,
  marker: 34,
  badge: 44,
  touchTarget: 48,
  mapButton: 52,
  listRow: 64,
  /** The first row of every screen, with its margins. */
  topBar: 72,
  illustration: 72,
  drawerWidth: 320,
  mapPanelWidth: 440,
  sheetWidth: 480,
  contentWidth: 640,
} as const;

export const typeScale = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: 600 },
  readout: { fontSize: 24, lineHeight: 30, fontWeight: 600 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: 600 },
  body: { fontSize: 17, lineHeight: 23, fontWeight: 400 },
  secondary: { fontSize: 14, lineHeight: 19, fontWeight: 400 },
  secondaryStrong: { fontSize: 14, lineHeight: 19, fontWeight: 600 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: 600 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: 400 },
  fine: { fontSize: 10, lineHeight: 14, fontWeight: 400 },
} as const;

/** How far the phone's text size setting enlarges each style. */
export const maxFontScales = {
  title: 1.3,
  readout: 1.3,
  heading: 1.6,
  /** Above the largest setting of either platform. */
  body: 4,
  secondary: 2,
  secondaryStrong: 2,
  label: 2,
  caption: 2,
  fine: 1,
} as const satisfies Record<keyof typeof typeScale, number>;

/** The limit for any text that floats over the map, which must stay in view. */
export const MAX_OVERLAY_FONT_SCALE = 1.3;

export const opacity = { pressed: 0.6, disabled: 0.4 } as const;

export const durationsMs = {
  transition: 220,
  camera: 350,
  toast: 6000,
  errorToast: 12_000,
} as const;
