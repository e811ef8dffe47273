import { flipBoundsRows } from '@northing/formats';
import type { GroupMap } from '@northing/protocol';
import { and, desc, eq, type SQL } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { RequestError } from '../../core/errors/request-error';
import { groupMaps, groupMapTiles } from './map-tables';
import type { EntryLocation } from './zip-entries';

export type MapRow = typeof groupMaps.$inferSelect;

/** Includes the group, so that no query reaches the map of another one. */
export interface MapKey {
  readonly groupId: string;
  readonly mapId: string;
}

export function convertMapRow({
  groupId: _groupId,
  xyzBounds,
  createdAt,
  ...row
}: MapRow): GroupMap {
  return {
    ...row,
    bounds: row.rowOrder === 'xyz' ? xyzBounds : flipBoundsRows(xyzBounds),
    createdAt: createdAt.toISOString(),
  };
}

/** Returns the newest map first. */
export async function listMaps(
  database: Database,
  groupId: string
): Promise<GroupMap[]> {
  const rows = await database
    .select()
    .from(groupMaps)
    .where(eq(groupMaps.groupId, groupId))
    .orderBy(desc(groupMaps.createdAt));
  return rows.map(convertMapRow);
}

export async function getMap(
  database: Database,
  key: MapKey
): Promise<GroupMap> {
  return requireMap(
    await database.select().from(groupMaps).where(matchMapKey(key))
  );
}

export async function updateRowOrder(
  database: Database,
  { rowOrder, ...key }: MapKey & Pick<GroupMap, 'rowOrder'>
): Promise<GroupMap> {
  return requireMap(
    await database
      .update(groupMaps)
      .set({ rowOrder })
      .where(matchMapKey(key))
      .returning()
  );
}

export async function deleteMap(
  database: Database,
  key: MapKey
): Promise<GroupMap> {
  return requireMap(
    await database.delete(groupMaps).where(matchMapKey(key)).returning()
  );
}

export async function findTileLocation(
  database: Database,
  { z, x, y, ...key }: MapKey & { z: number; x: number; y: number }
): Promise<EntryLocation | null> {
  const [row] = await database
    .select({ location: groupMapTiles })
    .from(groupMapTiles)
    .innerJoin(groupMaps, eq(groupMaps.id, groupMapTiles.mapId))
    .where(
      and(
        matchMapKey(key),
        eq(groupMapTiles.z, z),
        eq(groupMapTiles.x, x),
        eq(groupMapTiles.y, y)
      )
    );
  return row?.location ?? null;
}

function matchMapKey({ groupId, mapId }: MapKey): SQL | undefined {
  return and(eq(groupMaps.groupId, groupId), eq(groupMaps.id, mapId));
}

function requireMap([row]: readonly MapRow[]): GroupMap {
  if (row === undefined) {
    throw new RequestError('not-found', 'the group has no map with this id');
  }
  return convertMapRow(row);
}
