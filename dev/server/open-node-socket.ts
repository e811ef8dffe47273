import type { OpenSocket } from '@northing/client';
import { WebSocket } from 'ws';

export const openNodeSocket: OpenSocket = ({
  url,
  token,
  onMessage,
  onClose,
}) => {
  const webSocket = new WebSocket(url, {
    headers: { Authorization: `Bearer ${token}` },
  });
  webSocket.on('message', (data) => onMessage(data.toString()));
  webSocket.on('close', onClose);
  // `ws` emits `close` after every error.
  webSocket.on('error', () => webSocket.terminate());

  return {
    send: (text) => webSocket.send(text),
    close: () => {
      webSocket.removeAllListeners('message').removeAllListeners('close');
      webSocket.terminate();
    },
  };
};
