import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { grantSubscription } from '../src/features/groups/subscriptions';
import { trackers } from '../src/features/trackers/tracker-tables';
import { runEntryPoint } from './run-entry-point';
import { createTestServer } from './test-server';
import { openTestSocket } from './test-socket';
import {
  createTrackerGroup,
  createUniqueImei,
  postTracker,
} from './test-tracker';

let server;
beforeAll(async () => {
  server = await createTestServer({
    H02_PORT: '0',
    PUBLIC_URL: 'https://northing.test/',
  });
});
afterAll(() => server.close());

describe('POST /group/trackers', () => {
  it('adds the tracker to the group', async () => {
    const { leader, tracker, readTracker } = await createTrackerGroup(server);

    expect(await readTracker()).toEqual({
      id: tracker.id,
      imei: tracker.imei,
      name: 'Truck',
      icon: 'truck',
      groupId: leader.groupId,
      lastSeenAt: null,
      lastContactAt: null,
    });
  });

  it.each([
    ['IMEI: 01-234567-890123-4', '012345678901234'],
    [' 917 000 0001 ', '9170000001'],
  ])('reads %s as %s', async (imei, expected) => {
    const { body } = await postTracker(server, await server.signInLeader(), {
      imei,
    });

    expect(body.imei).toBe(expected);
  });

  it.each(['35999900000001', '3599990000000100', '35999900000001O', ''])(
    'refuses the IMEI "%s"',
    async (imei) => {
      const { status } = await postTracker(
        server,
        await server.signInLeader(),
        { imei }
      );

      expect(status).toBe(400);
    }
  );

  it('refuses an IMEI that another group has', async () => {
    const { tracker } = await createTrackerGroup(server);

    const { body } = await postTracker(server, await server.signInLeader(), {
      imei: tracker.imei,
    });

    expect(body.code).toBe('imei-in-use');
  });

  it('refuses a group without a subscription', async () => {
    const leader = await server.signInLeader();
    await grantSubscription(server.database, {
      ...leader,
      endsAt: new Date(0),
    });

    expect((await postTracker(server, leader)).body.code).toBe(
      'subscription-expired'
    );
  });

  it('refuses the 1,001st tracker', async () => {
    const leader = await server.signInLeader();
    await server.database.insert(trackers).values(
      Array.from({ length: 1000 }, () => ({
        id: randomUUID(),
        imei: createUniqueImei(),
        groupId: leader.groupId,
        name: 'Crate',
        icon: 'cargo',
      }))
    );

    expect((await postTracker(server, leader)).body.code).toBe('tracker-limit');
  });
});

it('withholds the IMEI from a member', async () => {
  const { leader } = await createTrackerGroup(server);

  const { body } = await server.sendRequest(
    'GET /group',
    await server.signInMember(leader)
  );

  expect(body.trackers).toMatchObject([{ name: 'Truck', imei: null }]);
});

it('lists only the enabled listeners as endpoints', async () => {
  const { body } = await server.sendRequest(
    'GET /group/tracker-endpoints',
    await server.signInLeader()
  );

  expect(body).toEqual({
    host: 'northing.test',
    listeners: [{ protocol: 'h02', port: expect.any(Number) }],
    osmandUrl: 'https://northing.test/trackers/osmand',
  });
});

describe('DELETE /group/trackers/:id', () => {
  it('sends member-removed to the group', async () => {
    const { leader, tracker } = await createTrackerGroup(server);
    const socket = await openTestSocket(server, leader);

    await server.sendRequest(`DELETE /group/trackers/${tracker.id}`, leader);

    expect(await socket.waitForEvent({ type: 'member-removed' })).toMatchObject(
      { entityId: tracker.id }
    );
  });
});

it('frees an IMEI with release-tracker', async () => {
  const { imei } = (await createTrackerGroup(server)).tracker;

  await runEntryPoint('admin', {
    args: ['release-tracker', imei],
    environment: server.environment,
  });

  expect(
    (await postTracker(server, await server.signInLeader(), { imei })).status
  ).toBe(200);
});
