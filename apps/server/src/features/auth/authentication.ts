import type { FastifyRequest } from 'fastify';

import type { ServerConfig } from '../../config';
import type { Database } from '../../core/database/open-database';
import { RequestError } from '../../core/errors/request-error';
import { createAdmissionQueue } from '../../core/http/admission-queue';
import type { HttpServer } from '../../core/http/http-server';
import { createRateLimiter } from '../../core/http/rate-limiter';
import type { Caller } from './caller';
import { hashSecret } from './hash-secret';
import { SessionCookie } from './session-cookie';
import { findCaller } from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Counts a route against a separate, higher limit per user. */
    isHighVolume?: boolean;
  }
}

const MAX_REQUESTS_PER_USER_MINUTE = 300;
const MAX_HIGH_VOLUME_REQUESTS_PER_USER_MINUTE = 3000;

/** Returns the caller of a route under {@link requireAuthentication}. */
export function getCaller(request: FastifyRequest): Caller {
  return request.getDecorator<Caller>('caller');
}

/** Requires a valid session for every route of `scope`, and limits its rate. */
export function requireAuthentication(
  scope: HttpServer,
  { database, config }: { database: Database; config: ServerConfig }
): void {
  const sessionCookie = new SessionCookie(config.PUBLIC_URL);
  const createUserLimiter = (maxCount: number) =>
    createRateLimiter(scope, {
      maxCount,
      windowMinutes: 1,
      getKey: (request) => getCaller(request).userId,
    });
  const limitRequests = createUserLimiter(MAX_REQUESTS_PER_USER_MINUTE);
  const limitHighVolumeRequests = createUserLimiter(
    MAX_HIGH_VOLUME_REQUESTS_PER_USER_MINUTE
  );

  const runAdmitted = createAdmissionQueue(scope);

  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ bearerToken: [] }] };
  });
  scope.decorateRequest('caller');
  scope.addHook('onRequest', async (request) => {
    const { authorization = '' } = request.headers;
    const token =
      /^Bearer +(\S+)$/i.exec(authorization)?.[1] ??
      sessionCookie.readToken(request);
    const caller =
      token &&
      (await runAdmitted(request, () =>
        findCaller(database, hashSecret(token))
      ));
    if (!caller) {
      throw new RequestError('unauthorized', 'token is missing or expired');
    }
    request.setDecorator('caller', caller);
    const { isHighVolume } = request.routeOptions.config;
    await (isHighVolume ? limitHighVolumeRequests : limitRequests)(request);
  });
}
