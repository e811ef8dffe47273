import {
  codeRequestSchema,
  type VerifyRequest,
  verifyRequestSchema,
  verifyResponseSchema,
} from '@northing/protocol';
import type { FastifyRequest } from 'fastify';

import type { ServerConfig } from '../../config';
import type { Database } from '../../core/database/open-database';
import { describeError } from '../../core/errors/describe-error';
import { RequestError } from '../../core/errors/request-error';
import type { HttpServer } from '../../core/http/http-server';
import { NO_CONTENT_RESPONSE } from '../../core/http/no-content-response';
import {
  createFailedAttemptLimiter,
  createRateLimiter,
} from '../../core/http/rate-limiter';
import type { Mailer } from '../../core/mailer';
import { SessionCookie } from './session-cookie';
import { createSession } from './sessions';
import {
  CODE_LIFETIME_MINUTES,
  issueSignInCode,
  redeemSignInCode,
} from './sign-in-codes';
import { findOrCreateUser } from './users';

const MAX_CODES_PER_EMAIL = 5;

/** Anyone can name a recipient. This admits 500 people with five codes each. */
const MAX_CODES_PER_IP = 500 * MAX_CODES_PER_EMAIL;

interface SignInDependencies {
  readonly database: Database;
  readonly mailer: Mailer;
  readonly config: ServerConfig;
}

export function registerSignInRoutes(
  server: HttpServer,
  { database, mailer, config }: SignInDependencies
): void {
  const sessionCookie = new SessionCookie(config.PUBLIC_URL);
  const limitFailedAttempts = createFailedAttemptLimiter(server);
  const limitCodesByIp = createRateLimiter(server, {
    maxCount: MAX_CODES_PER_IP,
    windowMinutes: CODE_LIFETIME_MINUTES,
    getKey: ({ ip }) => ip,
  });
  const limitCodesByEmail = createRateLimiter(server, {
    maxCount: MAX_CODES_PER_EMAIL,
    windowMinutes: CODE_LIFETIME_MINUTES,
    getKey: (request) => codeRequestSchema.parse(request.body).email,
  });

  /** Redeems the request's code, and returns the token of a new session. */
  async function startSession(
    request: FastifyRequest<{ Body: VerifyRequest }>
  ): Promise<string> {
    await limitFailedAttempts(request, async () => {
      if (!(await redeemSignInCode(database, request.body))) {
        throw new RequestError('invalid-code', 'code is wrong or expired');
      }
    });

    const userId = await findOrCreateUser(database, request.body.email);
    return createSession(database, userId);
  }

  server.post(
    '/auth/code',
    { schema: { body: codeRequestSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await limitCodesByEmail(request);
      await limitCodesByIp(request);
      const code = await issueSignInCode(database, request.body.email);
      try {
        await mailer.sendMail({
          to: request.body.email,
          subject: 'Your Northing sign-in code',
          text: formatCodeMail(code, new URL(config.PUBLIC_URL).host),
        });
      } catch (error) {
        request.log.error({ error: describeError(error) }, 'SMTP failed');
        throw new RequestError('mail-unavailable', 'SMTP delivery failed');
      }
      return reply.code(204).send();
    }
  );

  server.post(
    '/auth/verify',
    {
      schema: {
        body: verifyRequestSchema,
        response: { 200: verifyResponseSchema },
      },
    },
    async (request) => ({ token: await startSession(request) })
  );

  server.post(
    '/auth/cookie',
    { schema: { body: verifyRequestSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      sessionCookie.requireOwnOrigin(request);
      sessionCookie.writeToken(reply, await startSession(request));
      return reply.code(204).send();
    }
  );
}

function formatCodeMail(code: string, host: string): string {
  return [
    `Your Northing sign-in code is ${code}`,
    '',
    `Enter it within ${CODE_LIFETIME_MINUTES} minutes to sign in to ${host}.`,
    'If you did not ask for it, you can ignore this message.',
  ].join('\n');
}
