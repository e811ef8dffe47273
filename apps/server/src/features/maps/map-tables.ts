import type { GroupMap } from '@northing/protocol';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { groups } from '../groups/group-tables';

export const groupMaps = pgTable(
  'group_maps',
  {
    id: uuid().primaryKey(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    attribution: text(),
    minZoom: smallint().notNull(),
    maxZoom: smallint().notNull(),
    /** The extent of the tiles in the XYZ row order, whatever `rowOrder` is. */
    xyzBounds: jsonb().$type<GroupMap['bounds']>().notNull(),
    tileSize: integer().notNull(),
    rowOrder: text({ enum: ['xyz', 'tms'] }).notNull(),
    isRowOrderStated: boolean().notNull(),
    sizeBytes: integer().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.groupId)]
);

/** Locates each tile inside its archive, which is never unpacked. */
export const groupMapTiles = pgTable(
  'group_map_tiles',
  {
    mapId: uuid()
      .notNull()
      .references(() => groupMaps.id, { onDelete: 'cascade' }),
    z: smallint().notNull(),
    x: integer().notNull(),
    y: integer().notNull(),
    dataOffset: integer().notNull(),
    compressedSize: integer().notNull(),
    isDeflated: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.mapId, table.z, table.x, table.y] })]
);
