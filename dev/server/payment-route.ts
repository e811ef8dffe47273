import type { ServerConfig } from '@northing/server/config';
import type { Database } from '@northing/server/core/database/open-database';
import type { HttpServer } from '@northing/server/core/http/http-server';
import { createMailer } from '@northing/server/core/mailer';
import { confirmOrder } from '@northing/server/features/orders/confirm-order';
import { listOrders } from '@northing/server/features/orders/orders';
import { z } from 'zod';

import type { MailInbox } from './mail-inbox';

interface PaymentDependencies {
  readonly database: Database;
  readonly config: ServerConfig;
  readonly inbox: MailInbox;
}

/** Stands in for the operator: confirms one order, or every unpaid order. */
export function registerPaymentRoute(
  server: HttpServer,
  { database, config, inbox }: PaymentDependencies
): void {
  const mailer = createMailer(config);
  const privateKey = config.LICENCE_PRIVATE_KEY;

  server.post(
    '/dev/payments',
    { schema: { body: z.object({ reference: z.string().optional() }) } },
    async ({ body }) => {
      const firstMailIndex = inbox.mails.length;
      const rows = await listOrders(database, { includesConfirmed: false });
      const references = body.reference
        ? [body.reference]
        : rows.map(({ order }) => order.reference);
      for (const reference of references) {
        await confirmOrder(reference, { database, mailer, privateKey });
      }
      return {
        orderCount: references.length,
        mails: inbox.mails.slice(firstMailIndex),
      };
    }
  );
}
