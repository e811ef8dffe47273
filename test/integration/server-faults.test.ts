import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { buildFix } from '../../apps/mobile/test/support/builders';
import {
  startAdditionalProcess,
  startAdditionalServer,
} from '../../apps/server/test/additional-server';
import { startTcpProxy } from '../../apps/server/test/tcp-proxy';
import { createTestServer } from '../../apps/server/test/test-server';
import { openTestSocket } from '../../apps/server/test/test-socket';
import { createPhone, startPhone, waitUntil } from './start-phone';

const POINT_COUNT = 50;

const server = await createTestServer();
afterAll(server.close);

let leader;
let member;

beforeEach(async () => {
  leader = await server.signInLeader();
  member = await server.signInMember(leader);
});

function publishPoint(phone) {
  return phone.objects.addPoint(
    { lat: 44, lon: -103 },
    { name: 'Camp', groupId: leader.groupId }
  );
}

function getConnectionState(phone) {
  return phone.group.store.getState().connection;
}

/** Kills `serverProcess` when it has acknowledged some of the phone's queue. */
async function killDuringPublishing(serverProcess, phone) {
  phone.network.disconnect();
  for (let index = 0; index < POINT_COUNT; index++) await publishPoint(phone);
  phone.restoreNetwork();
  await waitUntil(() => phone.network.answeredVersions.length > 0);
  await serverProcess.stop('SIGKILL');
}

describe('kill -9 during publishing', () => {
  it('loses no acknowledged object', async () => {
    const serverProcess = await startAdditionalProcess(server);
    const phone = await startPhone(serverProcess, leader);

    await killDuringPublishing(serverProcess, phone);

    const socket = await openTestSocket(server, member);
    expect(socket.listEvents('object').map(({ object }) => object.id)).toEqual(
      expect.arrayContaining(phone.network.answeredVersions.map(({ id }) => id))
    );
  });

  it('gives another phone every object once after the restart', async () => {
    const serverProcess = await startAdditionalProcess(server);
    const sender = await startPhone(serverProcess, leader);
    const receiver = await startPhone(serverProcess, member);
    await killDuringPublishing(serverProcess, sender);

    await startAdditionalProcess(server, {
      PORT: new URL(serverProcess.baseUrl).port,
    });
    sender.restoreNetwork();
    receiver.restoreNetwork();
    await waitUntil(() => sender.countPending() === 0);

    await expect.poll(() => receiver.listObjects().length).toBe(POINT_COUNT);
  });

  it('of one of two processes delivers every object through the other', async () => {
    const serverProcess = await startAdditionalProcess(server);
    const loadBalancer = await startTcpProxy(serverProcess.baseUrl);
    const sender = await startPhone(
      { ...server, baseUrl: loadBalancer.url },
      leader
    );
    const receiver = await startPhone(server, member);

    await killDuringPublishing(serverProcess, sender);
    loadBalancer.changeTarget(server.baseUrl);
    await waitUntil(() => sender.countPending() === 0);

    await expect.poll(() => receiver.listObjects().length).toBe(POINT_COUNT);
  });
});

describe('PostgreSQL unreachable', () => {
  let proxy;
  let phone;
  let teammatePhone;

  beforeEach(async () => {
    proxy = await startTcpProxy(server.environment.DATABASE_URL);
    const affectedServer = await startAdditionalServer(server, {
      DATABASE_URL: proxy.url,
    });
    phone = await startPhone(affectedServer, leader);
    teammatePhone = await startPhone(affectedServer, member);
    await phone.group.setSharing(true);
    proxy.disconnect();
  });

  it('shows the server as unreachable, not the user as signed out', async () => {
    await expect
      .poll(() => getConnectionState(phone))
      .toEqual({ status: 'disconnected', reason: 'unreachable' });
  });

  it('delivers an object of the outage when PostgreSQL is back', async () => {
    await publishPoint(phone);
    await waitUntil(() => getConnectionState(phone).status !== 'live');

    proxy.restore();

    await expect
      .poll(teammatePhone.listObjects)
      .toMatchObject([{ name: 'Camp' }]);
  });

  it('delivers a position of the outage when PostgreSQL is back', async () => {
    await waitUntil(() => getConnectionState(phone).status !== 'live');
    phone.device.locationProvider.emitFix(buildFix({ lat: 12 }));

    proxy.restore();

    await expect.poll(() => teammatePhone.getReport(leader)?.lat).toBe(12);
  });
});

describe('SMTP down', () => {
  let proxy;
  let requestCode;

  beforeEach(async () => {
    proxy = await startTcpProxy(server.inbox.smtpUrl);
    proxy.disconnect();
    const { baseUrl } = await startAdditionalServer(server, {
      SMTP_URL: proxy.url,
    });
    const phone = await createPhone();
    requestCode = () =>
      phone.account.requestCode({ baseUrl, email: leader.email });
  });

  it('tells the user that the code was not sent', async () => {
    expect((await requestCode()).error).toMatchObject({
      textKey: 'serverError.mail-unavailable',
    });
  });

  it('sends the code when SMTP is back', async () => {
    await requestCode();

    proxy.restore();

    expect((await requestCode()).isOk()).toBe(true);
  });
});
