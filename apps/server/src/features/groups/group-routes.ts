import {
  groupCreationSchema,
  groupSchema,
  groupSummarySchema,
  inviteSchema,
  joinRequestSchema,
} from '@northing/protocol';

import type { Database } from '../../core/database/open-database';
import type { HttpServer } from '../../core/http/http-server';
import { NO_CONTENT_RESPONSE } from '../../core/http/no-content-response';
import { createFailedAttemptLimiter } from '../../core/http/rate-limiter';
import { getCaller } from '../auth/authentication';
import { requireGroup, requireLeader } from '../auth/caller';
import { listTrackers } from '../trackers/tracker-management';
import { createInvite, revokeInvites } from './invites';
import { createGroup, joinGroup, listMembers } from './membership';

export function registerGroupRoutes(
  server: HttpServer,
  database: Database
): void {
  const limitFailedAttempts = createFailedAttemptLimiter(server);

  server.post(
    '/group',
    {
      schema: {
        body: groupCreationSchema,
        response: { 200: groupSummarySchema },
      },
    },
    (request) =>
      createGroup(database, { caller: getCaller(request), ...request.body })
  );

  server.get(
    '/group',
    { schema: { response: { 200: groupSchema } } },
    async (request) => {
      const caller = getCaller(request);
      const { id, name } = requireGroup(caller);
      return {
        id,
        name,
        members: await listMembers(database, id),
        trackers: await listTrackers(database, caller),
      };
    }
  );

  server.post(
    '/group/invites',
    { schema: { response: { 200: inviteSchema } } },
    (request) => createInvite(database, requireLeader(getCaller(request)).id)
  );

  server.delete(
    '/group/invites',
    { schema: { response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await revokeInvites(database, requireLeader(getCaller(request)).id);
      return reply.code(204).send();
    }
  );

  server.post(
    '/group/join',
    {
      schema: {
        body: joinRequestSchema,
        response: { 200: groupSummarySchema },
      },
    },
    (request) =>
      limitFailedAttempts(request, () =>
        joinGroup(database, { caller: getCaller(request), ...request.body })
      )
  );
}
