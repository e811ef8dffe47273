import { openNativeSocket } from './open-native-socket';

const REQUEST = { url: 'wss://team.example.org/ws', token: 'token-1' };

beforeEach(() => {
  globalThis.WebSocket = jest.fn(() => ({ close: jest.fn() }));
});

it('presents the token as a bearer header', () => {
  openNativeSocket(REQUEST);

  expect(WebSocket).toHaveBeenCalledWith(REQUEST.url, [], {
    headers: { Authorization: 'Bearer token-1' },
  });
});

it('closes a superseded socket again when it opens late', () => {
  openNativeSocket(REQUEST).close();
  const webSocket = WebSocket.mock.results[0].value;

  webSocket.onopen();

  expect(webSocket.close).toHaveBeenCalledTimes(2);
});
