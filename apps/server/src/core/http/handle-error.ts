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
  { routeOptions, headers }: FastifyRequest
): RequestError {
  if (error instanceof RequestError) return error;

  // Fastify's message lists every issue: 5,000 for one upload of positions.
  const [issue] = error.validation ?? [];
  if (issue) {
    return new RequestError(
      'invalid-request',
      `${error.validationContext}${issue.instancePath} ${issue.message}`
    );
  }

  const { statusCode = 500, message } = error;
  if (statusCode === 413) {
    return new RequestError(
      'request-too-large',
      `body must be at most ${routeOptions.bodyLimit} bytes`
    );
  }
  if (statusCode === 415) {
    return new RequestError(
      'invalid-request',
      `this route does not accept the Content-Type "${headers['content-type'] ?? ''}"`
    );
  }
  if (statusCode < 500) return new RequestError('invalid-request', message);
  return new RequestError('internal-error', 'internal server error');
}
