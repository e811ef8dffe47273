import {
  positionHistoryPageSchema,
  positionHistoryQuerySchema,
  type PositionReport,
  positionUploadSchema,
  relayedPositionSchema,
} from '@northing/protocol';

import type { Database } from '../../core/database/open-database';
import { RequestError } from '../../core/errors/request-error';
import type { HttpServer } from '../../core/http/http-server';
import { NO_CONTENT_RESPONSE } from '../../core/http/no-content-response';
import { getCaller } from '../auth/authentication';
import { requireSubscription } from '../auth/caller';
import { requireMember } from '../groups/membership';
import { buildMemberReport } from './build-member-report';
import { isPlausibleFixTime } from './position-filter';
import { readPositionHistory } from './position-history';
import type { PositionWriter } from './position-writer';

export function registerPositionRoutes(
  server: HttpServer,
  {
    database,
    positionWriter,
  }: { database: Database; positionWriter: PositionWriter }
): void {
  function commitReports(
    groupId: string,
    reports: readonly PositionReport[]
  ): Promise<void> {
    return positionWriter.commit(
      reports.map((report) => ({ groupId, report }))
    );
  }

  server.post(
    '/group/positions',
    { schema: { body: positionUploadSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      const caller = getCaller(request);
      const groupId = requireSubscription(caller).id;
      const reports = request.body.positions
        .filter(({ at }) => isPlausibleFixTime(Date.parse(at), Date.now()))
        .map((position) => buildMemberReport(caller, position));

      await commitReports(groupId, reports);
      return reply.code(204).send();
    }
  );

  server.post(
    '/group/relayed-positions',
    { schema: { body: relayedPositionSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      const caller = getCaller(request);
      const groupId = requireSubscription(caller).id;
      const { entityId: userId, ...fix } = request.body;
      const member = await requireMember(database, { groupId, userId });
      if (!isPlausibleFixTime(Date.parse(fix.at), Date.now())) {
        throw new RequestError(
          'invalid-fix-time',
          'at must be after 2000 and at most 5 minutes ahead'
        );
      }

      const position = { ...fix, speed: null, heading: null };
      await commitReports(groupId, [
        { ...buildMemberReport(member, position), relayedBy: caller.name },
      ]);
      return reply.code(204).send();
    }
  );

  server.get(
    '/group/positions',
    {
      // A replay of a large group loads hundreds of pages a minute.
      config: { isHighVolume: true },
      schema: {
        querystring: positionHistoryQuerySchema,
        response: { 200: positionHistoryPageSchema },
      },
    },
    (request) => {
      const caller = getCaller(request);
      const groupId = requireSubscription(caller).id;
      return readPositionHistory(database, {
        reader: { groupId, userId: caller.userId },
        query: request.query,
      });
    }
  );
}
