import { COORDINATE_FORMATS, UNIT_SYSTEMS } from '@northing/geo';
import { z } from 'zod';
import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

export const THEME_CHOICES = ['system', 'light', 'dark', 'night'] as const;
export const BASE_LAYERS = ['terrain', 'satellite', 'none'] as const;

/** A missing or invalid field takes its default without affecting the others. */
const settingsSchema = z.object({
  coordFormat: z.enum(COORDINATE_FORMATS).catch('mgrs'),
  units: z.enum(UNIT_SYSTEMS).catch('metric'),
  theme: z.enum(THEME_CHOICES).catch('system'),
  baseLayer: z.enum(BASE_LAYERS).catch('terrain'),
  showGrid: z.boolean().catch(false),
  showPositionHistory: z.boolean().catch(true),
  hiddenMapIds: z.array(z.string()).readonly().catch([]),
});
export type Settings = Readonly<z.infer<typeof settingsSchema>>;

/** Creates the display settings, which `localStorage` keeps. */
export function createSettingsStore(): StoreApi<Settings> {
  return createStore<Settings>()(
    persist(() => settingsSchema.parse({}), {
      name: 'settings',
      merge: (stored, defaults) =>
        settingsSchema.safeParse(stored).data ?? defaults,
    })
  );
}
