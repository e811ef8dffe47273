import { fileURLToPath } from 'node:url';

import { createServer, type ViteDevServer } from 'vite';

const API_PATH_PATTERN = '^/(auth|console|group|me|prices|ws)\\b';

/** Starts Vite for the console, with a proxy to the server at `serverUrl`. */
export async function startConsole({
  port,
  serverUrl,
}: {
  port: number;
  serverUrl: string;
}): Promise<ViteDevServer> {
  const vite = await createServer({
    root: fileURLToPath(new URL('../../apps/console', import.meta.url)),
    logLevel: 'warn',
    server: {
      host: '127.0.0.1',
      port,
      proxy: {
        // The server takes the cookie only from the origin of its PUBLIC_URL.
        [API_PATH_PATTERN]: {
          target: serverUrl,
          ws: true,
          headers: { origin: serverUrl },
        },
      },
    },
  });
  return vite.listen();
}
