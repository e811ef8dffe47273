import { createSessionRepository } from '@/features/account/data/create-session-repository';

import { buildAccount } from './builders';
import { renderApp, runAction } from './render-app';
import { createTestDevice } from './test-device';

export async function createSignedInDevice(accountOverrides) {
  const device = await createTestDevice();
  const account = buildAccount(accountOverrides);
  device.httpServer.setResponse('GET /me', account);
  await createSessionRepository(
    device.keyValueStorage,
    device.tokenStorage
  ).writeSession({
    baseUrl: device.defaultServerUrl,
    token: 'token-1',
    account,
  });
  return device;
}

/** Starts the app as a group member whose socket is live. */
export async function renderLiveApp(device, path) {
  const services = await renderApp(device, path);
  const socket = device.socketServer.latestSocket;
  await runAction(() => {
    socket.emitHeartbeat();
    socket.emitEvent({ type: 'synced', cursor: 'cursor-1' });
  });
  return { services, socket };
}
