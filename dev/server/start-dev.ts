import { once } from 'node:events';

import { describeError } from '@northing/server/core/errors/describe-error';

import { TEST_LOGINS } from '../demo/demo-group';
import { startConsole } from './start-console';
import { startDevServer } from './start-dev-server';
import { startMetro } from './start-metro';

const { PORT = '3000', METRO_PORT = '8081' } = process.env;
const consolePort = Number(process.env.CONSOLE_PORT ?? Number(METRO_PORT) + 1);
const serverUrl = `http://127.0.0.1:${PORT}`;

const stopServer = await startDevServer(serverUrl).catch((error: unknown) => {
  console.error(
    `The server did not start. The app works without it.\n${describeError(error)}`
  );
  return null;
});
const vite = await startConsole({ port: consolePort, serverUrl });
const metro = startMetro({ port: METRO_PORT, serverUrl });

console.log(`
Northing
  App preview  http://localhost:${METRO_PORT}
  Console      ${vite.resolvedUrls?.local[0]}
  Server       ${stopServer ? serverUrl : 'not running'}
  Test logins  ${TEST_LOGINS.leader.email} (leader), ${TEST_LOGINS.member.email} (member)
               Click one in the control panel, or use the code that is printed here.
`);

process.on('SIGINT', () => metro.kill());
process.on('SIGTERM', () => metro.kill());
await once(metro, 'exit');
await vite.close();
await stopServer?.();
process.exit(metro.exitCode ?? 0);
