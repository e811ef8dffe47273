import { memberParamsSchema, memberUpdateSchema } from '@northing/protocol';

import type { Database } from '../../core/database/open-database';
import type { HttpServer } from '../../core/http/http-server';
import { NO_CONTENT_RESPONSE } from '../../core/http/no-content-response';
import { getCaller } from '../auth/authentication';
import { requireGroup } from '../auth/caller';
import {
  changeMemberRole,
  leaveGroup,
  removeMember,
  runAsLeader,
} from './member-changes';

export function registerMemberRoutes(
  server: HttpServer,
  database: Database
): void {
  server.patch(
    '/group/members/:userId',
    {
      schema: {
        params: memberParamsSchema,
        body: memberUpdateSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      const caller = getCaller(request);
      await runAsLeader({ database, caller }, (transaction) =>
        changeMemberRole(transaction, {
          groupId: requireGroup(caller).id,
          userId: request.params.userId,
          role: request.body.role,
        })
      );
      return reply.code(204).send();
    }
  );

  server.delete(
    '/group/members/:userId',
    { schema: { params: memberParamsSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      const caller = getCaller(request);
      const { userId } = request.params;
      const member = { groupId: requireGroup(caller).id, userId };

      if (userId === caller.userId) {
        await leaveGroup(database, member);
      } else {
        await runAsLeader({ database, caller }, (transaction) =>
          removeMember(transaction, member)
        );
      }
      return reply.code(204).send();
    }
  );
}
