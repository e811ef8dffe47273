import { parseConfig, serverConfigSchema } from './config';
import { describeError } from './core/errors/describe-error';
import { closeOnSignal } from './core/http/close-on-signal';
import { createServer } from './create-server';

/**
 * After a restart, every client reconnects in the same second. In a longer
 * backlog, connections would time out before a busy process accepts them.
 */
const LISTEN_BACKLOG = 1024;

try {
  const config = parseConfig(serverConfigSchema, process.env);
  const server = await createServer(config);
  closeOnSignal(server);
  await server.listen({
    host: config.HOST,
    port: config.PORT,
    backlog: LISTEN_BACKLOG,
  });
} catch (error) {
  console.error(`Northing server did not start: ${describeError(error)}`);
  process.exit(1);
}
