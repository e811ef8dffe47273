import { setImmediate as waitForNextIteration } from 'node:timers/promises';

import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';

import { RequestError } from '../errors/request-error';

/** The size of the database pool. */
const MAX_CONCURRENT_QUERY_COUNT = 10;

/**
 * Returns a function that runs the first query of `request` when there is
 * capacity, and skips it if the client has timed out by then. When thousands of
 * clients reconnect, admitted ones so finish instead of timing out in the pool.
 */
export function createAdmissionQueue(): <T>(
  request: FastifyRequest,
  runQuery: () => Promise<T>
) => Promise<T> {
  const runLimited = pLimit(MAX_CONCURRENT_QUERY_COUNT);
  const runSerially = pLimit(1);

  return (request, runQuery) =>
    runLimited(async () => {
      if (!request.socket.readable) {
        throw new RequestError('invalid-request', 'the client disconnected');
      }
      // Node accepts one connection per event loop iteration, so more than one
      // request per iteration would leave new connections waiting in the kernel.
      await runSerially(() => waitForNextIteration());
      return runQuery();
    });
}
