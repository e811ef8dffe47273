import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { groups } from '../../apps/server/src/features/groups/group-tables';
import { groupObjects } from '../../apps/server/src/features/objects/object-tables';
import { resetSyncEpoch } from '../../apps/server/src/features/objects/sync-cursor';
import { createTestServer } from '../../apps/server/test/test-server';
import { startPhone, waitUntil } from './start-phone';

const HOUR_MS = 3_600_000;

const server = await createTestServer();
afterAll(server.close);

let leader;
let member;
let phoneA;
let phoneB;

beforeEach(async () => {
  leader = await server.signInLeader();
  member = await server.signInMember(leader);
  phoneA = await startPhone(server, leader);
  phoneB = await startPhone(server, { ...member, clockErrorMs: HOUR_MS });
});

async function publishPoint(phone, name = 'Camp') {
  const fields = { name, groupId: leader.groupId };
  return (await phone.objects.addPoint({ lat: 44, lon: -103 }, fields)).value;
}

async function sharePoint() {
  const point = await publishPoint(phoneA);
  await waitUntil(
    () => phoneB.listObjects().length === 1 && phoneA.countPending() === 0
  );
  return point;
}

function listNames(phone) {
  return phone.listObjects().map(({ name }) => name);
}

function listServerRows({ groupId }) {
  return server.database
    .select()
    .from(groupObjects)
    .where(eq(groupObjects.groupId, groupId));
}

describe('network faults', () => {
  it('stores an offline publish once after the app was killed', async () => {
    phoneA.network.disconnect();
    await publishPoint(phoneA);
    await phoneA.restart();

    phoneA.restoreNetwork();
    await waitUntil(() => phoneA.countPending() === 0);

    expect(await listServerRows(leader)).toMatchObject([{ revision: 1 }]);
  });

  it('keeps a publish that an open socket discarded pending', async () => {
    phoneA.network.isDiscardingSends = true;

    await publishPoint(phoneA);

    expect(phoneA.countPending()).toBe(1);
  });

  it('delivers a publish that an open socket discarded', async () => {
    phoneA.network.isDiscardingSends = true;
    await publishPoint(phoneA);

    phoneA.restoreNetwork();

    await expect.poll(() => listNames(phoneB)).toEqual(['Camp']);
  });

  it('removes an object that was deleted while the phone was offline', async () => {
    const point = await sharePoint();
    phoneB.network.disconnect();
    await phoneA.objects.deleteObject(point);
    await waitUntil(() => phoneA.countPending() === 0);

    phoneB.restoreNetwork();

    await expect.poll(() => listNames(phoneB)).toEqual([]);
  });

  it('shows earlier objects to a member who joins later', async () => {
    await sharePoint();

    const phoneC = await startPhone(server, await server.signInMember(leader));

    await expect.poll(() => listNames(phoneC)).toEqual(['Camp']);
  });
});

describe('clock skew', () => {
  it('lets a later edit beat that of a phone whose clock is ahead', async () => {
    const point = await sharePoint();
    phoneB.network.disconnect();
    await phoneB.restart();
    const { value: early } = await phoneB.objects.updateObject(point, {
      name: 'Early',
    });
    await waitUntil(
      () => phoneA.core.serverClock.now() > Date.parse(early.updatedAt)
    );
    await phoneA.objects.updateObject(point, { name: 'Late' });

    phoneB.restoreNetwork();

    await expect.poll(() => listNames(phoneB)).toEqual(['Late']);
  });

  it('restamps an edit after the clock jumps ahead', async () => {
    phoneA.clockErrorMs = HOUR_MS;

    await publishPoint(phoneA);

    await expect.poll(() => listNames(phoneB)).toEqual(['Camp']);
  });
});

it('keeps a rejected publish as a local object', async () => {
  await server.database
    .update(groups)
    .set({ objectCount: 20_000 })
    .where(eq(groups.id, leader.groupId));

  await publishPoint(phoneA);

  await expect
    .poll(phoneA.listObjects)
    .toMatchObject([{ name: 'Camp', groupId: null }]);
  expect(phoneA.core.toasts.store.getState().toast.text).toContain(
    'limit of 20,000'
  );
});

it('withdraws an object from the group and keeps a copy', async () => {
  const point = await sharePoint();

  await phoneA.objects.updateObject(point, { groupId: null });
  await waitUntil(
    () => phoneB.listObjects().length === 0 && phoneA.countPending() === 0
  );

  expect(phoneA.listObjects()).toMatchObject([{ name: 'Camp', groupId: null }]);
});

it('republishes an object that a restored backup lacks', async () => {
  const { id } = await sharePoint();
  await server.database.delete(groupObjects).where(eq(groupObjects.id, id));

  await resetSyncEpoch(server.database);

  await expect.poll(() => listServerRows(leader)).toMatchObject([{ id }]);
});

describe('the end of a membership or session', () => {
  async function signOutWithPendingPoint() {
    phoneB.network.disconnect();
    await publishPoint(phoneB);
    await phoneB.account.signOut();
    phoneB.restoreNetwork();
  }

  it('leaves a removed member local copies with new ids', async () => {
    const point = await sharePoint();

    await server.sendRequest(`DELETE /group/members/${member.userId}`, leader);

    await expect
      .poll(phoneB.listObjects)
      .toMatchObject([{ name: 'Camp', groupId: null }]);
    expect(phoneB.listObjects()[0].id).not.toBe(point.id);
  });

  it('leaves local copies after the account is deleted', async () => {
    await sharePoint();

    await phoneB.group.deleteAccount(phoneB.account.store.getState().session);

    expect(phoneB.listObjects()).toMatchObject([
      { name: 'Camp', groupId: null },
    ]);
  });

  it('sends a pending publish after the next sign-in', async () => {
    await signOutWithPendingPoint();

    await phoneB.signIn(server, member);

    await expect.poll(() => listNames(phoneA)).toEqual(['Camp']);
  });

  it('sends no pending publish to another group', async () => {
    const outsider = await server.signInLeader();
    await signOutWithPendingPoint();

    await phoneB.signIn(server, outsider);
    await phoneB.objects.addPoint(
      { lat: 1, lon: 2 },
      { name: 'Own', groupId: outsider.groupId }
    );
    await waitUntil(() => phoneB.network.answeredVersions.length > 0);

    expect(phoneB.listObjects()[0]).toMatchObject({
      name: 'Camp',
      groupId: leader.groupId,
    });
    expect(await listServerRows(outsider)).toMatchObject([
      { object: { name: 'Own' } },
    ]);
  });
});
