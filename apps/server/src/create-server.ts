import { sql } from 'drizzle-orm';

import type { ServerConfig } from './config';
import { openDatabase } from './core/database/open-database';
import { EventBus } from './core/event-bus';
import { createHttpServer, type HttpServer } from './core/http/http-server';
import { createMailer } from './core/mailer';
import { registerAccountRoutes } from './features/auth/account-routes';
import { requireAuthentication } from './features/auth/authentication';
import { registerSignInRoutes } from './features/auth/sign-in-routes';
import {
  registerConsoleConfigRoute,
  registerConsoleFiles,
} from './features/console/console-routes';
import { registerGroupRoutes } from './features/groups/group-routes';
import { registerMemberRoutes } from './features/groups/member-routes';
import { registerArchiveCleanup } from './features/maps/archive-cleanup';
import { ArchiveDirectory } from './features/maps/archive-directory';
import { registerMapRoutes } from './features/maps/map-routes';
import {
  registerLicenceRoutes,
  registerSubscriptionOrderRoute,
} from './features/orders/order-routes';
import { registerPositionRoutes } from './features/positions/position-routes';
import { PositionWriter } from './features/positions/position-writer';
import { RealtimeHub } from './features/realtime/realtime-hub';
import { registerSocketRoute } from './features/realtime/socket-route';
import { RetentionJob } from './features/retention/retention-job';
import { registerTrackerGateway } from './features/trackers/tracker-gateway';
import { registerTrackerRoutes } from './features/trackers/tracker-routes';

/**
 * The composition root. Migrates the database and returns a server that is not
 * listening yet. Closing the server flushes and releases everything.
 */
export async function createServer(config: ServerConfig): Promise<HttpServer> {
  const server = await createHttpServer(config);
  const logger = server.log;
  const database = await openDatabase(config.DATABASE_URL, logger);
  const archives = new ArchiveDirectory(config.MAP_DIRECTORY);
  const mailer = createMailer(config);
  const eventBus = new EventBus(config.DATABASE_URL, logger);
  const positionWriter = new PositionWriter(database, logger);
  const hub = new RealtimeHub({ database, eventBus, positionWriter, logger });
  registerArchiveCleanup(eventBus, { database, archives, logger });
  const retentionJob = new RetentionJob({
    database,
    logger,
    positionRetentionDays: config.POSITION_RETENTION_DAYS,
  });
  await eventBus.connect();

  server.get('/health', async () => {
    await database.execute(sql`select 1`);
    return { status: 'ok' };
  });
  await registerConsoleFiles(server, config);
  registerSignInRoutes(server, { database, mailer, config });
  registerLicenceRoutes(server, { database, mailer, config, logger });
  const { getEndpoints } = await registerTrackerGateway(server, {
    config,
    database,
    eventBus,
    positionWriter,
  });

  await server.register(async (authenticatedScope: HttpServer) => {
    requireAuthentication(authenticatedScope, { database, config });
    registerAccountRoutes(authenticatedScope, database);
    registerGroupRoutes(authenticatedScope, database);
    registerMemberRoutes(authenticatedScope, database);
    registerSubscriptionOrderRoute(authenticatedScope, {
      database,
      mailer,
      config,
      logger,
    });
    registerPositionRoutes(authenticatedScope, { database, positionWriter });
    registerConsoleConfigRoute(authenticatedScope, config);
    await registerMapRoutes(authenticatedScope, { database, archives });
    registerTrackerRoutes(authenticatedScope, { database, getEndpoints });
    registerSocketRoute(authenticatedScope, { database, hub });
  });

  server.addHook('onClose', async () => {
    hub.close();
    await positionWriter.close();
    await retentionJob.close();
    await eventBus.close();
    await database.$client.end();
  });
  return server;
}
