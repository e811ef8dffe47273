import { onTestFinished, vi } from 'vitest';

import { createServices } from '@/create-services';

import { createTestDevice } from '../../apps/mobile/test/support/test-device';
import { TestNetwork } from './test-network';

export function waitUntil(predicate) {
  return vi.waitUntil(predicate, { timeout: 20_000, interval: 2 });
}

/** Runs the phone's services against a server, live in the session `token`. */
export async function startPhone({ baseUrl }, { token, clockErrorMs }) {
  const phone = await createPhone(clockErrorMs);
  const api = phone.account.createApiClient({ baseUrl, token });
  const account = (await api.getAccount())._unsafeUnwrap();
  await phone.account.startSession({ baseUrl, token, account });
  await phone.waitUntilLive();
  return phone;
}

/** Returns the services of a signed-out phone, with controls for its faults. */
export async function createPhone(clockErrorMs = 0) {
  const network = new TestNetwork();
  const device = await createTestDevice({
    clock: { now: () => Date.now() + phone.clockErrorMs },
    fetch: network.fetch,
    openSocket: network.openSocket,
  });

  const phone = {
    device,
    network,
    clockErrorMs,
    listObjects: () => [...phone.objects.store.getState().objectsById.values()],
    countPending: () => phone.objects.store.getState().pendingById.size,
    getReport: ({ userId }) =>
      phone.group.store.getState().reportsByEntityId.get(userId),
    waitUntilLive: () =>
      waitUntil(
        () => phone.group.store.getState().connection.status === 'live'
      ),
    signIn: async ({ baseUrl, inbox }, { email }) => {
      await phone.account.requestCode({ baseUrl, email });
      await phone.account.verifyCode(
        { baseUrl, email },
        inbox.getSignInCode(email)
      );
      await phone.waitUntilLive();
    },
    restoreNetwork: () => {
      network.restore();
      phone.group.connection.reconnect();
    },
    restart: async () => {
      await phone.killProcess();
      Object.assign(phone, await startProcess(device));
    },
  };
  onTestFinished(async () => {
    await phone.killProcess();
    device.sqlConnection.closeSync();
  });
  return Object.assign(phone, await startProcess(device));
}

async function startProcess(device) {
  let isKilled = false;

  /** After the kill, no call on `storage` starts or returns. */
  const guardStorage = (storage) =>
    Object.fromEntries(
      Object.entries(storage).map(([name, method]) => [
        name,
        (...parameters) =>
          isKilled ? new Promise(() => {}) : method(...parameters),
      ])
    );

  const services = await createServices({
    ...device,
    keyValueStorage: guardStorage(device.keyValueStorage),
    sqlConnection: guardStorage(device.sqlConnection),
    tokenStorage: guardStorage(device.tokenStorage),
  });
  await services.location.setForeground(true);

  async function killProcess() {
    isKilled = true;
    // This closes the socket and its timers, and reaches no storage.
    void services.account.discardRevokedSession();
    await Promise.allSettled([device.sqlConnection.execAsync('ROLLBACK')]);
  }
  return { ...services, killProcess };
}
