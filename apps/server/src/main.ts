import { parseConfig, serverConfigSchema } from './config';
import { describeError } from './core/errors/describe-error';
import { closeOnSignal } from './core/http/close-on-signal';
import { createServer } from './create-server';

/** After a restart, every client reconnects in the same second. */
const LISTEN_BACKLOG = 4096;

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
