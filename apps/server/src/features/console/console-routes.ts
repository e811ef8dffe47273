import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import {
  consoleConfigSchema,
  GOOGLE_MAP_TILES_ORIGIN,
} from '@northing/protocol';

import type { ServerConfig } from '../../config';
import type { HttpServer } from '../../core/http/http-server';
import { CONSOLE_DIRECTORY } from '../../paths';
import { getCaller } from '../auth/authentication';
import { requireSubscription } from '../auth/caller';

/** Serves the built console. It needs no sign-in, because it holds no data. */
export async function registerConsoleFiles(
  server: HttpServer,
  config: ServerConfig
): Promise<void> {
  const contentSecurityPolicy = buildContentSecurityPolicy(config);

  await server.register(async (scope) => {
    await scope.register(helmet);
    scope.addHook('onSend', async (request, reply) => {
      // The name of an asset contains a hash of its content.
      const isImmutable =
        request.url.startsWith('/assets/') && reply.statusCode < 400;
      reply.headers({
        'Cache-Control': isImmutable
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
        'Content-Security-Policy': contentSecurityPolicy,
        // Google checks a key's website restriction against the referrer.
        'Referrer-Policy': 'strict-origin',
      });
    });
    await scope.register(staticFiles, { root: CONSOLE_DIRECTORY });
    scope.get('/manage/*', { schema: { hide: true } }, (_request, reply) =>
      reply.sendFile('index.html')
    );
  });
}

export function registerConsoleConfigRoute(
  server: HttpServer,
  config: ServerConfig
): void {
  server.get(
    '/console/config',
    { schema: { response: { 200: consoleConfigSchema } } },
    (request) => {
      requireSubscription(getCaller(request));
      return { googleMapTilesApiKey: config.GOOGLE_MAP_TILES_API_KEY ?? null };
    }
  );
}

function buildContentSecurityPolicy(config: ServerConfig): string {
  return [
    "default-src 'none'",
    "script-src 'self'",
    "worker-src 'self'",
    "style-src 'self'",
    "font-src 'self'",
    "img-src 'self' data: blob:",
    config.GOOGLE_MAP_TILES_API_KEY === undefined
      ? "connect-src 'self'"
      : `connect-src 'self' ${GOOGLE_MAP_TILES_ORIGIN}`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}
