import type { MapObject } from '@northing/protocol';
import {
  bigint,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { groups } from '../groups/group-tables';

/** The latest version of each object, tombstones included. */
export const groupObjects = pgTable(
  'group_objects',
  {
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    revision: bigint({ mode: 'number' }).notNull(),
    // `jsonb` would reject a note that contains U+0000.
    object: json().$type<MapObject>().notNull(),
    /** Bounds the size of a page without reading `object`. */
    vertexCount: integer().notNull(),
    updatedBy: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.id] }),
    uniqueIndex().on(table.groupId, table.revision),
  ]
);
