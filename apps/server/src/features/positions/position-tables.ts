import {
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

// There are no foreign keys, because one violation would fail a whole batch.
const positionColumns = {
  groupId: uuid().notNull(),
  entityId: uuid().notNull(),
  entityType: text({ enum: ['member', 'tracker'] }).notNull(),
  at: timestamp({ withTimezone: true }).notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  speed: doublePrecision(),
  heading: doublePrecision(),
  accuracyM: doublePrecision(),
  batteryPercent: doublePrecision(),
  relayedBy: text(),
};

export const positions = pgTable('positions', positionColumns, (table) => [
  primaryKey({ columns: [table.groupId, table.entityId, table.at] }),
  // Serves the history of a whole group, as the primary key does an entity's.
  index().on(table.groupId, table.at, table.entityId),
]);

/** The newest row of `positions` for each entity. */
export const latestPositions = pgTable(
  'latest_positions',
  positionColumns,
  (table) => [primaryKey({ columns: [table.groupId, table.entityId] })]
);
