import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { buildFix } from '../../apps/mobile/test/support/builders';
import { addSecondsToNow } from '../../apps/server/test/test-objects';
import { createTestServer } from '../../apps/server/test/test-server';
import {
  buildPositionEvent,
  openTestSocket,
} from '../../apps/server/test/test-socket';
import { startPhone, waitUntil } from './start-phone';

const SEND_INTERVAL_MS = 15_000;

const server = await createTestServer();
afterAll(server.close);

let leader;
let member;
let phone;

beforeEach(async () => {
  leader = await server.signInLeader();
  member = await server.signInMember(leader);
  phone = await startPhone(server, member);
});

async function readHistoryLatitudes(reader = leader) {
  const { body } = await server.sendRequest('GET /group/positions', reader);
  return body.positions.map(({ lat }) => lat);
}

async function reportPosition(user) {
  (await openTestSocket(server, user)).sendEvent(
    buildPositionEvent({ batteryPercent: 4 })
  );
  await waitUntil(() => phone.getReport(user));
}

function removeMember({ userId }) {
  return server.sendRequest(`DELETE /group/members/${userId}`, leader);
}

async function moveToGroup({ userId, token }, newLeader) {
  await removeMember({ userId });
  const { body } = await server.sendRequest('POST /group/invites', newLeader);
  await server.sendRequest('POST /group/join', { token, body });
}

describe('acceptance check 9: two members of one group', () => {
  it('shows the move of A to B with the fix of the next interval', async () => {
    const leaderPhone = await startPhone(server, leader);
    await phone.group.setSharing(true);
    const { locationProvider } = phone.device;
    locationProvider.emitFix(
      buildFix({ lat: 59.91, timeMs: Date.now() - SEND_INTERVAL_MS })
    );

    locationProvider.emitFix(buildFix({ lat: 59.9102 }));

    await expect.poll(() => leaderPhone.getReport(member)?.lat).toBe(59.9102);
  });
});

it('keeps the icon at the newer report, and both in the history', async () => {
  const socket = await openTestSocket(server, leader);

  socket.sendEvent(buildPositionEvent({ lat: 30, at: addSecondsToNow(0) }));
  socket.sendEvent(buildPositionEvent({ lat: 5, at: addSecondsToNow(-1500) }));

  await expect.poll(readHistoryLatitudes).toEqual([5, 30]);
  await expect.poll(() => phone.getReport(leader)?.lat).toBe(30);
});

describe('positions recorded without coverage', () => {
  beforeEach(async () => {
    await phone.group.setSharing(true);
    await phone.location.setForeground(false);
    phone.network.disconnect();
    await phone.device.locationProvider.emitBackgroundFixes(
      [1, 2, 3].map((lat) =>
        buildFix({ lat, timeMs: Date.now() + (lat - 2.5) * 16_000 })
      )
    );
  });

  it('are uploaded after a restart', async () => {
    await phone.restart();

    phone.restoreNetwork();

    await expect.poll(readHistoryLatitudes).toEqual([1, 2, 3]);
  });

  it('are discarded when sharing is turned off', async () => {
    await phone.group.setSharing(false);

    expect(
      await phone.core.database.getAllAsync('SELECT * FROM positionLog', [])
    ).toEqual([]);
  });

  it('are discarded after signing out', async () => {
    await phone.account.signOut();
    phone.restoreNetwork();

    await phone.signIn(server, member);

    expect(
      await phone.core.database.getAllAsync('SELECT * FROM positionLog', [])
    ).toEqual([]);
  });

  it('do not reach a group that was joined on another device', async () => {
    const otherLeader = await server.signInLeader();
    await moveToGroup(member, otherLeader);

    phone.restoreNetwork();
    await waitUntil(
      () => phone.group.store.getState().roster?.id === otherLeader.groupId
    );

    expect(await readHistoryLatitudes(otherLeader)).toEqual([]);
  });
});

it('does not pass the consent of a revoked session to the next user', async () => {
  await phone.group.setSharing(true);
  await phone.account.discardRevokedSession();

  await phone.signIn(server, leader);

  expect(phone.group.store.getState().sharingConsent).toBeNull();
});

it('ignores an account response from before the user left the group', async () => {
  const refresh = phone.account.refreshAccount();

  await phone.account.clearGroup();
  await refresh;

  expect(phone.account.store.getState().session.account.group).toBeNull();
});

it('ignores a roster response from before a removal', async () => {
  const removed = await server.signInMember(leader);
  const heldResponse = phone.network.holdNextResponse();
  const earlierLoad = phone.group.rosterLoader.loadRoster();
  const deliverResponse = await heldResponse;
  await removeMember(removed);
  await phone.group.rosterLoader.loadRoster();

  deliverResponse();
  await earlierLoad;

  expect(phone.group.store.getState().roster.members).toHaveLength(2);
});

it('disconnects on sign-out after an overtaken start has failed', async () => {
  let failStart;
  vi.spyOn(phone.core.database, 'runTransaction').mockReturnValueOnce(
    new Promise((_resolve, reject) => (failStart = reject))
  );
  await phone.account.clearGroup();
  await phone.account.refreshAccount();
  await phone.waitUntilLive();
  failStart(new Error('database or disk is full'));
  await waitUntil(() => phone.core.toasts.store.getState().toast);

  await phone.account.discardRevokedSession();

  expect(phone.group.store.getState().connection.reason).toBe('signed-out');
});

describe('after a restart without a network', () => {
  beforeEach(async () => {
    await reportPosition(leader);
    await waitUntil(() => phone.group.store.getState().roster);
    phone.network.disconnect();
    await waitUntil(
      () => phone.group.store.getState().connection.status === 'disconnected'
    );
    await phone.restart();
  });

  it('knows the last position and battery level', () => {
    expect(phone.getReport(leader)).toMatchObject({
      lat: 44.44,
      batteryPercent: 4,
    });
  });

  it('knows the members', () => {
    expect(phone.group.store.getState().roster.members).toHaveLength(2);
  });
});

it('erases the report of a member who was removed while offline', async () => {
  const removed = await server.signInMember(leader);
  await reportPosition(removed);
  await reportPosition(leader);
  phone.network.disconnect();
  await removeMember(removed);

  phone.restoreNetwork();

  await expect
    .poll(() => [...phone.group.store.getState().reportsByEntityId.keys()])
    .toEqual([leader.userId]);
});

it('erases the stored positions of the team on removal', async () => {
  const listStoredReports = () =>
    phone.core.database.getAllAsync('SELECT * FROM latestReports', []);
  await reportPosition(leader);
  phone.network.disconnect();
  await expect.poll(listStoredReports).toHaveLength(1);
  await removeMember(member);

  phone.restoreNetwork();

  await expect.poll(listStoredReports).toEqual([]);
});
