import cookie from '@fastify/cookie';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { MAX_MESSAGE_SIZE_BYTES } from '@northing/protocol';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import type { ServerConfig } from '../../config';
import { RequestError } from '../errors/request-error';
import { DEFAULT_HEADERS } from './default-headers';
import { handleError } from './handle-error';

export type HttpServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Closing waits this long for requests, as a map transfer can take an hour. */
const CLOSE_GRACE_PERIOD_MS = 5000;

const SOCKET_OPTIONS = {
  maxPayload: MAX_MESSAGE_SIZE_BYTES,
  // A phone without coverage never confirms a close, and would delay shutdown.
  closeTimeout: 3000,
};

/** Creates Fastify with the plugins and error format that all routes share. */
export async function createHttpServer(
  config: ServerConfig
): Promise<HttpServer> {
  const server = Fastify({
    trustProxy: config.TRUST_PROXY,
    bodyLimit: MAX_MESSAGE_SIZE_BYTES,
    // The router refuses a malformed URL before any hook runs.
    frameworkErrors: (error, _request, reply) =>
      handleError(error, reply.headers(DEFAULT_HEADERS)),
    logger: {
      level: config.LOG_LEVEL,
      // @fastify/websocket logs the URL of an upgrade to another route.
      redact: ['path'],
      serializers: {
        // The route pattern replaces the URL, which can contain coordinates.
        req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }),
      },
    },
  }).withTypeProvider<ZodTypeProvider>();

  acceptEmptyJsonBody(server);
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler<FastifyError>((error, _request, reply) =>
    handleError(error, reply)
  );
  server.setNotFoundHandler(() => {
    throw new RequestError('not-found', 'no route matches the request');
  });
  server.addHook('onRequest', async (_request, reply) => {
    reply.headers(DEFAULT_HEADERS);
  });
  server.addHook('preClose', async () => {
    const closeConnections = (): void => server.server.closeAllConnections();
    setTimeout(closeConnections, CLOSE_GRACE_PERIOD_MS).unref();
  });

  await server.register(cookie);
  await server.register(rateLimit, { global: false });
  await server.register(websocket, { options: SOCKET_OPTIONS });
  await server.register(swagger, {
    openapi: {
      info: { title: 'Northing', version: '1' },
      components: {
        securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: jsonSchemaTransform,
  });
  server.get('/openapi.json', () => server.swagger());
  return server;
}

/** Many clients send the JSON content type with every request. */
function acceptEmptyJsonBody(server: HttpServer): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null, undefined) : parseJson(request, body, done)
  );
}
