import { RequestError } from '../../core/errors/request-error';
import type { HttpServer } from '../../core/http/http-server';
import type { MessageHandler } from './message-handler';
import { decodeOsmandRequest } from './protocols/osmand';

export const OSMAND_PATH = '/trackers/osmand';

const MAX_BODY_BYTES = 16_384;

/** Needs its own `scope`, because no other route may accept a form. */
export function registerOsmandRoute(
  scope: HttpServer,
  handleMessages: MessageHandler
): void {
  scope.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, body)
  );

  scope.route({
    method: ['GET', 'POST'],
    url: OSMAND_PATH,
    bodyLimit: MAX_BODY_BYTES,
    handler: async (request, reply) => {
      const message = decodeOsmandRequest(request, Date.now());
      if (message === null) {
        throw new RequestError(
          'invalid-request',
          'report must be well-formed and have id or device_id'
        );
      }
      if (!(await handleMessages(message.deviceId, [message]))) {
        throw new RequestError('not-found', 'no subscribed group has this id');
      }
      // The apps repeat a report until they get 200, even one that was filtered.
      return reply.code(200).send();
    },
  });
}
