import { Command, InvalidArgumentError } from 'commander';

import { parseConfig, serverConfigSchema } from '../../config';
import { runWithDatabase } from '../../core/database/run-with-database';
import { createMailer } from '../../core/mailer';
import { confirmOrder } from './confirm-order';
import { parseOrderReference } from './order-reference';
import { listOrders } from './orders';

function parseReferenceArgument(text: string): string {
  const reference = parseOrderReference(text);
  if (reference === null) {
    throw new InvalidArgumentError('Expected ten digits, as in N-12345-67890.');
  }
  return reference;
}

export function createConfirmOrderCommand(): Command {
  return new Command('confirm-order')
    .description('grant a paid order once, and mail the buyer')
    .argument('<reference>', 'the payment reference', parseReferenceArgument)
    .action(async (reference: string) => {
      const config = parseConfig(serverConfigSchema, process.env);
      const { email, wasAlreadyConfirmed } = await runWithDatabase((database) =>
        confirmOrder(reference, {
          database,
          mailer: createMailer(config),
          privateKey: config.LICENCE_PRIVATE_KEY,
        })
      );
      const status = wasAlreadyConfirmed ? 'already confirmed' : 'confirmed';
      console.log(`${reference}: ${status}, mail sent to ${email}`);
    });
}

export function createListOrdersCommand(): Command {
  return new Command('list-orders')
    .description('list the unconfirmed orders')
    .option('--all', 'include confirmed orders', false)
    .action(async ({ all }: { all: boolean }) => {
      const rows = await runWithDatabase((database) =>
        listOrders(database, { includesConfirmed: all })
      );
      if (rows.length === 0) return console.log('no orders');

      console.table(
        rows.map(({ order, groupName }) => ({
          reference: order.reference,
          product: order.product,
          price: order.price,
          email: order.email,
          group: groupName,
          createdAt: order.createdAt,
          ...(all && { confirmedAt: order.confirmedAt }),
        }))
      );
    });
}
