import { spawn } from 'node:child_process';
import { once } from 'node:events';

import getPort from 'get-port';

import { createTemporaryDatabase } from '../../../dev/server/dev-database';

/** Runs the entry of `npm run dev` on free ports and a temporary database. */
export async function startDevStack() {
  const database = await createTemporaryDatabase();
  const ports = {
    PORT: await getPort(),
    METRO_PORT: await getPort(),
    CONSOLE_PORT: await getPort(),
    GT06_PORT: await getPort(),
    H02_PORT: await getPort(),
    GPS103_PORT: await getPort(),
    TELTONIKA_PORT: await getPort(),
  };

  const childProcess = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/server/start-dev.ts'],
    {
      env: {
        ...process.env,
        ...ports,
        DATABASE_URL: database.url,
        MAP_DIRECTORY: 'test-results/maps',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    }
  );
  const exit = once(childProcess, 'exit');

  return {
    serverUrl: `http://127.0.0.1:${ports.PORT}`,
    previewUrl: `http://localhost:${ports.METRO_PORT}`,
    stop: async () => {
      childProcess.kill();
      await exit;
      await database.drop();
    },
  };
}
