import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';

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

let phone;
let leaderPhone;
let startBackgroundUpdates;

beforeEach(async () => {
  const leader = await server.signInLeader();
  const member = await server.signInMember(leader);
  phone = await startPhone(server, member);
  leaderPhone = await startPhone(server, leader);
  startBackgroundUpdates = vi.spyOn(
    phone.device.locationProvider,
    'startBackgroundUpdates'
  );
});

describe('an emergency without coverage, a fix or position sharing', () => {
  beforeEach(async () => {
    phone.network.disconnect();
    await raiseEmergency(phone);
  });

  it('starts the location task', async () => {
    await expect.poll(() => startBackgroundUpdates).toHaveBeenCalledOnce();
  });

  it('stops the location task when the server has its position', async () => {
    await emitFixWithScreenOff(phone);
    const stopBackgroundUpdates = vi.spyOn(
      phone.device.locationProvider,
      'stopBackgroundUpdates'
    );

    await sendPendingObjects(phone);

    await expect.poll(() => stopBackgroundUpdates).toHaveBeenCalledOnce();
  });

  it('gets the first fix after a restart', async () => {
    await phone.restart();

    await emitFixWithScreenOff(phone);

    await expect
      .poll(phone.listObjects)
      .toMatchObject([{ coords: [{ lat: 7 }], note: '' }]);
  });

  it('states the accuracy of an approximate fix', async () => {
    await emitFixWithScreenOff(phone, { accuracyM: 800 });

    expect(phone.listObjects()[0].note).toBe('Rough position, ±800 m');
  });

  it('keeps a written note when the first fix arrives', async () => {
    const [emergency] = phone.listObjects();
    await phone.objects.updateObject(emergency, { note: 'Broken leg' });

    await emitFixWithScreenOff(phone);

    await expect
      .poll(phone.listObjects)
      .toMatchObject([{ coords: [{ lat: 7 }], note: 'Broken leg' }]);
  });

  it('states the accuracy of an approximate fix beside a written note', async () => {
    const [emergency] = phone.listObjects();
    await phone.objects.updateObject(emergency, { note: 'Broken leg' });

    await emitFixWithScreenOff(phone, { accuracyM: 800 });

    expect(phone.listObjects()[0].note).toBe(
      'Rough position, ±800 m. Broken leg'
    );
  });

  it('gets a fix that the system delivers late', async () => {
    phone.clockErrorMs = 5 * 60_000;

    await emitFixWithScreenOff(phone, { timeMs: Date.now() + 60_000 });

    expect(phone.listObjects()).toMatchObject([
      { coords: [{ lat: 7 }], note: '' },
    ]);
  });

  it('gets a fix after the clock is set back', async () => {
    phone.clockErrorMs = -3600_000;

    await emitFixWithScreenOff(phone, { timeMs: phone.device.clock.now() });

    expect(phone.listObjects()).toMatchObject([
      { coords: [{ lat: 7 }], note: '' },
    ]);
  });

  it('gets a fix that is dated before it, with the age', async () => {
    await emitFixWithScreenOff(phone, { timeMs: Date.now() - 9.9 * 60_000 });

    expect(phone.listObjects()).toMatchObject([
      {
        coords: [{ lat: 7 }],
        note: 'Last known position, 10 min before the alert',
      },
    ]);
  });
});

it('does not present a fix as current after the clock is set back', async () => {
  phone.device.locationProvider.emitFix(buildFix());
  phone.clockErrorMs = -3600_000;

  await raiseEmergency(phone);

  expect(phone.listObjects()[0].note).toBe('Last known position, age unknown');
});

describe('an emergency whose approximate position was made precise', () => {
  beforeEach(async () => {
    phone.device.locationProvider.emitFix(
      buildFix({ accuracyM: 800, timeMs: Date.now() - 1000 })
    );
    await raiseAndDeliverEmergency(phone, leaderPhone);
    leaderPhone.network.disconnect();
    await emitFixWithScreenOff(phone);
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
    await editEmergency(leaderPhone, { coords: [{ lat: 8, lon: 8 }] });
    await waitUntil(() => phone.listObjects()[0].coords[0].lat === 8);

    await phone.location.fixStream.publishFixes([buildFix()]);

    expect(phone.listObjects()).toMatchObject([{ coords: [{ lat: 8 }] }]);
  });
});

describe('a delivered emergency whose sender has no fix and is offline', () => {
  beforeEach(async () => {
    await raiseAndDeliverEmergency(phone, leaderPhone);
    phone.network.disconnect();
  });

  it.each([
    [{ note: 'Team 2 is coming' }, 'Team 2 is coming'],
    [{ name: 'Casualty' }, ''],
    [{ coords: [{ lat: 8, lon: 8 }] }, ''],
  ])(
    'keeps its only fix although the edit %j supersedes it',
    async (changes, note) => {
      await editEmergency(leaderPhone, changes);
      await emitFixWithScreenOff(phone);

      await sendPendingObjects(phone);

      await expect
        .poll(leaderPhone.listObjects)
        .toMatchObject([{ coords: [{ lat: 7 }], note }]);
    }
  );
});
