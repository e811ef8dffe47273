import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';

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

async function raiseAndDeliverEmergency() {
  await raiseEmergency();
  await waitUntil(
    () => phone.countPending() === 0 && leaderPhone.listObjects().length === 1
  );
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

  it('states the accuracy of an approximate fix beside a written note', async () => {
    const [emergency] = phone.listObjects();
    await phone.objects.updateObject(emergency, { note: 'Broken leg' });

    await emitFixWithScreenOff({ accuracyM: 800 });

    expect(phone.listObjects()[0].note).toBe(
      'Rough position, ±800 m. Broken leg'
    );
  });

  it('gets a fix that the system delivers late', async () => {
    phone.clockErrorMs = 5 * 60_000;

    await emitFixWithScreenOff({ timeMs: Date.now() + 60_000 });

    expect(phone.listObjects()).toMatchObject([
      { coords: [{ lat: 7 }], note: '' },
    ]);
  });

  it('gets a fix after the clock is set back', async () => {
    phone.clockErrorMs = -3600_000;

    await emitFixWithScreenOff({ timeMs: phone.device.clock.now() });

    expect(phone.listObjects()).toMatchObject([
      { coords: [{ lat: 7 }], note: '' },
    ]);
  });

  it('gets a fix that is dated before it, with the age', async () => {
    await emitFixWithScreenOff({ timeMs: Date.now() - 9.9 * 60_000 });

    expect(phone.listObjects()).toMatchObject([
      {
        coords: [{ lat: 7 }],
        note: 'Last known position, 10 min before the alert',
      },
    ]);
  });

  it('warns the sender when the session is revoked', async () => {
    await phone.account.discardRevokedSession();

    expect(listNotificationTitles(phone)).toEqual(['You are signed out']);
  });

  it('keeps the warning about a revoked session through a restart', async () => {
    await phone.account.discardRevokedSession();

    await phone.restart();

    expect(getEmergencyState().interruption).toBe('signed-out');
  });

  it('does not warn the sender who cancels it', async () => {
    await phone.objects.deleteObject(phone.listObjects()[0]);

    expect(listNotificationTitles(phone)).toEqual([]);
  });
});

it('does not present a fix as current after the clock is set back', async () => {
  phone.device.locationProvider.emitFix(buildFix());
  phone.clockErrorMs = -3600_000;

  await raiseEmergency();

  expect(phone.listObjects()[0].note).toBe('Last known position, age unknown');
});

it('does not date an emergency by a clock that is ahead', async () => {
  phone.network.disconnect();
  phone.clockErrorMs = 3600_000;
  await raiseEmergency();

  await sendPendingObjects();

  const [{ createdAt }] = phone.listObjects();
  expect(Date.parse(createdAt)).toBeLessThan(Date.now() + 5000);
});

it.each([
  ['Alex', /^Alex #\w{4}$/],
  ['A'.repeat(40), /^A{40}$/],
])('names a sender who shares the name %s as %s', async (name, expected) => {
  await leaderPhone.account.renameAccount(name);
  await phone.account.renameAccount(name);
  await phone.group.rosterLoader.loadRoster();

  await raiseAndDeliverEmergency();

  expect(leaderPhone.listObjects()[0].name).toMatch(expected);
});

it('stays cancelled when its acknowledgement was lost', async () => {
  phone.network.isDroppingResults = true;
  await raiseEmergency();
  await waitUntil(() => leaderPhone.listObjects().length === 1);
  await editAsLeader({ deleted: true });
  await emitFixWithScreenOff();

  await sendPendingObjects();

  expect(phone.listObjects()).toEqual([]);
});

describe('an emergency whose approximate position was made precise', () => {
  beforeEach(async () => {
    phone.device.locationProvider.emitFix(
      buildFix({ accuracyM: 800, timeMs: Date.now() - 1000 })
    );
    await raiseAndDeliverEmergency();
    leaderPhone.network.disconnect();
    await emitFixWithScreenOff();
    await waitUntil(() => phone.countPending() === 0);
  });

  it('reaches a teammate with the precise position', async () => {
    leaderPhone.restoreNetwork();

    await expect
      .poll(leaderPhone.listObjects)
      .toMatchObject([{ coords: [{ lat: 7 }], note: '' }]);
  });

  it('keeps that position after an edit of the approximate version', async () => {
    const [emergency] = leaderPhone.listObjects();
    await leaderPhone.objects.updateObject(emergency, { name: 'Casualty' });

    leaderPhone.restoreNetwork();

    await expect
      .poll(leaderPhone.listObjects)
      .toMatchObject([{ name: 'Casualty', coords: [{ lat: 7 }], note: '' }]);
  });

  it('gets that position back after a kill between the edit and its repair', async () => {
    await phone.killProcess();
    await phone.device.sqlConnection.runAsync('UPDATE objects SET coords = ?', [
      JSON.stringify(leaderPhone.listObjects()[0].coords),
    ]);

    await phone.restart();

    await expect
      .poll(phone.listObjects)
      .toMatchObject([{ coords: [{ lat: 7 }] }]);
  });

  it('stays where a teammate moves it', async () => {
    leaderPhone.restoreNetwork();
    await editAsLeader({ coords: [{ lat: 8, lon: 8 }] });
    await waitUntil(() => phone.listObjects()[0].coords[0].lat === 8);

    await phone.location.fixStream.publishFixes([buildFix()]);

    expect(phone.listObjects()).toMatchObject([{ coords: [{ lat: 8 }] }]);
  });
});

describe('a delivered emergency whose sender has no fix and is offline', () => {
  beforeEach(async () => {
    await raiseAndDeliverEmergency();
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
    [{ coords: [{ lat: 8, lon: 8 }] }, ''],
  ])(
    'keeps its only fix although the edit %j supersedes it',
    async (changes, note) => {
      await editAsLeader(changes);
      await emitFixWithScreenOff();

      await sendPendingObjects();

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

  it('does not tell a removed sender that it has stopped', async () => {
    await leaderPhone.group.removeMember(member.userId);

    phone.restoreNetwork();

    await expect
      .poll(() => listNotificationTitles(phone))
      .toEqual(['You are out of the group']);
  });

  it('keeps the warning of a removed sender who enters another group', async () => {
    await leaderPhone.group.removeMember(member.userId);
    phone.restoreNetwork();
    await waitUntil(() => getEmergencyState().interruption === 'no-group');

    (await phone.group.createGroup('Valley Search'))._unsafeUnwrap();

    expect(getEmergencyState().interruption).toBe('no-group');
  });

  it('keeps a cancellation unconfirmed through a restart', async () => {
    await editAsLeader({ deleted: true });
    phone.restoreNetwork();
    await waitUntil(() => phone.listObjects().length === 0);

    await phone.restart();

    expect(getEmergencyState().interruption).toBe('cancelled');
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
