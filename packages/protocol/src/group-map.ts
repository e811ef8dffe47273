import { z } from 'zod';

import { errorBodySchema } from './errors';
import { timestampSchema } from './primitives';

export const MAX_MAP_UPLOAD_SIZE_BYTES = 2_000_000_000;
export const MAX_GROUP_MAP_COUNT = 20;

const rowOrderSchema = z.enum(['xyz', 'tms']);

/** A tile archive that a leader uploaded for the group. */
export const groupMapSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  attribution: z.string().nullable(),
  minZoom: z.number(),
  maxZoom: z.number(),
  bounds: z.object({
    n: z.number(),
    s: z.number(),
    e: z.number(),
    w: z.number(),
  }),
  tileSize: z.number(),
  rowOrder: rowOrderSchema,
  isRowOrderStated: z.boolean(),
  /** The size of the zip file. */
  sizeBytes: z.number(),
  createdAt: timestampSchema,
});
export type GroupMap = Readonly<z.infer<typeof groupMapSchema>>;

export const groupMapListSchema = z.object({ maps: z.array(groupMapSchema) });

export const groupMapUpdateSchema = z.object({ rowOrder: rowOrderSchema });

/** A refused upload. `reason` accompanies the code `invalid-map-archive`. */
export const mapUploadErrorSchema = errorBodySchema.extend({
  reason: z.string().optional(),
});
