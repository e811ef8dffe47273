import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { hasUnconfirmedEnd } from '@/features/group/domain/emergency-state';

import { buildFix } from '../../apps/mobile/test/support/builders';
import { createTestServer } from '../../apps/server/test/test-server';
import { startPhone, waitUntil } from './start-phone';

const server = await createTestServer();
afterAll(server.close);

let leader;
let member;
let phone;
let leaderPhone;
let startBackgroundUpdates;

beforeEach(async () => {
  leader = await server.signInLeader();
  member = await server.signInMember(leader);
  phone = await startPhone(server, member);
  leaderPhone = await startPhone(server, leader);
  startBackgroundUpdates = vi.spyOn(
    phone.device.locationProvider,
    'startBackgroundUpdates'
  );
});

function raiseEmergency() {
  const { account } = phone.account.store.getState().session;
  return phone.group.raiseEmergency(account);
}

function getEmergencyState() {
  return phone.group.emergencyStore.getState();
}

function listNotificationTitles({ device }) {
  return device.emergencyNotifier.notifications.map(({ title }) => title);
}

async function editAsLeader(changes) {
  const [emergency] = leaderPhone.listObjects();
  await leaderPhone.objects.updateObject(emergency, changes);
  await waitUntil(() => leaderPhone.countPending() === 0);
}

async function sendPendingObjects() {
  phone.restoreNetwork();
  await waitUntil(() => phone.countPending() === 0);
}

async function emitFixWithScreenOff(overrides) {
  await phone.location.setForeground(false);
  await phone.device.locationProvider.emitBackgroundFixes([
    buildFix({ lat: 7, ...overrides }),
  ]);
}

describe('an emergency without coverage, a fix or position sharing', () => {
  beforeEach(async () => {
    phone.network.disconnect();
    await raiseEmergency();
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

    await sendPendingObjects();

    await expect.poll(() => stopBackgroundUpdates).toHaveBeenCalledOnce();
  });

  it('gets the first fix after a restart', async () => {
    await phone.restart();

    await emitFixWithScreenOff();

    await expect
      .poll(phone.listObjects)
      .toMatchObject([{ coords: [{ lat: 7 }], note: '' }]);
  });

  it('states the accuracy of an approximate fix', async () => {
    await emitFixWithScreenOff({ accuracyM: 800 });

    expect(phone.listObjects()[0].note).toBe('Rough position, ±800 m');
  });

  it('keeps a written note when the first fix arrives', async () => {
    const [emergency] = phone.listObjects();
    await phone.objects.updateObject(emergency, { note: 'Broken leg' });

    await emitFixWithScreenOff();

    await expect
      .poll(phone.listObjects)
      .toMatchObject([{ coords: [{ lat: 7 }], note: 'Broken leg' }]);
  });

  it('warns the sender when the session is revoked', async () => {
    await phone.account.discardRevokedSession();

    expect(listNotificationTitles(phone)).toEqual(['Your alert has stopped']);
  });

  it('does not warn the sender who cancels it', async () => {
    await phone.objects.deleteObject(phone.listObjects()[0]);

    expect(listNotificationTitles(phone)).toEqual([]);
  });

  it('stays the own one in the format without a user id', async () => {
    const { id } = getEmergencyState().ownEmergency;
    const { keyValueStorage } = phone.device;
    await keyValueStorage.setItem('ownEmergencies.v1', null);
    await keyValueStorage.setItem(
      'ownEmergency.v1',
      JSON.stringify({ id, isAwaitingFix: true, generatedNote: '' })
    );

    await phone.restart();

    expect(getEmergencyState().ownEmergency).toMatchObject({ id });
  });
});

it('replaces the approximate fix of an emergency with a precise one', async () => {
  phone.device.locationProvider.emitFix(
    buildFix({ accuracyM: 800, timeMs: Date.now() - 1000 })
  );
  await raiseEmergency();

  await emitFixWithScreenOff();

  await expect
    .poll(leaderPhone.listObjects)
    .toMatchObject([{ coords: [{ lat: 7 }], note: '' }]);
});

describe('a delivered emergency whose sender has no fix and is offline', () => {
  beforeEach(async () => {
    await raiseEmergency();
    await waitUntil(
      () => phone.countPending() === 0 && leaderPhone.listObjects().length === 1
    );
    phone.network.disconnect();
  });

  it('alerts a teammate again with the first position', async () => {
    await emitFixWithScreenOff();

    await sendPendingObjects();

    await expect
      .poll(() => leaderPhone.device.emergencyNotifier.notifications.at(-1))
      .toMatchObject({ hasPosition: true });
  });

  it('stays cancelled although the first fix comes later', async () => {
    await editAsLeader({ deleted: true });
    await emitFixWithScreenOff();

    await sendPendingObjects();

    expect(phone.listObjects()).toEqual([]);
  });

  it.each([
    [{ note: 'Team 2 is coming' }, 'Team 2 is coming'],
    [{ name: 'Casualty' }, ''],
  ])(
    'gets the next fix after the edit %j superseded the first',
    async (changes, note) => {
      await editAsLeader(changes);
      await emitFixWithScreenOff();
      await sendPendingObjects();

      await emitFixWithScreenOff();

      await expect
        .poll(leaderPhone.listObjects)
        .toMatchObject([{ coords: [{ lat: 7 }], note }]);
    }
  );

  it('warns the sender of a cancellation', async () => {
    await editAsLeader({ deleted: true });

    phone.restoreNetwork();

    await expect
      .poll(() => listNotificationTitles(phone))
      .toEqual(['Your alert has stopped']);
  });

  it('keeps a cancellation unconfirmed through a restart', async () => {
    await editAsLeader({ deleted: true });
    phone.restoreNetwork();
    await waitUntil(() => phone.listObjects().length === 0);

    await phone.restart();

    expect(hasUnconfirmedEnd(getEmergencyState())).toBe(true);
  });
});

describe('an emergency of the previous user of a phone', () => {
  beforeEach(async () => {
    await raiseEmergency();
    await phone.account.signOut();
    await phone.signIn(server, leader);
  });

  it('alerts the next user like any teammate', () => {
    expect(listNotificationTitles(phone)).toEqual([
      `${member.name} needs help`,
    ]);
  });

  it('does not get the fix of the next user', async () => {
    await phone.location.fixStream.publishFixes([buildFix()]);

    expect(phone.listObjects()).toMatchObject([{ coords: [] }]);
  });

  it('is the own one again when its user returns', async () => {
    const [{ id }] = phone.listObjects();
    await raiseEmergency();
    await phone.account.signOut();

    await phone.signIn(server, member);

    expect(getEmergencyState().ownEmergency).toMatchObject({ id });
  });
});
