import {
  groupMapListSchema,
  groupMapSchema,
  groupMapUpdateSchema,
  mapUploadErrorSchema,
} from '@northing/protocol';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { HttpServer } from '../../core/http/http-server';
import { NO_CONTENT_RESPONSE } from '../../core/http/no-content-response';
import { getCaller } from '../auth/authentication';
import { requireLeader, requireSubscription } from '../auth/caller';
import {
  deleteMap,
  findTileLocation,
  getMap,
  listMaps,
  updateRowOrder,
} from './map-queries';
import { type MapStorage, uploadMap } from './upload-map';

const ZIP_CONTENT_TYPE = 'application/zip';
const JPEG_FIRST_BYTE = 0xff;

const mapParamsSchema = z.object({ mapId: z.uuid().toLowerCase() });
const tileIndexSchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(2 ** 24);
const tileParamsSchema = mapParamsSchema.extend({
  z: tileIndexSchema.max(24),
  x: tileIndexSchema,
  y: tileIndexSchema,
});

export async function registerMapRoutes(
  server: HttpServer,
  storage: MapStorage
): Promise<void> {
  registerReadRoutes(server, storage);
  await server.register(async (scope: HttpServer) => {
    // The route streams the body itself.
    scope.addContentTypeParser(ZIP_CONTENT_TYPE, async () => undefined);
    registerLeaderRoutes(scope, storage);
  });
}

function getGroupId(request: FastifyRequest): string {
  return requireSubscription(getCaller(request)).id;
}

function registerReadRoutes(
  server: HttpServer,
  { database, archives }: MapStorage
): void {
  server.get(
    '/group/maps',
    { schema: { response: { 200: groupMapListSchema } } },
    async (request) => ({ maps: await listMaps(database, getGroupId(request)) })
  );

  server.get(
    '/group/maps/:mapId/archive',
    { schema: { params: mapParamsSchema } },
    async (request, reply) => {
      const key = { ...request.params, groupId: getGroupId(request) };
      const { sizeBytes } = await getMap(database, key);
      const stream = await archives.openArchiveStream(key);
      return reply
        .type(ZIP_CONTENT_TYPE)
        .header('Content-Length', sizeBytes)
        .send(stream);
    }
  );

  server.get(
    '/group/maps/:mapId/tiles/:z/:x/:y',
    // Panning a map loads hundreds of tiles a minute.
    { schema: { params: tileParamsSchema }, config: { isHighVolume: true } },
    async (request, reply) => {
      const key = { ...request.params, groupId: getGroupId(request) };
      const location = await findTileLocation(database, key);
      if (location === null) {
        await getMap(database, key);
        return reply.code(204).send();
      }
      const bytes = await archives.readTile(key, location);
      return reply
        .type(bytes[0] === JPEG_FIRST_BYTE ? 'image/jpeg' : 'image/png')
        .header('Cache-Control', 'private, max-age=86400')
        .send(bytes);
    }
  );
}

function registerLeaderRoutes(server: HttpServer, storage: MapStorage): void {
  server.addHook('onRequest', async (request) => {
    requireLeader(getCaller(request));
  });

  server.post(
    '/group/maps',
    {
      schema: {
        querystring: z.object({ fileName: z.string().min(1).default('Map') }),
        headers: z.looseObject({
          'content-type': z.literal(ZIP_CONTENT_TYPE),
          'content-length': z.string(),
        }),
        response: { 200: groupMapSchema, 422: mapUploadErrorSchema },
      },
    },
    async (request, reply) => {
      const result = await uploadMap(storage, {
        groupId: getGroupId(request),
        fileName: request.query.fileName,
        sizeBytes: Number(request.headers['content-length']),
        content: request.raw,
      });
      if (result.isOk()) return result.value;

      const { code: reason, message } = result.error;
      return reply
        .code(422)
        .send({ code: 'invalid-map-archive', message, reason });
    }
  );

  server.patch(
    '/group/maps/:mapId',
    {
      schema: {
        params: mapParamsSchema,
        body: groupMapUpdateSchema,
        response: { 200: groupMapSchema },
      },
    },
    (request) =>
      updateRowOrder(storage.database, {
        ...request.params,
        ...request.body,
        groupId: getGroupId(request),
      })
  );

  server.delete(
    '/group/maps/:mapId',
    { schema: { params: mapParamsSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      const key = { ...request.params, groupId: getGroupId(request) };
      await deleteMap(storage.database, key);
      await storage.archives.deleteArchive(key);
      return reply.code(204).send();
    }
  );
}
