import {
  trackerCreationSchema,
  type TrackerEndpoints,
  trackerEndpointsSchema,
  trackerSchema,
} from '@northing/protocol';
import { z } from 'zod';

import type { Database } from '../../core/database/open-database';
import type { HttpServer } from '../../core/http/http-server';
import { NO_CONTENT_RESPONSE } from '../../core/http/no-content-response';
import { getCaller } from '../auth/authentication';
import { requireLeader, requireSubscription } from '../auth/caller';
import { addTracker, removeTracker } from './tracker-management';

interface RouteDependencies {
  readonly database: Database;
  readonly getEndpoints: () => TrackerEndpoints;
}

export function registerTrackerRoutes(
  server: HttpServer,
  { database, getEndpoints }: RouteDependencies
): void {
  server.post(
    '/group/trackers',
    {
      schema: { body: trackerCreationSchema, response: { 200: trackerSchema } },
    },
    (request) => {
      const caller = getCaller(request);
      requireLeader(caller);
      const groupId = requireSubscription(caller).id;
      return addTracker(database, { ...request.body, groupId });
    }
  );

  // Removal needs no subscription, so that a lapsed group can free its devices.
  server.delete(
    '/group/trackers/:id',
    {
      schema: {
        params: z.object({ id: z.guid() }),
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      const groupId = requireLeader(getCaller(request)).id;
      await removeTracker(database, { groupId, id: request.params.id });
      return reply.code(204).send();
    }
  );

  server.get(
    '/group/tracker-endpoints',
    { schema: { response: { 200: trackerEndpointsSchema } } },
    (request) => {
      requireLeader(getCaller(request));
      return getEndpoints();
    }
  );
}
