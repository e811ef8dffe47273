import { ERROR_STATUS_BY_CODE } from '@northing/protocol';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { describeError } from '../errors/describe-error';
import { RequestError } from '../errors/request-error';

/** Sends `error` as `{ code, message }`, and logs it if it is unexpected. */
export function handleError(error: FastifyError, reply: FastifyReply): void {
  const { code, message } = convertToRequestError(error, reply.request);
  if (code === 'internal-error') {
    reply.log.error({ error: describeError(error) }, 'request failed');
  }
  void reply.code(ERROR_STATUS_BY_CODE[code]).send({ code, message });
}

function convertToRequestError(
  error: FastifyError,
  { routeOptions }: FastifyRequest
): RequestError {
  if (error instanceof RequestError) return error;

  const { statusCode = 500, message } = error;
  if (statusCode === 413) {
    return new RequestError(
      'request-too-large',
      `body must be at most ${routeOptions.bodyLimit} bytes`
    );
  }
  if (statusCode < 500) return new RequestError('invalid-request', message);
  return new RequestError('internal-error', 'internal server error');
}
