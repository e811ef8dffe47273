import { z } from 'zod';

export const GOOGLE_MAP_TILES_ORIGIN = 'https://tile.googleapis.com';

/** The body of `GET /console/config`. */
export const consoleConfigSchema = z.object({
  googleMapTilesApiKey: z.string().nullable(),
});
export type ConsoleConfig = Readonly<z.infer<typeof consoleConfigSchema>>;
