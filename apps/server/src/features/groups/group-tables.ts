import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/auth-tables';

export const groups = pgTable('groups', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  subscriptionEndsAt: timestamp({ withTimezone: true }),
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
