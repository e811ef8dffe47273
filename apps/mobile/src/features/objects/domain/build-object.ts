import { stampEdit } from '@northing/client';
import { DEFAULT_SYMBOL, OBJECT_COLORS } from '@northing/design';
import type { MapObject } from '@northing/protocol';
import { buildNumberedName } from '@northing/text';

import { createId } from '@/core/create-id';
import { t } from '@/core/i18n/translate';

export type ObjectChanges = Partial<
  Omit<MapObject, 'id' | 'createdAt' | 'updatedAt'>
>;

type ObjectFields = ObjectChanges & Pick<MapObject, 'kind' | 'name' | 'coords'>;

/** Builds an object with a new id. An omitted field takes its default. */
export function buildObject(fields: ObjectFields, nowMs: number): MapObject {
  const timestamp = new Date(nowMs).toISOString();
  return {
    symbol: DEFAULT_SYMBOL,
    colour: OBJECT_COLORS.green,
    note: '',
    source: 'local',
    groupId: null,
    deleted: false,
    ...fields,
    id: createId(),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/**
 * Applies `changes`. `updatedAt` increases even if the clock is behind it,
 * because the latest `updatedAt` wins in a group.
 */
export function buildRevision(
  object: MapObject,
  { nowMs, ...changes }: ObjectChanges & { readonly nowMs: number }
): MapObject {
  // A local version is stamped by the phone's clock, which a group ignores.
  const isEnteringGroup = object.groupId === null && Boolean(changes.groupId);
  const updatedAt = stampEdit(isEnteringGroup ? null : object, nowMs);
  return { ...object, ...changes, updatedAt };
}

/** The new id keeps later versions in the group from overwriting the copy. */
export function buildLocalCopy(object: MapObject): MapObject {
  return { ...object, id: createId(), groupId: null };
}

export function buildDefaultName(
  kind: MapObject['kind'],
  existingObjects: Iterable<MapObject>
): string {
  return buildNumberedName(t(`objects.kind.${kind}`), existingObjects);
}
