import {
  bigint,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../auth/auth-tables';

export const groups = pgTable('groups', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  subscriptionEndsAt: timestamp({ withTimezone: true }),
  /** Changes when a restored backup makes the clients' revisions meaningless. */
  syncEpoch: uuid().notNull().defaultRandom(),
  /** The revision of the latest stored object. */
  revision: bigint({ mode: 'number' }).notNull().default(0),
  /** Excludes tombstones. */
  objectCount: integer().notNull().default(0),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

/** The primary key limits a user to one group. */
export const members = pgTable(
  'members',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    role: text({ enum: ['member', 'leader'] }).notNull(),
    joinedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.groupId)]
);

export const invites = pgTable('invites', {
  codeHash: text().primaryKey(),
  groupId: uuid()
    .notNull()
    .references(() => groups.id, { onDelete: 'cascade' }),
  createdAt: timestamp({ withTimezone: true }).notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/** A user cannot join with an invite that is older than `removedAt`. */
export const memberRemovals = pgTable(
  'member_removals',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    removedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.groupId] })]
);
