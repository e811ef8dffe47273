import { isActiveEmergency } from './emergency';
import { type MapObject, mapObjectSchema } from './map-object';

/** Tombstones do not count. */
export const MAX_GROUP_OBJECT_COUNT = 20_000;

export type PublishRejectionCode =
  | 'timestamp-in-future'
  | 'rate-limited'
  | 'invalid-object'
  | 'wrong-group'
  | 'object-limit';

/** An object that the server accepts, and that every client can draw. */
export const publishedObjectSchema = mapObjectSchema.refine(
  hasValidVertexCount,
  { path: ['coords'], message: 'vertex count does not match kind' }
);

function hasValidVertexCount(object: MapObject): boolean {
  const vertexCount = object.coords.length;
  if (object.deleted) return true;
  if (isActiveEmergency(object)) return vertexCount <= 1;
  if (object.kind === 'point') return vertexCount === 1;
  return vertexCount >= (object.kind === 'line' ? 2 : 3);
}
