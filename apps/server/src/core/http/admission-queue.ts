import { setImmediate as waitForNextIteration } from 'node:timers/promises';

import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';

import { RequestError } from '../errors/request-error';
import type { HttpServer } from './http-server';

/** The size of the database pool. */
const MAX_CONCURRENT_QUERY_COUNT = 10;

/**
 * Returns a function that runs the first query of `request` when there is
 * capacity, and skips it if the client has timed out by then. When thousands of
 * clients reconnect, admitted ones so finish instead of timing out in the pool.
 */
export function createAdmissionQueue({
  server,
}: HttpServer): <T>(
  request: FastifyRequest,
  runQuery: () => Promise<T>
) => Promise<T> {
  const runLimited = pLimit(MAX_CONCURRENT_QUERY_COUNT);
  const runSerially = pLimit(1);
  let hasNewConnection = false;
  server.on('connection', () => {
    hasNewConnection = true;
  });

  // Node accepts one connection per event loop iteration, so many requests per
  // iteration would leave a burst of connections to time out in the kernel.
  async function yieldToNewConnections(): Promise<void> {
    if (!hasNewConnection) return;
    hasNewConnection = false;
    await waitForNextIteration();
  }

  return (request, runQuery) =>
    runLimited(async () => {
      if (!request.socket.readable) {
        throw new RequestError('invalid-request', 'the client disconnected');
      }
      await runSerially(yieldToNewConnections);
      return runQuery();
    });
}
