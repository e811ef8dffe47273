import type { MapObject } from './map-object';

export const MIN_VERTEX_COUNTS = { point: 1, line: 2, area: 3 } as const;

export type EditableFields = Pick<
  MapObject,
  'kind' | 'name' | 'symbol' | 'colour' | 'note' | 'coords' | 'groupId'
>;

/**
 * Returns the `fields` that differ from `original`, so that a save keeps what
 * a teammate has changed in the others. `kind` and `coords` change together.
 */
export function selectChanges(
  { kind, coords, name, symbol, colour, note, groupId }: EditableFields,
  original: EditableFields
): Partial<EditableFields> {
  const isGeometryChanged =
    kind !== original.kind || coords !== original.coords;
  return {
    ...(isGeometryChanged && { kind, coords }),
    ...(name !== original.name && { name }),
    ...(symbol !== original.symbol && { symbol }),
    ...(colour !== original.colour && { colour }),
    ...(note !== original.note && { note }),
    ...(groupId !== original.groupId && { groupId }),
  };
}
