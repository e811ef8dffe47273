import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { buildFix } from '../../apps/mobile/test/support/builders';
import { createTestServer } from '../../apps/server/test/test-server';
import { startPhone, waitUntil } from './start-phone';

const server = await createTestServer();
afterAll(server.close);

let member;
let phone;
let leaderPhone;
let startBackgroundUpdates;

beforeEach(async () => {
  const leader = await server.signInLeader();
  member = await server.signInMember(leader);
  phone = await startPhone(server, member);
  leaderPhone = await startPhone(server, leader);
  startBackgroundUpdates = vi.spyOn(
    phone.device.locationProvider,
    'startBackgroundUpdates'
  );
});

async function emitFixWithScreenOff() {
  await phone.location.setForeground(false);
  await phone.device.locationProvider.emitBackgroundFixes([
    buildFix({ lat: 7, timeMs: Date.now() }),
  ]);
}

describe('an emergency without coverage, a fix or position sharing', () => {
  beforeEach(async () => {
    phone.network.disconnect();
    await phone.group.raiseEmergency(
      phone.account.store.getState().session.account
    );
  });

  it('alerts a teammate when coverage returns', async () => {
    phone.restoreNetwork();

    await expect
      .poll(() => leaderPhone.device.emergencyNotifier.notifications)
      .toMatchObject([
        { title: `${member.name} needs help`, body: 'Position unknown' },
      ]);
  });

  it('starts the location task', async () => {
    await expect.poll(() => startBackgroundUpdates).toHaveBeenCalledOnce();
  });

  it('stops the location task when the server has its position', async () => {
    await emitFixWithScreenOff();
    const stopBackgroundUpdates = vi.spyOn(
      phone.device.locationProvider,
      'stopBackgroundUpdates'
    );

    phone.restoreNetwork();
    await waitUntil(() => phone.countPending() === 0);

    await expect.poll(() => stopBackgroundUpdates).toHaveBeenCalledOnce();
  });

  it('gets the first fix after a restart', async () => {
    await phone.restart();

    await emitFixWithScreenOff();

    await expect
      .poll(phone.listObjects)
      .toMatchObject([{ coords: [{ lat: 7 }], note: '' }]);
  });

  it('keeps a written note when the first fix arrives', async () => {
    const [emergency] = phone.listObjects();
    await phone.objects.updateObject(emergency, { note: 'Broken leg' });

    await emitFixWithScreenOff();

    await expect
      .poll(phone.listObjects)
      .toMatchObject([{ coords: [{ lat: 7 }], note: 'Broken leg' }]);
  });
});
