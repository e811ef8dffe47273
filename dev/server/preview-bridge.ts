import type { IncomingMessage } from 'node:http';

import type { HttpServer } from '@northing/server/core/http/http-server';
import { z } from 'zod';

import type { MailInbox } from './mail-inbox';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Lets the browser preview, which has its own origin, act as a phone. */
export function attachPreviewBridge(
  server: HttpServer,
  inbox: MailInbox
): void {
  server.server.prependListener(
    'request',
    ({ headers: { origin = '' } }, response) => {
      if (!LOOPBACK_ORIGIN_PATTERN.test(origin)) return;
      response.setHeader('Access-Control-Allow-Origin', origin);
      response.setHeader('Access-Control-Allow-Methods', '*');
      response.setHeader('Access-Control-Allow-Headers', 'Authorization, *');
    }
  );
  server.options('*', (_request, reply) => reply.code(204).send());

  server.server.prependListener('upgrade', ({ headers }: IncomingMessage) => {
    const token = /^bearer\.(.+)/.exec(
      headers['sec-websocket-protocol'] ?? ''
    )?.[1];
    if (token !== undefined) headers.authorization = `Bearer ${token}`;
  });

  server.get(
    '/dev/sign-in-code/:email',
    { schema: { params: z.object({ email: z.string() }) } },
    (request) => ({ code: inbox.getSignInCode(request.params.email) })
  );
}
