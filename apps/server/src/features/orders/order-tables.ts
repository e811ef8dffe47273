import {
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { groups } from '../groups/group-tables';

/** An order is an accounting record, so it outlives its user and its group. */
export const orders = pgTable(
  'orders',
  {
    reference: text().primaryKey(),
    product: text({ enum: ['licence', 'subscription'] }).notNull(),
    email: text().notNull(),
    price: text().notNull(),
    groupId: uuid().references(() => groups.id, { onDelete: 'set null' }),
    monthCount: integer(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    confirmedAt: timestamp({ withTimezone: true }),
  },
  (table) => [index().on(table.email)]
);

export type OrderRow = typeof orders.$inferSelect;
