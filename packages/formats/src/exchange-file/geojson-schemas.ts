import { z } from 'zod';

/** Longitude, latitude, altitude and, from CalTopo, the time in epoch ms. */
const positionSchema = z.array(z.union([z.number(), z.string(), z.null()]));
const lineSchema = z.array(positionSchema);
const linesSchema = z.array(lineSchema);

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal('MultiPoint'), coordinates: lineSchema }),
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: linesSchema }),
  z.object({ type: z.literal('Polygon'), coordinates: linesSchema }),
  z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(linesSchema),
  }),
]);

const geometryListSchema = z.union([
  geometrySchema.transform((geometry) => [geometry]),
  z
    .object({ geometries: z.array(geometrySchema) })
    .transform(({ geometries }) => geometries),
]);

/** A malformed feature has no geometry, which the import reports. */
export const featureSchema = z
  .object({
    geometry: geometryListSchema.catch([]),
    properties: z.record(z.string(), z.unknown()).catch({}),
  })
  .catch({ geometry: [], properties: {} });

export const documentSchema = z.looseObject({
  type: z
    .string()
    .regex(/^(Multi)?(Point|LineString|Polygon)$|^Feature$|Collection$/),
  features: z.array(z.unknown()).optional(),
  crs: z.object({ properties: z.record(z.string(), z.unknown()) }).nullish(),
});

export type GeoJsonPosition = z.infer<typeof positionSchema>;
export type GeoJsonGeometry = z.infer<typeof geometrySchema>;
export type GeoJsonFeature = z.infer<typeof featureSchema>;
export type GeoJsonDocument = z.infer<typeof documentSchema>;
