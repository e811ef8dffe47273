export interface SymbolEntry {
  /** The value of `MapObject.symbol`. */
  readonly symbol: string;
  readonly label: string;
}

/** The symbol of a new object, and the image of an unknown symbol. */
export const DEFAULT_SYMBOL = 'pin';

/** `icon` names a Lucide icon. Run `generate-symbols` after a change here. */
export const GLYPHS = [
  { symbol: 'pin', label: 'Pin', icon: 'MapPin' },
  { symbol: 'flag', label: 'Flag', icon: 'Flag' },
  { symbol: 'camp', label: 'Camp', icon: 'Tent' },
  { symbol: 'medical', label: 'Medical', icon: 'Cross' },
  { symbol: 'hazard', label: 'Hazard', icon: 'TriangleAlert' },
  { symbol: 'shelter', label: 'Shelter', icon: 'House' },
  { symbol: 'water', label: 'Water', icon: 'Droplet' },
  { symbol: 'food', label: 'Food', icon: 'Utensils' },
  { symbol: 'supplies', label: 'Supplies', icon: 'Package' },
  { symbol: 'fuel', label: 'Fuel', icon: 'Fuel' },
  { symbol: 'fire', label: 'Fire', icon: 'Flame' },
  { symbol: 'summit', label: 'Summit', icon: 'Mountain' },
  { symbol: 'lookout', label: 'Lookout', icon: 'Binoculars' },
  { symbol: 'target', label: 'Target', icon: 'Crosshair' },
  { symbol: 'rally', label: 'Meeting point', icon: 'Users' },
  { symbol: 'person', label: 'Person', icon: 'User' },
  { symbol: 'dog', label: 'Dog', icon: 'Dog' },
  { symbol: 'search', label: 'Search', icon: 'Search' },
  { symbol: 'radio', label: 'Radio', icon: 'RadioTower' },
  { symbol: 'junction', label: 'Junction', icon: 'Signpost' },
  { symbol: 'bridge', label: 'Bridge', icon: 'Bridge' },
  { symbol: 'blocked', label: 'No entry', icon: 'Ban' },
  { symbol: 'parking', label: 'Parking', icon: 'SquareParking' },
  { symbol: 'car', label: 'Car', icon: 'Car' },
  { symbol: 'truck', label: 'Truck', icon: 'Truck' },
  { symbol: 'helicopter', label: 'Helicopter', icon: 'Helicopter' },
  { symbol: 'boat', label: 'Boat', icon: 'Sailboat' },
  { symbol: 'ship', label: 'Ship', icon: 'Ship' },
  { symbol: 'anchor', label: 'Anchorage', icon: 'Anchor' },
  { symbol: 'harbour', label: 'Harbour', icon: 'ShipWheel' },
  { symbol: 'lighthouse', label: 'Lighthouse', icon: 'Lighthouse' },
  { symbol: 'rescue', label: 'Rescue', icon: 'LifeBuoy' },
  { symbol: 'fishing', label: 'Fishing', icon: 'Fish' },
  { symbol: 'route', label: 'Route', icon: 'Route' },
  { symbol: 'track', label: 'Track', icon: 'Footprints' },
  { symbol: 'emergency', label: 'Emergency', icon: 'Siren' },
] as const;

export const AFFILIATIONS = [
  { label: 'Friendly', code: 'F' },
  { label: 'Hostile', code: 'H' },
  { label: 'Neutral', code: 'N' },
  { label: 'Unknown', code: 'U' },
] as const;
export type Affiliation = (typeof AFFILIATIONS)[number];

const SIDC_LENGTH = 15;

/** `code` is the battle dimension, status and function of an APP-6B SIDC. */
const UNIT_TYPES = [
  { label: 'unit', code: 'GPU' },
  { label: 'infantry', code: 'GPUCI' },
  { label: 'reconnaissance', code: 'GPUCR' },
  { label: 'armour', code: 'GPUCA' },
  { label: 'artillery', code: 'GPUCF' },
  { label: 'air defence', code: 'GPUCD' },
  { label: 'engineers', code: 'GPUCE' },
  { label: 'aviation', code: 'GPUCV' },
  { label: 'signals', code: 'GPUUS' },
  { label: 'medical', code: 'GPUSM' },
  { label: 'supply', code: 'GPUSS' },
  { label: 'warship', code: 'SPC' },
];

/** Returns the APP-6 units of `affiliation`. Each symbol is an SIDC. */
export function listUnits(affiliation: Affiliation): SymbolEntry[] {
  return UNIT_TYPES.map(({ label, code }) => ({
    symbol: `S${affiliation.code}${code}`.padEnd(SIDC_LENGTH, '-'),
    label: `${affiliation.label} ${label}`,
  }));
}

const LABELS_BY_SYMBOL = new Map<string, string>(
  [...GLYPHS, ...AFFILIATIONS.flatMap(listUnits)].map(({ symbol, label }) => [
    symbol,
    label,
  ])
);

/** Returns the label of `symbol`, or `symbol` itself if it is unknown. */
export function getSymbolLabel(symbol: string): string {
  return LABELS_BY_SYMBOL.get(symbol) ?? symbol;
}
