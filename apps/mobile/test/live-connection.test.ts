import { palettes } from '@northing/design';
import { screen } from 'expo-router/testing-library';

import { Badge } from '@/core/components/badge';

import { buildPositionEvent } from './support/builders';
import {
  advanceTime,
  emitFix,
  pressControl,
  runAction,
} from './support/render-app';
import { createSignedInDevice, renderLiveApp } from './support/render-live-app';

const MINUTE_MS = 60_000;

function buildAgedPositionEvent(ageMs, overrides) {
  const at = new Date(Date.now() - ageMs).toISOString();
  return buildPositionEvent({ at, ...overrides });
}

// test/integration/position-sync.test.ts joins both halves on the real server.
describe('acceptance check 9: a member moves', () => {
  it('sends the move after one interval', async () => {
    const device = await createSignedInDevice();
    const { services, socket } = await renderLiveApp(device);
    await runAction(() => services.group.setSharing(true));
    await emitFix(device, { lat: 59.91 });

    await advanceTime(15_000);
    await emitFix(device, { lat: 59.9102 });

    expect(socket.sentEvents.at(-1).lat).toBe(59.9102);
  });

  it("moves the icon on a teammate's map within a second", async () => {
    const { socket } = await renderLiveApp(await createSignedInDevice());
    await runAction(() => socket.emitEvent(buildPositionEvent({ lat: 59.91 })));
    await advanceTime(15_000);

    await runAction(() =>
      socket.emitEvent(buildPositionEvent({ lat: 59.9102 }))
    );
    await advanceTime(1000);

    expect(screen.getByLabelText(/^Alex/).props.coordinate.latitude).toBe(
      59.9102
    );
  });
});

describe('acceptance check 10: the server stops sending', () => {
  it('shows stale after 60 s', async () => {
    await renderLiveApp(await createSignedInDevice());

    await advanceTime(60_000);

    expect(screen.getByText('Stale')).toBeOnTheScreen();
  });

  it('shows live when sending resumes', async () => {
    const { socket } = await renderLiveApp(await createSignedInDevice());
    await advanceTime(60_000);

    await runAction(() => socket.emitEvent(buildPositionEvent()));

    expect(screen.getByText('Live')).toBeOnTheScreen();
  });
});

it('shows an expired subscription as the reason for disconnecting', async () => {
  const { socket } = await renderLiveApp(
    await createSignedInDevice(),
    '/server'
  );

  await runAction(() => socket.emitClose(4403));

  expect(screen.getByText('Disconnected')).toBeOnTheScreen();
  expect(screen.getByText(/^Subscription expired/)).toBeOnTheScreen();
});

it('leads from the map to sign-in after the session is revoked', async () => {
  const { socket } = await renderLiveApp(await createSignedInDevice());
  await runAction(() => socket.emitClose(4401));

  await pressControl('Signed out');

  expect(screen).toHavePathname('/server');
});

describe('teammates on the map', () => {
  let socket;

  beforeEach(async () => {
    ({ socket } = await renderLiveApp(await createSignedInDevice()));
  });

  async function emitEvent(event) {
    await runAction(() => socket.emitEvent(event));
    await advanceTime(1000);
  }

  it('labels a marker with the age of its fix', async () => {
    await emitEvent(buildAgedPositionEvent(2 * MINUTE_MS));

    expect(screen.getByLabelText('Alex, 2 min')).toBeOnTheScreen();
  });

  it('measures the age on the clock of the server', async () => {
    await runAction(() => socket.emitHeartbeat(Date.now() - 60 * MINUTE_MS));
    await runAction(() => socket.emitHeartbeat(Date.now() - 60 * MINUTE_MS));

    await emitEvent(buildAgedPositionEvent(62 * MINUTE_MS));

    expect(screen.getByLabelText('Alex, 2 min')).toBeOnTheScreen();
  });

  it('does not take one delayed heartbeat for a change of the clock', async () => {
    await runAction(() => socket.emitHeartbeat(Date.now() - 20 * MINUTE_MS));

    await emitEvent(buildAgedPositionEvent(20 * MINUTE_MS));

    expect(screen.getByLabelText('Alex, 20 min')).toBeOnTheScreen();
  });

  it('greys a marker after 5 minutes', async () => {
    await emitEvent(buildAgedPositionEvent(5 * MINUTE_MS - 5000));

    await advanceTime(6000);

    const badge = screen.getByLabelText(/^Alex/).findByType(Badge);
    expect(badge.props.fillColor).toBe(palettes.light.stale);
  });

  it('hides a marker after 30 minutes', async () => {
    await emitEvent(buildAgedPositionEvent(30 * MINUTE_MS - 5000));
    const marker = screen.getByLabelText(/^Alex/);

    await advanceTime(6000);

    expect(marker).not.toBeOnTheScreen();
  });

  it('does not move a marker to an older fix', async () => {
    await emitEvent(buildAgedPositionEvent(0, { lat: 60 }));

    await emitEvent(buildAgedPositionEvent(MINUTE_MS, { lat: 61 }));

    expect(screen.getByLabelText(/^Alex/).props.coordinate.latitude).toBe(60);
  });
});
