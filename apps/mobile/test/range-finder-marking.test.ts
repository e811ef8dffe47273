import { calculateBearingDeg, calculateDistanceM } from '@northing/geo';
import { screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';

import { listObjects } from './support/object-actions';
import {
  emitFix,
  enterText,
  pressControl,
  restartApp,
  runAction,
} from './support/render-app';
import {
  renderPairedRangeFinder,
  renderRangeFinder,
} from './support/render-range-finder';

const OBSERVER = { lat: 60, lon: 10 };

/** Marks the target, and returns where it lies from `OBSERVER`. */
async function markTarget(services) {
  await pressControl('Mark target');
  const [target] = listObjects(services)[0].coords;
  return {
    distanceM: calculateDistanceM(OBSERVER, target),
    bearingDeg: calculateBearingDeg(OBSERVER, target),
  };
}

describe('acceptance check 8: a reading of 1000 m, 90° and 0°', () => {
  it('stores a point 1000 m due east', async () => {
    const { device, rangeFinder } = await renderPairedRangeFinder();
    await pressControl('True north', 'radio');
    await emitFix(device, { ...OBSERVER, accuracyM: 5 });

    await runAction(() =>
      rangeFinder.emitText(
        '$PLTIT,HV,1000.00,M,90.00,D,0.00,D,1000.00,M*5E\r\n'
      )
    );
    await pressControl('Mark target');

    // At 60° N on the sphere, 1000 m are 0.017986° of longitude.
    expect(listObjects(await restartApp(device))).toMatchObject([
      {
        kind: 'point',
        name: 'Target 1',
        source: 'lrf',
        coords: [
          { lat: expect.closeTo(60, 5), lon: expect.closeTo(10.017986, 5) },
        ],
      },
    ]);
  });
});

it('takes a missing azimuth from the compass of the phone', async () => {
  const { device, services, emitShot } = await renderPairedRangeFinder({
    deviceName: 'TP200i',
  });
  await emitFix(device, OBSERVER);
  await emitShot();
  await runAction(() =>
    device.locationProvider.emitCompassReading({
      headingDeg: 215,
      northReference: 'true',
    })
  );

  await pressControl('Use phone compass');

  expect((await markTarget(services)).bearingDeg).toBeCloseTo(215);
});

describe('a marked reading', () => {
  let app;

  beforeEach(async () => {
    app = await renderPairedRangeFinder();
    await emitFix(app.device);
    await app.emitShot();
    await pressControl('Mark target');
  });

  it('cannot be marked again', () => {
    expect(screen.queryByRole('button', { name: 'Mark target' })).toBeNull();
  });

  it('is replaced by the next shot', async () => {
    await app.emitShot();

    await pressControl('Mark target');

    expect(listObjects(app.services)).toHaveLength(2);
  });
});

describe('refusal', () => {
  async function expectRefusal(services, reason) {
    await pressControl('Mark target');
    expect(services.core.toasts.store.getState().toast.text).toMatch(reason);
    expect(listObjects(services)).toEqual([]);
  }

  it('names a missing reading', async () => {
    await expectRefusal(
      (await renderPairedRangeFinder()).services,
      'No reading'
    );
  });

  it('names an inaccurate fix', async () => {
    const { device, services, emitShot } = await renderPairedRangeFinder();
    await emitFix(device, { accuracyM: 51 });
    await emitShot();

    await expectRefusal(services, 'worse than 50 m');
  });

  it('names denied location access beside the reading', async () => {
    const { device, services, emitShot } = await renderPairedRangeFinder();
    device.locationProvider.access = 'denied';
    await runAction(services.location.refreshAccess);

    await emitShot();

    expect(screen.getByText(/needs your precise location/)).toBeOnTheScreen();
  });

  it('offers the settings if location is denied', async () => {
    const { device, services, emitShot } = await renderPairedRangeFinder();
    await emitFix(device);
    await emitShot();
    device.locationProvider.access = 'denied';

    await pressControl('Mark target');

    expect(
      screen.getByRole('button', { name: 'Open settings' })
    ).toBeOnTheScreen();
    expect(listObjects(services)).toEqual([]);
  });

  it('shows the upgrade prompt if the free tier is full', async () => {
    const { device, services, emitShot } = await renderPairedRangeFinder({
      isLicensed: false,
    });
    await runAction(() =>
      Array.from({ length: 10 }, () => services.objects.addPoint(OBSERVER))
    );
    await emitFix(device);
    await emitShot();

    await pressControl('Mark target');

    expect(services.core.toasts.store.getState().upgradeReason).toMatch('10');
    expect(listObjects(services)).toHaveLength(10);
  });
});

describe('a typed reading', () => {
  it('marks a target without a device', async () => {
    const { device, services } = await renderRangeFinder();
    await emitFix(device, OBSERVER);
    await pressControl('Type in', 'radio');

    await enterText('Distance', '500');
    await pressControl('Yards', 'radio');
    await enterText('Azimuth', '180,5');
    await pressControl('True north', 'radio');

    expect(await markTarget(services)).toEqual({
      distanceM: expect.closeTo(457.2),
      bearingDeg: expect.closeTo(180.5),
    });
  });

  it('shows the error of a field', async () => {
    await renderRangeFinder();
    await pressControl('Type in', 'radio');

    await enterText('Azimuth', '400');
    await pressControl('Mark target');

    expect(screen.getByText('Type degrees from 0 to 360.')).toBeOnTheScreen();
  });

  it('focuses the first invalid field', async () => {
    await renderRangeFinder();
    await pressControl('Type in', 'radio');
    await enterText('Distance', '500');

    await pressControl('Mark target');

    const focusedInput = TextInput.prototype.focus.mock.contexts.at(-1);
    expect(focusedInput.props['aria-label']).toBe('Azimuth');
  });

  it('is kept when the screen is closed', async () => {
    await renderRangeFinder();
    await pressControl('Type in', 'radio');
    await enterText('Distance', '500');

    await pressControl('Back');
    await pressControl('Range finder');

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('500');
  });
});
