import { eq, sql } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { describeError } from '../../core/errors/describe-error';
import { publishBusEvent } from '../../core/event-bus';
import type { Mail, Mailer } from '../../core/mailer';
import { groups } from '../groups/group-tables';
import { buildLicenceMail, buildSubscriptionMail } from './order-mails';
import { type OrderRow, orders } from './order-tables';

interface ConfirmationDependencies {
  readonly database: Database;
  readonly mailer: Mailer;
  readonly privateKey: string | undefined;
}

/**
 * Grants the order on the first call only. Every call mails the buyer, so it
 * can be repeated after an SMTP failure.
 */
export async function confirmOrder(
  reference: string,
  { database, mailer, privateKey }: ConfirmationDependencies
): Promise<{ email: string; wasAlreadyConfirmed: boolean }> {
  const { mail, wasAlreadyConfirmed } = await database.transaction(
    async (transaction) => {
      const order = await lockOrder(transaction, reference);
      if (order.confirmedAt === null) await grantOrder(transaction, order);
      return {
        mail: await buildConfirmationMail(transaction, { order, privateKey }),
        wasAlreadyConfirmed: order.confirmedAt !== null,
      };
    }
  );

  try {
    await mailer.sendMail(mail);
  } catch (cause) {
    throw new Error(
      `${reference} is confirmed, but its mail failed; repeat the command to send it: ${describeError(cause)}`,
      { cause }
    );
  }
  return { email: mail.to, wasAlreadyConfirmed };
}

async function lockOrder(
  transaction: Database,
  reference: string
): Promise<OrderRow> {
  const [order] = await transaction
    .select()
    .from(orders)
    .where(eq(orders.reference, reference))
    .for('update');
  if (order === undefined) {
    throw new Error(`no order has the reference ${reference}`);
  }
  return order;
}

async function grantOrder(
  transaction: Database,
  { reference, groupId, monthCount }: OrderRow
): Promise<void> {
  await transaction
    .update(orders)
    .set({ confirmedAt: new Date() })
    .where(eq(orders.reference, reference));
  if (groupId === null) return;

  // A running subscription is extended from its end, and a lapsed one from now.
  const start = sql`greatest(${groups.subscriptionEndsAt}, now()) at time zone 'UTC'`;
  const end = sql`(${start} + make_interval(months => ${monthCount})) at time zone 'UTC'`;
  await transaction
    .update(groups)
    .set({ subscriptionEndsAt: end })
    .where(eq(groups.id, groupId));
  await publishBusEvent(transaction, { type: 'subscription-changed', groupId });
}

async function buildConfirmationMail(
  transaction: Database,
  { order, privateKey }: { order: OrderRow; privateKey: string | undefined }
): Promise<Mail> {
  if (order.product === 'licence') {
    if (privateKey === undefined) {
      throw new Error('LICENCE_PRIVATE_KEY must be set for a licence order');
    }
    return buildLicenceMail(order.email, privateKey);
  }

  const [group] = await transaction
    .select({ groupName: groups.name, endsAt: groups.subscriptionEndsAt })
    .from(groups)
    .innerJoin(orders, eq(orders.groupId, groups.id))
    .where(eq(orders.reference, order.reference));
  if (!group?.endsAt) {
    throw new Error(`the group of order ${order.reference} no longer exists`);
  }
  return buildSubscriptionMail(order.email, { ...group, endsAt: group.endsAt });
}
