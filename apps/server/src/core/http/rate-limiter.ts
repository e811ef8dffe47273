import type { FastifyRequest } from 'fastify';

import { RequestError } from '../errors/request-error';
import type { HttpServer } from './http-server';

/** Leaves room for the typing errors of 500 people behind one IP address. */
const MAX_FAILED_ATTEMPT_COUNT = 250;
const FAILED_ATTEMPT_WINDOW_MS = 5 * 60_000;

type LimitStatus = Awaited<
  ReturnType<ReturnType<HttpServer['createRateLimit']>>
>;

interface RateLimitOptions {
  readonly maxCount: number;
  readonly windowMinutes: number;
  readonly getKey: (request: FastifyRequest) => string;
}

/** Returns a function that counts a request, and throws beyond the limit. */
export function createRateLimiter(
  server: HttpServer,
  { maxCount, windowMinutes, getKey }: RateLimitOptions
): (request: FastifyRequest) => Promise<void> {
  const countRequest = server.createRateLimit({
    max: maxCount,
    timeWindow: windowMinutes * 60_000,
    keyGenerator: getKey,
  });
  return async (request) => enforceLimit(await countRequest(request));
}

/**
 * Returns a function that runs `attempt` unless the request's IP address has
 * too many refused attempts. Successful and running attempts do not count.
 */
export function createFailedAttemptLimiter(
  server: HttpServer
): <T>(request: FastifyRequest, attempt: () => Promise<T>) => Promise<T> {
  const countFailure = server.createRateLimit({
    max: MAX_FAILED_ATTEMPT_COUNT,
    timeWindow: FAILED_ATTEMPT_WINDOW_MS,
  });

  return async (request, attempt) => {
    enforceLimit(await countFailure(request, { increment: false }));
    try {
      return await attempt();
    } catch (error) {
      if (error instanceof RequestError) await countFailure(request);
      throw error;
    }
  };
}

function enforceLimit(status: LimitStatus): void {
  if (status.isAllowed || !status.isExceeded) return;
  throw new RequestError(
    'rate-limited',
    `limit of ${status.max} requests exceeded, retry in ${status.ttlInSeconds} s`
  );
}
