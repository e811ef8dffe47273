import {
  type Account,
  accountSchema,
  accountUpdateSchema,
} from '@northing/protocol';

import type { Database } from '../../core/database/open-database';
import type { HttpServer } from '../../core/http/http-server';
import { NO_CONTENT_RESPONSE } from '../../core/http/no-content-response';
import { getCaller } from './authentication';
import { type Caller, hasActiveSubscription } from './caller';
import { deleteAccount } from './delete-account';
import { revokeSession } from './sessions';
import { renameUser } from './users';

export function registerAccountRoutes(
  server: HttpServer,
  database: Database
): void {
  server.get(
    '/me',
    { schema: { response: { 200: accountSchema } } },
    (request) => convertToAccount(getCaller(request))
  );

  server.patch(
    '/me',
    { schema: { body: accountUpdateSchema, response: { 200: accountSchema } } },
    async (request) => {
      const caller = { ...getCaller(request), name: request.body.name };
      await renameUser(database, caller);
      return convertToAccount(caller);
    }
  );

  server.delete(
    '/me',
    { schema: { response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await deleteAccount(database, getCaller(request));
      return reply.code(204).send();
    }
  );

  server.post(
    '/auth/logout',
    { schema: { response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await revokeSession(database, getCaller(request));
      return reply.code(204).send();
    }
  );
}

function convertToAccount(caller: Caller): Account {
  const { userId, email, name, group, role } = caller;
  return {
    userId,
    email,
    name,
    group: group && { id: group.id, name: group.name },
    role,
    subscriptionActive: hasActiveSubscription(caller),
    subscriptionEndsAt: group?.subscriptionEndsAt?.toISOString() ?? null,
  };
}
