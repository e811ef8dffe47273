import { z } from 'zod';

import { latLonSchema, nameSchema, timestampSchema } from './primitives';

export const MAX_NOTE_LENGTH = 500;
export const MAX_VERTEX_COUNT = 10_000;

export const mapObjectSchema = z.object({
  id: z.uuid(),
  kind: z.enum(['point', 'line', 'area']),
  name: nameSchema,
  symbol: nameSchema,
  colour: z.string().regex(/^#[0-9a-f]{6}$/i),
  note: z.string().max(MAX_NOTE_LENGTH),
  coords: z.array(latLonSchema).max(MAX_VERTEX_COUNT).readonly(),
  source: z.enum(['local', 'imported', 'server', 'lrf']),
  groupId: z.uuid().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});
export type MapObject = Readonly<z.infer<typeof mapObjectSchema>>;
