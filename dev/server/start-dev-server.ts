import { parseConfig, serverConfigSchema } from '@northing/server/config';
import { openDatabase } from '@northing/server/core/database/open-database';
import { createServer } from '@northing/server/create-server';
import { ArchiveDirectory } from '@northing/server/features/maps/archive-directory';

import { DEMO_SALES_CONFIG } from '../demo/demo-sales';
import { ensureDevDatabase } from './dev-database';
import { startMailInbox } from './mail-inbox';
import { registerPaymentRoute } from './payment-route';
import { attachPreviewBridge } from './preview-bridge';
import { seedDemoGroup } from './seed-demo-group';
import { startSimulatedTeammate } from './simulated-teammate';
import { startSimulatedVehicle } from './simulated-vehicle';

/**
 * Starts the production server at `baseUrl`, with a local inbox and the demo
 * group. Resolves with a function that stops all of it.
 */
export async function startDevServer(
  baseUrl: string
): Promise<() => Promise<void>> {
  const databaseUrl = await ensureDevDatabase();
  const inbox = await startMailInbox(({ to, subject, text }) =>
    console.log(`\nMail to ${to}: ${subject}\n${text}`)
  );
  const httpPort = Number(new URL(baseUrl).port);
  const config = parseConfig(serverConfigSchema, {
    LOG_LEVEL: 'error',
    GT06_PORT: String(httpPort + 1),
    H02_PORT: String(httpPort + 2),
    GPS103_PORT: String(httpPort + 3),
    TELTONIKA_PORT: String(httpPort + 4),
    ...process.env,
    ...DEMO_SALES_CONFIG,
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Northing <server@northing.test>',
    PUBLIC_URL: baseUrl,
  });

  const server = await createServer(config);
  attachPreviewBridge(server, inbox);
  const database = await openDatabase(databaseUrl, server.log);
  const tokens = await seedDemoGroup({
    database,
    archives: new ArchiveDirectory(config.MAP_DIRECTORY),
  });
  registerPaymentRoute(server, { database, config, inbox });
  await server.listen({ host: config.HOST, port: config.PORT });

  const stopFunctions = tokens.map((token, index) =>
    startSimulatedTeammate({ baseUrl, token }, index)
  );
  if (config.GT06_PORT) {
    const host = config.TRACKER_HOST ?? config.HOST;
    stopFunctions.push(startSimulatedVehicle({ host, port: config.GT06_PORT }));
  }
  return async () => {
    for (const stopSimulator of stopFunctions) stopSimulator();
    await server.close();
    await database.$client.end();
    await inbox.close();
  };
}
