import { memberParamsSchema, memberUpdateSchema } from '@northing/protocol';

import type { Database } from '../../core/database/open-database';
import type { HttpServer } from '../../core/http/http-server';
import { getCaller } from '../auth/authentication';
import { requireGroup, requireLeader } from '../auth/caller';
import { changeMemberRole, leaveGroup, removeMember } from './member-changes';

export function registerMemberRoutes(
  server: HttpServer,
  database: Database
): void {
  server.patch(
    '/group/members/:userId',
    { schema: { params: memberParamsSchema, body: memberUpdateSchema } },
    async (request, reply) => {
      await changeMemberRole(database, {
        groupId: requireLeader(getCaller(request)).id,
        userId: request.params.userId,
        role: request.body.role,
      });
      return reply.code(204).send();
    }
  );

  server.delete(
    '/group/members/:userId',
    { schema: { params: memberParamsSchema } },
    async (request, reply) => {
      const caller = getCaller(request);
      const { userId } = request.params;
      const member = { groupId: requireGroup(caller).id, userId };

      if (userId === caller.userId) {
        await leaveGroup(database, member);
      } else {
        requireLeader(caller);
        await removeMember(database, member);
      }
      return reply.code(204).send();
    }
  );
}
