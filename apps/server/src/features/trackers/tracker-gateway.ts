import {
  TCP_TRACKER_PROTOCOLS,
  type TrackerEndpoints,
} from '@northing/protocol';

import type { ServerConfig } from '../../config';
import type { Database } from '../../core/database/open-database';
import { describeError } from '../../core/errors/describe-error';
import type { EventBus } from '../../core/event-bus';
import type { HttpServer } from '../../core/http/http-server';
import type { PositionWriter } from '../positions/position-writer';
import { ContactWriter } from './contact-writer';
import { createMessageHandler } from './message-handler';
import { OSMAND_PATH, registerOsmandRoute } from './osmand-route';
import { TrackerListener } from './tracker-listener';
import { TrackerRegistry } from './tracker-registry';

const TRACKER_PORT_VARIABLES = {
  gt06: 'GT06_PORT',
  h02: 'H02_PORT',
  gps103: 'GPS103_PORT',
  teltonika: 'TELTONIKA_PORT',
} as const;

const LISTENER_LIMITS = {
  maxConnectionCount: 20_000,
  maxUnidentifiedCount: 2000,
};

interface GatewayDependencies {
  readonly config: ServerConfig;
  readonly database: Database;
  readonly eventBus: EventBus;
  readonly positionWriter: PositionWriter;
}

interface TrackerGateway {
  readonly getEndpoints: () => TrackerEndpoints;
}

/** Adds the OsmAnd route, and TCP listeners that start and stop with `server`. */
export async function registerTrackerGateway(
  server: HttpServer,
  dependencies: GatewayDependencies
): Promise<TrackerGateway> {
  const { config, database, eventBus } = dependencies;
  const logger = server.log;
  const contactWriter = new ContactWriter(database, logger);
  const registry = new TrackerRegistry(database, eventBus);
  const handleMessages = createMessageHandler({
    ...dependencies,
    registry,
    contactWriter,
  });
  const listeners: TrackerListener[] = [];

  await server.register(async (scope: HttpServer) =>
    registerOsmandRoute(scope, handleMessages)
  );
  server.addHook('onReady', async () => {
    const host = config.TRACKER_HOST ?? config.HOST;
    for (const protocol of TCP_TRACKER_PROTOCOLS) {
      const variable = TRACKER_PORT_VARIABLES[protocol];
      const port = config[variable];
      if (port === undefined) continue;

      const listener = new TrackerListener(protocol, {
        ...LISTENER_LIMITS,
        handleMessages,
        logger,
      });
      await listener.listen({ host, port }).catch((error: unknown) => {
        throw new Error(
          `cannot listen on ${variable}: ${describeError(error)}`
        );
      });
      listeners.push(listener);
    }
  });
  server.addHook('preClose', async () => {
    await Promise.all(listeners.map((listener) => listener.close()));
    await contactWriter.close();
  });

  return {
    getEndpoints: () => ({
      host: new URL(config.PUBLIC_URL).hostname,
      listeners: listeners.map(({ protocol, port }) => ({ protocol, port })),
      osmandUrl: config.PUBLIC_URL.replace(/\/$/, '') + OSMAND_PATH,
    }),
  };
}
