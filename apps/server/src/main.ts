import { parseConfig, serverConfigSchema } from './config';
import { describeError } from './core/errors/describe-error';
import { createServer } from './create-server';

try {
  const config = parseConfig(serverConfigSchema, process.env);
  const server = await createServer(config);
  await server.listen({ host: config.HOST, port: config.PORT });

  process.once('SIGINT', () => void server.close());
  process.once('SIGTERM', () => void server.close());
} catch (error) {
  console.error(`Northing server did not start: ${describeError(error)}`);
  process.exit(1);
}
