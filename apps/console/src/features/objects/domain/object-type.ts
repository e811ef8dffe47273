import { DEFAULT_SYMBOL, OBJECT_COLORS, palettes } from '@northing/design';
import {
  type EditableFields,
  type MapObject,
  MAX_VERTEX_COUNT,
  MAX_WAYPOINT_COUNT,
} from '@northing/protocol';
import { v4 as createUuid } from 'uuid';

export const OBJECT_TYPES = ['point', 'line', 'area', 'route'] as const;
export type ObjectType = (typeof OBJECT_TYPES)[number];

/** A route travels as a line with the symbol `route`. */
export function getObjectType({
  kind,
  symbol,
}: Pick<MapObject, 'kind' | 'symbol'>): ObjectType {
  return kind === 'line' && symbol === 'route' ? 'route' : kind;
}

export function getMaxVertexCount(object: MapObject): number {
  return getObjectType(object) === 'route'
    ? MAX_WAYPOINT_COUNT
    : MAX_VERTEX_COUNT;
}

export const DEFAULT_FIELDS: Record<
  ObjectType,
  Pick<MapObject, 'kind' | 'symbol' | 'colour'>
> = {
  point: { kind: 'point', symbol: DEFAULT_SYMBOL, colour: OBJECT_COLORS.green },
  line: { kind: 'line', symbol: DEFAULT_SYMBOL, colour: OBJECT_COLORS.black },
  area: { kind: 'area', symbol: DEFAULT_SYMBOL, colour: OBJECT_COLORS.violet },
  route: { kind: 'line', symbol: 'route', colour: palettes.light.route },
};

/** Builds an object with a new id. The server sets its `groupId`. */
export function buildNewObject(
  fields: Omit<EditableFields, 'groupId'>
): MapObject {
  const { kind, name, symbol, colour, note, coords } = fields;
  const createdAt = new Date().toISOString();
  return {
    id: createUuid(),
    kind,
    name,
    symbol,
    colour,
    note,
    coords,
    source: 'server',
    groupId: null,
    createdAt,
    updatedAt: createdAt,
    deleted: false,
  };
}
