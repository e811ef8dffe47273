import { bindWebSocket, type OpenSocket } from '@northing/client';

/** React Native's constructor, whose third parameter the DOM types lack. */
type NativeWebSocket = new (
  url: string,
  protocols: string[],
  options: { headers: Record<string, string> }
) => WebSocket;

export const openNativeSocket: OpenSocket = (request) => {
  const WebSocketWithHeaders: NativeWebSocket = WebSocket;
  const webSocket = new WebSocketWithHeaders(request.url, [], {
    headers: { Authorization: `Bearer ${request.token}` },
  });
  return bindWebSocket(webSocket, request);
};
