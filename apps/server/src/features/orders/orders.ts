import { and, eq, isNotNull, isNull } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { groups } from '../groups/group-tables';
import { generateOrderReference } from './order-reference';
import { type OrderRow, orders } from './order-tables';

export type OrderTerms = Omit<
  OrderRow,
  'reference' | 'createdAt' | 'confirmedAt'
>;

/** Returns the reference. A repeated request reuses its unpaid order. */
export async function findOrCreateOrder(
  database: Database,
  terms: OrderTerms
): Promise<string> {
  const [unpaidOrder] = await database
    .select({ reference: orders.reference })
    .from(orders)
    .where(
      and(
        isNull(orders.confirmedAt),
        eq(orders.email, terms.email),
        eq(orders.product, terms.product),
        // A subscription's price includes its month count.
        eq(orders.price, terms.price),
        terms.groupId === null ? undefined : eq(orders.groupId, terms.groupId)
      )
    );
  if (unpaidOrder !== undefined) return unpaidOrder.reference;

  const reference = generateOrderReference();
  await database.insert(orders).values({ ...terms, reference });
  return reference;
}

export async function hasPaidForLicence(
  database: Database,
  email: string
): Promise<boolean> {
  const orderCount = await database.$count(
    orders,
    and(
      eq(orders.email, email),
      eq(orders.product, 'licence'),
      isNotNull(orders.confirmedAt)
    )
  );
  return orderCount > 0;
}

/** Lists the orders, oldest first. */
export function listOrders(
  database: Database,
  { includesConfirmed }: { includesConfirmed: boolean }
): Promise<{ order: OrderRow; groupName: string | null }[]> {
  return database
    .select({ order: orders, groupName: groups.name })
    .from(orders)
    .leftJoin(groups, eq(groups.id, orders.groupId))
    .where(includesConfirmed ? undefined : isNull(orders.confirmedAt))
    .orderBy(orders.createdAt);
}
