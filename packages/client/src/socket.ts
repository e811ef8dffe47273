import { type ServerEvent, serverEventSchema } from '@northing/protocol';
import { fromThrowable } from 'neverthrow';

interface SocketListeners {
  readonly onMessage: (text: string) => void;
  readonly onClose: (closeCode: number) => void;
}

export interface SocketRequest extends SocketListeners {
  readonly url: string;
  readonly token: string | null;
}

export interface Socket {
  readonly send: (text: string) => void;
  /** No listener is called afterwards. */
  readonly close: () => void;
}

/** Opens a socket. The listeners are called asynchronously. */
export type OpenSocket = (request: SocketRequest) => Socket;

/** Adapts a standard `webSocket` to {@link Socket}. */
export function bindWebSocket(
  webSocket: WebSocket,
  { onMessage, onClose }: SocketListeners
): Socket {
  webSocket.onmessage = (event) => onMessage(String(event.data));
  webSocket.onclose = (event) => onClose(event.code);

  return {
    send: (text) => webSocket.send(text),
    close: () => {
      webSocket.onmessage = null;
      webSocket.onclose = null;
      // Android ignores close() while the socket is connecting.
      webSocket.onopen = () => webSocket.close();
      webSocket.close();
    },
  };
}

/** Returns `null` for a malformed event and for an unknown event type. */
export function parseServerEvent(text: string): ServerEvent | null {
  return fromThrowable(() =>
    serverEventSchema.parse(JSON.parse(text))
  )().unwrapOr(null);
}
