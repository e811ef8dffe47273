import {
  licenceRequestSchema,
  type Order,
  orderSchema,
  pricesSchema,
  subscriptionOrderRequestSchema,
} from '@northing/protocol';
import type { FastifyRequest } from 'fastify';

import type { ServerConfig } from '../../config';
import type { Database } from '../../core/database/open-database';
import { describeError } from '../../core/errors/describe-error';
import { RequestError } from '../../core/errors/request-error';
import type { HttpServer } from '../../core/http/http-server';
import { NO_CONTENT_RESPONSE } from '../../core/http/no-content-response';
import { createRateLimiter } from '../../core/http/rate-limiter';
import type { Logger } from '../../core/logger';
import type { Mail, Mailer } from '../../core/mailer';
import { getCaller } from '../auth/authentication';
import { requireLeader } from '../auth/caller';
import { type Offer, readOffers } from './offers';
import { buildLicenceMail, buildOrderMail } from './order-mails';
import {
  findOrCreateOrder,
  hasPaidForLicence,
  type OrderTerms,
} from './orders';

const PER_EMAIL_LIMIT = { maxCount: 5, windowMinutes: 10 };

/** Anyone can name a recipient, so one IP address gets few mails. */
const PER_IP_LIMIT = { maxCount: 30, windowMinutes: 10 };

interface OrderDependencies {
  readonly database: Database;
  readonly mailer: Mailer;
  readonly config: ServerConfig;
  readonly logger: Logger;
}

/** These routes need no sign-in, because sign-in in the app needs a licence. */
export function registerLicenceRoutes(
  server: HttpServer,
  dependencies: OrderDependencies
): void {
  const { database, config } = dependencies;
  const offers = readOffers(config);
  const limitMailRequests = createMailRequestLimiter(server);

  server.get(
    '/prices',
    { schema: { response: { 200: pricesSchema } } },
    () => ({
      licence: offers.licence?.price ?? null,
      subscriptionMonth: offers.subscriptionMonth?.price ?? null,
    })
  );

  server.post(
    '/licence-orders',
    { schema: { body: licenceRequestSchema, response: { 200: orderSchema } } },
    async (request) => {
      const offer = requireOffer(offers.licence);
      await limitMailRequests(request);
      return placeOrder(
        {
          ...offer,
          ...request.body,
          product: 'licence',
          groupId: null,
          monthCount: null,
        },
        dependencies
      );
    }
  );

  server.post(
    '/licence-resends',
    { schema: { body: licenceRequestSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      const { email } = request.body;
      if (config.LICENCE_PRIVATE_KEY === undefined) {
        throw new RequestError(
          'not-for-sale',
          'this server issues no licences'
        );
      }
      await limitMailRequests(request);
      if (await hasPaidForLicence(database, email)) {
        sendMailInBackground(
          buildLicenceMail(email, config.LICENCE_PRIVATE_KEY),
          dependencies
        );
      }
      return reply.code(204).send();
    }
  );
}

export function registerSubscriptionOrderRoute(
  server: HttpServer,
  dependencies: OrderDependencies
): void {
  const offers = readOffers(dependencies.config);
  const limitOrders = createRateLimiter(server, {
    ...PER_EMAIL_LIMIT,
    getKey: (request) => getCaller(request).email,
  });

  server.post(
    '/group/subscription-orders',
    {
      schema: {
        body: subscriptionOrderRequestSchema,
        response: { 200: orderSchema },
      },
    },
    async (request) => {
      const caller = getCaller(request);
      const group = requireLeader(caller);
      const offer = requireOffer(offers.subscriptionMonth);
      const { monthCount } = request.body;
      await limitOrders(request);
      return placeOrder(
        {
          ...offer,
          price: `${monthCount} × ${offer.price}`,
          product: 'subscription',
          email: caller.email,
          groupId: group.id,
          monthCount,
        },
        dependencies
      );
    }
  );
}

function createMailRequestLimiter(
  server: HttpServer
): (request: FastifyRequest) => Promise<void> {
  const limitByIp = createRateLimiter(server, {
    ...PER_IP_LIMIT,
    getKey: ({ ip }) => ip,
  });
  const limitByEmail = createRateLimiter(server, {
    ...PER_EMAIL_LIMIT,
    getKey: ({ body }) => licenceRequestSchema.parse(body).email,
  });
  return async (request) => {
    await limitByIp(request);
    await limitByEmail(request);
  };
}

function requireOffer(offer: Offer | null): Offer {
  if (offer === null) {
    throw new RequestError(
      'not-for-sale',
      'this server does not sell the product'
    );
  }
  return offer;
}

async function placeOrder(
  { paymentInstructions, ...terms }: OrderTerms & Offer,
  dependencies: OrderDependencies
): Promise<Order> {
  const reference = await findOrCreateOrder(dependencies.database, terms);
  const order = { reference, price: terms.price, paymentInstructions };
  sendMailInBackground(buildOrderMail({ ...terms, ...order }), dependencies);
  return order;
}

/**
 * An order's response holds all that its mail does, and a resend's response
 * must not reveal whether the address has a licence.
 */
function sendMailInBackground(
  mail: Mail,
  { mailer, logger }: OrderDependencies
): void {
  mailer.sendMail(mail).catch((error: unknown) => {
    logger.error({ error: describeError(error) }, 'SMTP failed');
  });
}
