import { SOCKET_CLOSE_CODES, socketQuerySchema } from '@northing/protocol';

import type { Database } from '../../core/database/open-database';
import { RequestError } from '../../core/errors/request-error';
import type { HttpServer } from '../../core/http/http-server';
import { getCaller } from '../auth/authentication';
import { requireSubscription } from '../auth/caller';
import { ClientEventHandler } from './client-events';
import { MemberConnection } from './member-connection';
import type { RealtimeHub } from './realtime-hub';

export function registerSocketRoute(
  server: HttpServer,
  { database, hub }: { database: Database; hub: RealtimeHub }
): void {
  server.get(
    '/ws',
    {
      websocket: true,
      schema: { querystring: socketQuerySchema },
      preValidation: async (request) => {
        requireSubscription(getCaller(request));
        if (!request.ws) {
          throw new RequestError(
            'invalid-request',
            'the Upgrade header must be websocket'
          );
        }
      },
    },
    async (webSocket, request) => {
      const caller = getCaller(request);
      const { cursor = '', groupId } = request.query;
      if (groupId && groupId !== requireSubscription(caller).id) {
        webSocket.close(SOCKET_CLOSE_CODES.removedFromGroup);
        return;
      }

      const connection = new MemberConnection(
        { webSocket, tcpSocket: request.socket },
        caller
      );
      const handler = new ClientEventHandler({ connection, database, hub });
      webSocket.on('close', () => hub.removeConnection(connection));
      // `ws` buffers a pong for each ping, whether or not the client reads.
      webSocket.on('ping', (data) => handler.admitEvent(data.length));
      webSocket.on('message', (data) => {
        // `ws` delivers messages until the client confirms the close.
        if (!connection.isOpen) return;
        void hub.runOrReconnect(connection, () =>
          handler.handleFrame(data.toString())
        );
      });
      await hub.addConnection(connection, cursor);
    }
  );
}
