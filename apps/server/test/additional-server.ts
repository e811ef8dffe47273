import { onTestFinished } from 'vitest';

import { parseConfig, serverConfigSchema } from '../src/config';
import { createServer } from '../src/create-server';
import { startServerProcess } from './server-process';

/** Starts a server for the current test that shares only the database. */
export async function startAdditionalServer(
  { environment, inbox },
  overrides = {}
) {
  const server = await createServer(
    parseConfig(serverConfigSchema, { ...environment, ...overrides })
  );
  onTestFinished(() => server.close());
  return {
    baseUrl: await server.listen({ host: '127.0.0.1', port: 0 }),
    inbox,
  };
}

/** Starts such a server as a process that the current test can kill. */
export async function startAdditionalProcess(
  { environment, inbox },
  overrides = {}
) {
  const serverProcess = await startServerProcess({
    ...environment,
    ...overrides,
  });
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  return { ...serverProcess, inbox };
}
