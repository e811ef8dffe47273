import {
  doublePrecision,
  index,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { groups } from '../groups/group-tables';

export const trackers = pgTable(
  'trackers',
  {
    id: uuid().primaryKey(),
    imei: text().notNull().unique(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    icon: text().notNull(),
    lastContactAt: timestamp({ withTimezone: true }),
  },
  (table) => [index().on(table.groupId)]
);

/** The latest SOS of each tracker, by which a repetition is recognised. */
export const trackerAlarms = pgTable('tracker_alarms', {
  trackerId: uuid()
    .primaryKey()
    .references(() => trackers.id, { onDelete: 'cascade' }),
  emergencyId: uuid().notNull(),
  receivedAt: timestamp({ withTimezone: true }).notNull(),
  /** The unfiltered time of the message's fix, if it had one. */
  deviceTimeMs: doublePrecision(),
});
