import type { HttpServer } from '../../core/http/http-server';
import { getCaller } from '../auth/authentication';
import { requireSubscription } from '../auth/caller';
import { handleClientFrame } from './client-events';
import { MemberConnection } from './member-connection';
import type { RealtimeHub } from './realtime-hub';

export function registerSocketRoute(
  server: HttpServer,
  hub: RealtimeHub
): void {
  server.get(
    '/ws',
    {
      websocket: true,
      preValidation: async (request) => {
        requireSubscription(getCaller(request));
      },
    },
    async (webSocket, request) => {
      const connection = new MemberConnection(
        { webSocket, tcpSocket: request.socket },
        getCaller(request)
      );
      webSocket.on('close', () => hub.removeConnection(connection));
      webSocket.on('message', (data) => {
        // `ws` delivers messages until the client confirms the close.
        if (connection.isOpen) {
          handleClientFrame(data.toString(), { connection, hub });
        }
      });
      await hub.addConnection(connection);
    }
  );
}
