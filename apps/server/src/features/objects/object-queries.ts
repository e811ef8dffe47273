import type { MapObject } from '@northing/protocol';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { memoizeByInstance } from '../../core/memoize-by-instance';
import { groupObjects } from './object-tables';
import type { SyncCursor } from './sync-cursor';

// Together these keep a page below the buffer limit of a socket.
const MAX_PAGE_ROW_COUNT = 500;
const MAX_PAGE_VERTEX_COUNT = 5000;

export interface StoredObject {
  readonly object: MapObject;
  /** The name of the member or tracker that made this version. */
  readonly updatedBy: string;
}

export interface ObjectRevision extends StoredObject {
  readonly revision: number;
}

export async function findStoredObject(
  database: Database,
  { groupId, id }: { groupId: string; id: string }
): Promise<StoredObject | null> {
  const [row] = await database
    .select({ object: groupObjects.object, updatedBy: groupObjects.updatedBy })
    .from(groupObjects)
    .where(and(eq(groupObjects.groupId, groupId), eq(groupObjects.id, id)));
  return row ?? null;
}

const getChangedObjectsQuery = memoizeByInstance((database: Database) => {
  const { groupId, object, updatedBy, revision, vertexCount } = groupObjects;
  const candidates = database
    .select({
      object,
      updatedBy,
      revision,
      precedingVertexCount:
        sql`sum(${vertexCount}) over (order by ${revision}) - ${vertexCount}`.as(
          'preceding_vertex_count'
        ),
    })
    .from(groupObjects)
    .where(
      and(
        eq(groupId, sql.placeholder('groupId')),
        gt(revision, sql.placeholder('revision'))
      )
    )
    .orderBy(revision)
    .limit(MAX_PAGE_ROW_COUNT)
    .as('candidates');

  return database
    .select({
      object: candidates.object,
      updatedBy: candidates.updatedBy,
      revision: candidates.revision,
    })
    .from(candidates)
    .where(lt(candidates.precedingVertexCount, MAX_PAGE_VERTEX_COUNT))
    .orderBy(candidates.revision)
    .prepare('list_changed_objects');
});

/** Returns the next page of objects after the cursor, in revision order. */
export function listChangedObjects(
  database: Database,
  { groupId, revision }: SyncCursor
): Promise<ObjectRevision[]> {
  return getChangedObjectsQuery(database).execute({ groupId, revision });
}
