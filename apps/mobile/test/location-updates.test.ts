import { waitFor } from '@testing-library/react-native';

import { createToasts } from '@/core/toasts/toasts';
import { createLocationFeature } from '@/features/location/create-location-feature';
import { isFixFresh } from '@/features/location/domain/fix';

import { FakeLocationProvider } from '../../../dev/fakes/fake-location-provider';
import { buildFix } from './support/builders';

let provider;
let location;

beforeEach(async () => {
  provider = new FakeLocationProvider();
  location = createLocationFeature({
    locationProvider: provider,
    clock: Date,
    toasts: createToasts(),
  });
  await location.setForeground(true);
});

describe('background updates', () => {
  beforeEach(() => location.holdBackgroundUpdates('recording'));

  it('continue while another subscriber holds them', async () => {
    await location.holdBackgroundUpdates('guidance');

    await location.releaseBackgroundUpdates('recording');

    expect(provider.hasBackgroundUpdates).toBe(true);
  });

  it('stop when the last subscriber releases them', async () => {
    await location.releaseBackgroundUpdates('recording');

    expect(provider.hasBackgroundUpdates).toBe(false);
  });

  it('restart when the app is opened after the system ended them', async () => {
    await location.setForeground(false);
    provider.hasBackgroundUpdates = false;

    await location.setForeground(true);

    expect(provider.hasBackgroundUpdates).toBe(true);
  });

  it('restart when location services are switched on again', async () => {
    provider.access = 'services-off';
    provider.hasBackgroundUpdates = false;
    await location.refreshAccess();

    provider.access = 'granted';
    await location.refreshAccess();

    expect(provider.hasBackgroundUpdates).toBe(true);
  });
});

it('does not start the task while the app is in the background', async () => {
  await location.setForeground(false);

  await location.holdBackgroundUpdates('guidance');

  expect(provider.hasBackgroundUpdates).toBe(false);
});

describe('ensureAccess with an undetermined permission', () => {
  let pendingAccess;

  beforeEach(async () => {
    provider.access = 'undetermined';
    pendingAccess = location.ensureAccess('recording');
    await location.refreshAccess();
  });

  it('gives the reason before the system dialog', () => {
    expect(location.store.getState()).toMatchObject({
      access: 'undetermined',
      accessPrompt: { type: 'reason', action: 'recording' },
    });
  });

  it('requests the permission when the reason is dismissed', async () => {
    location.dismissAccessPrompt();

    expect(await pendingAccess).toBe(true);
  });

  it('explains a refusal in the system dialog', async () => {
    jest.spyOn(provider, 'requestPermission').mockResolvedValue();

    location.dismissAccessPrompt();
    await pendingAccess;

    expect(location.store.getState().accessPrompt.type).toBe('refusal');
  });
});

describe('a delayed batch that arrives after a newer foreground fix', () => {
  const delayedFix = buildFix({ timeMs: Date.now() - 60_000 });
  const newerFix = buildFix();
  let listener;

  beforeEach(async () => {
    listener = jest.fn();
    location.fixStream.subscribe(listener);
    await location.holdBackgroundUpdates('recording');
    provider.emitForegroundFix(newerFix);
    await provider.emitBackgroundFixes([delayedFix]);
  });

  it('does not replace the displayed fix', () => {
    expect(location.store.getState().fix).toBe(newerFix);
  });

  it('is the only source of the listeners', () => {
    expect(listener.mock.calls).toEqual([[delayedFix]]);
  });
});

describe('a subscription that the system ends', () => {
  async function endSubscription(method) {
    await location.setForeground(false);
    const watch = jest.spyOn(provider, method);
    await location.setForeground(true);
    provider.emitCompassReading({ headingDeg: 90, northReference: 'true' });
    const [, onEnd] = watch.mock.lastCall;
    onEnd();
  }

  it('leaves no outdated heading', async () => {
    await endSubscription('watchCompass');

    expect(location.store.getState().headingDeg).toBeNull();
  });

  it.each(['watchFixes', 'watchCompass'])(
    'is restarted through %s by the next refresh',
    async (method) => {
      await endSubscription(method);

      await location.refreshAccess();

      expect(provider[method]).toHaveBeenCalledTimes(2);
    }
  );
});

it('displays new fixes after the clock is set back', () => {
  const fix = buildFix();
  provider.emitFix(buildFix({ timeMs: Date.now() + 3_600_000 }));

  provider.emitFix(fix);

  expect(location.store.getState().fix).toBe(fix);
});

it('keeps a fix old when a clock that was set back reaches its time', async () => {
  const timeMs = Date.now() + 3_600_000;
  provider.emitFix(buildFix({ timeMs }));

  await location.refreshAccess();

  expect(isFixFresh(location.store.getState().fix, timeMs)).toBe(false);
});

it('delivers a whole batch while another listener is pending', async () => {
  const fixes = [buildFix({ timeMs: 1000 }), buildFix({ timeMs: 2000 })];
  const listener = jest.fn();
  location.fixStream.subscribe(() => new Promise(jest.fn()));
  location.fixStream.subscribe(listener);

  void location.fixStream.publishFixes(fixes);

  await waitFor(() => expect(listener).toHaveBeenCalledTimes(2));
});
