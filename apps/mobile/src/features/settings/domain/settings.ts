import {
  COORDINATE_FORMATS,
  NORTH_REFERENCES,
  UNIT_SYSTEMS,
} from '@northing/geo';
import { z } from 'zod';

export const BASE_LAYERS = ['terrain', 'satellite', 'none'] as const;
export const THEME_CHOICES = ['system', 'light', 'dark', 'night'] as const;
export const MENU_STYLES = ['drawer', 'grid'] as const;

export const LAYER_SETTING_NAMES = [
  'showObjects',
  'showRoutes',
  'showTracks',
  'showGrid',
  'showTeam',
  'showPositionHistory',
] as const;
export type LayerSettingName = (typeof LAYER_SETTING_NAMES)[number];

/** A missing or invalid field takes its default without affecting the others. */
export const settingsSchema = z.object({
  coordFormat: z.enum(COORDINATE_FORMATS).catch('mgrs'),
  units: z.enum(UNIT_SYSTEMS).catch('metric'),
  northReference: z.enum(NORTH_REFERENCES).catch('true'),
  theme: z.enum(THEME_CHOICES).catch('system'),
  sendIntervalSec: z.int().min(5).max(300).catch(15),
  menuStyle: z.enum(MENU_STYLES).catch('drawer'),
  menuOrder: z.array(z.string()).readonly().catch([]),
  baseLayer: z.enum(BASE_LAYERS).catch('terrain'),
  showObjects: z.boolean().catch(true),
  showRoutes: z.boolean().catch(true),
  showTracks: z.boolean().catch(true),
  showTeam: z.boolean().catch(true),
  showPositionHistory: z.boolean().catch(false),
  showGrid: z.boolean().catch(false),
  hasSeenSecurityNotice: z.boolean().catch(false),
});

export type Settings = Readonly<z.infer<typeof settingsSchema>>;
