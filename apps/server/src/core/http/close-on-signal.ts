import type { HttpServer } from './http-server';

/** Docker kills the process 10 s after SIGTERM. */
const SHUTDOWN_TIMEOUT_MS = 9000;

/** Closes `server` on SIGINT and SIGTERM, and exits when it has flushed. */
export function closeOnSignal(server: HttpServer): void {
  async function closeServer(signal: string): Promise<void> {
    server.log.info({ signal }, 'shutdown started');
    setTimeout(() => {
      server.log.error(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);

    await server.close();
    server.log.info('shutdown completed');
    process.exit(0);
  }

  process.on('SIGINT', closeServer);
  process.on('SIGTERM', closeServer);
}
