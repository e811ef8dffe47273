import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { buildFix } from '../../apps/mobile/test/support/builders';
import { createTestServer } from '../../apps/server/test/test-server';
import {
  editEmergency,
  emitFixWithScreenOff,
  raiseAndDeliverEmergency,
  raiseEmergency,
  sendPendingObjects,
} from './emergency-actions';
import { startPhone, waitUntil } from './start-phone';

const server = await createTestServer();
afterAll(server.close);

let leader;
let member;
let phone;
let leaderPhone;

beforeEach(async () => {
  leader = await server.signInLeader();
  member = await server.signInMember(leader);
  phone = await startPhone(server, member);
  leaderPhone = await startPhone(server, leader);
});

function getEmergencyState() {
  return phone.group.emergencyStore.getState();
}

function listNotificationTitles({ device }) {
  return device.emergencyNotifier.notifications.map(({ title }) => title);
}

describe('an emergency without coverage, a fix or position sharing', () => {
  beforeEach(async () => {
    phone.network.disconnect();
    await raiseEmergency(phone);
  });

  it('alerts a teammate when coverage returns', async () => {
    phone.restoreNetwork();

    await expect
      .poll(() => leaderPhone.device.emergencyNotifier.notifications)
      .toMatchObject([
        { title: `${member.name} needs help`, body: 'Position unknown' },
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

it('does not date an emergency by a clock that is ahead', async () => {
  phone.network.disconnect();
  phone.clockErrorMs = 3600_000;
  await raiseEmergency(phone);

  await sendPendingObjects(phone);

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

  await raiseAndDeliverEmergency(phone, leaderPhone);

  expect(leaderPhone.listObjects()[0].name).toMatch(expected);
});

it('stays cancelled when its acknowledgement was lost', async () => {
  phone.network.isDroppingResults = true;
  await raiseEmergency(phone);
  await waitUntil(() => leaderPhone.listObjects().length === 1);
  await editEmergency(leaderPhone, { deleted: true });
  await emitFixWithScreenOff(phone);

  await sendPendingObjects(phone);

  expect(phone.listObjects()).toEqual([]);
});

describe('a delivered emergency whose sender has no fix and is offline', () => {
  beforeEach(async () => {
    await raiseAndDeliverEmergency(phone, leaderPhone);
    phone.network.disconnect();
  });

  it('alerts a teammate again with the first position', async () => {
    await emitFixWithScreenOff(phone);

    await sendPendingObjects(phone);

    await expect
      .poll(() => leaderPhone.device.emergencyNotifier.notifications.at(-1))
      .toMatchObject({ hasPosition: true });
  });

  it('stays cancelled although the first fix comes later', async () => {
    await editEmergency(leaderPhone, { deleted: true });
    await emitFixWithScreenOff(phone);

    await sendPendingObjects(phone);

    expect(phone.listObjects()).toEqual([]);
  });

  it('warns the sender of a cancellation', async () => {
    await editEmergency(leaderPhone, { deleted: true });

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
    await editEmergency(leaderPhone, { deleted: true });
    phone.restoreNetwork();
    await waitUntil(() => phone.listObjects().length === 0);

    await phone.restart();

    expect(getEmergencyState().interruption).toBe('cancelled');
  });
});

describe('an emergency of the previous user of a phone', () => {
  beforeEach(async () => {
    await raiseEmergency(phone);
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
    await raiseEmergency(phone);
    await phone.account.signOut();

    await phone.signIn(server, member);

    expect(getEmergencyState().ownEmergency).toMatchObject({ id });
  });
});
