import type { ServerConfig } from '@northing/server/config';
import type { Database } from '@northing/server/core/database/open-database';
import type { HttpServer } from '@northing/server/core/http/http-server';
import { createMailer } from '@northing/server/core/mailer';
import { confirmOrder } from '@northing/server/features/orders/confirm-order';
import { listOrders } from '@northing/server/features/orders/orders';

/** Stands in for the operator: confirms every unpaid order on request. */
export function registerPaymentRoute(
  server: HttpServer,
  { database, config }: { database: Database; config: ServerConfig }
): void {
  const mailer = createMailer(config);
  const privateKey = config.LICENCE_PRIVATE_KEY;

  server.post('/dev/payments', async () => {
    const rows = await listOrders(database, { includesConfirmed: false });
    for (const { order } of rows) {
      await confirmOrder(order.reference, { database, mailer, privateKey });
    }
    return { orderCount: rows.length };
  });
}
