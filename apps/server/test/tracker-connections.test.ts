import { TCP_TRACKER_PROTOCOLS } from '@northing/protocol';
import { sql } from 'drizzle-orm';
import {
  afterAll,
  beforeAll,
  beforeEach,
  expect,
  it,
  onTestFinished,
} from 'vitest';

import { grantSubscription } from '../src/features/groups/subscriptions';
import { positions } from '../src/features/positions/position-tables';
import { createTestServer } from './test-server';
import {
  connectDevice,
  createTrackerGroup,
  createUniqueImei,
  FREE_TRACKER_PORTS,
} from './test-tracker';
import { buildFix, DEVICE_ENCODERS } from './tracker-frames';

const TELTONIKA_REJECTION = Buffer.of(0);

let server;
let group;
beforeAll(async () => {
  server = await createTestServer(FREE_TRACKER_PORTS);
});
beforeEach(async () => {
  group = await createTrackerGroup(server);
});
afterAll(() => server.close());

async function logInDevice(protocol) {
  const device = await connectDevice(server, group, protocol);
  await device.logIn();
  return device;
}

it.each(TCP_TRACKER_PROTOCOLS)(
  'stores nothing from an unregistered %s device',
  async (protocol) => {
    const { encodeLogin, encodeReport } = DEVICE_ENCODERS[protocol];
    const imei = createUniqueImei();
    const device = await connectDevice(server, group, protocol);
    const rowCount = await server.database.$count(positions);

    device.socket.write(
      Buffer.concat([encodeLogin(imei), encodeReport(imei, buildFix())])
    );
    await device.waitForClose();

    expect(await server.database.$count(positions)).toBe(rowCount);
  }
);

it('rejects a connected device after its removal', async () => {
  const device = await logInDevice('teltonika');

  await server.sendRequest(
    `DELETE /group/trackers/${group.tracker.id}`,
    group.leader
  );

  await expect.poll(device.logIn).toEqual(TELTONIKA_REJECTION);
});

it('rejects a connected device after the subscription ends', async () => {
  const device = await logInDevice('teltonika');

  await grantSubscription(server.database, {
    ...group.leader,
    endsAt: new Date(0),
  });

  await expect.poll(device.logIn).toEqual(TELTONIKA_REJECTION);
});

it('does not acknowledge records whose commit fails', async () => {
  const device = await logInDevice('teltonika');
  await server.database.execute(
    sql`alter table positions add constraint refuse_rows check (false) not valid`
  );
  onTestFinished(() =>
    server.database.execute(
      sql`alter table positions drop constraint refuse_rows`
    )
  );

  device.writeReport(buildFix());
  await device.waitForClose();

  expect(device.replies).toEqual([]);
});

it('acknowledges a packet after the device has finished sending', async () => {
  const device = await logInDevice('teltonika');

  device.writeReport(buildFix());
  device.socket.end();
  await device.waitForClose();

  expect(device.replies).toEqual([Buffer.of(0, 0, 0, 1)]);
});

it('closes the previous connection of a device', async () => {
  const previousDevice = await logInDevice('gt06');

  await logInDevice('gt06');

  await expect.poll(() => previousDevice.socket.closed).toBe(true);
});

it.each(TCP_TRACKER_PROTOCOLS)(
  'serves a %s device after garbage on another connection',
  async (protocol) => {
    const device = await logInDevice(protocol);
    const otherClient = await connectDevice(server, group, protocol);

    otherClient.socket.write(Buffer.alloc(100_000, 'garbage'));
    await otherClient.waitForClose();
    device.writeReport(buildFix());

    await expect.poll(group.readHistory).toHaveLength(1);
  }
);
