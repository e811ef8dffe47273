import { createServices } from '@/create-services';
import {
  getTarget,
  reverseDirection,
  targetPreviousWaypoint,
} from '@/features/routes/domain/guidance';

import { buildFix } from './support/builders';
import { buildPosition, buildRoute } from './support/route-builders';
import { createTestDevice } from './support/test-device';

// No test in this file mounts a screen.

const [GATE, SADDLE, HUT] = buildRoute().waypoints;
const FORD = { ...buildPosition(200, 500), name: 'Ford' };

let device;
let routes;
let location;

async function startProcess() {
  ({ routes, location } = await createServices(device));
}

async function followRoute(route) {
  await routes.saveRoute(route);
  await routes.guidanceController.followRoute(route);
  await jest.advanceTimersByTimeAsync(1);
}

async function emitFixAt(eastM, northM, overrides) {
  device.locationProvider.emitFix(
    buildFix({ ...buildPosition(eastM, northM), ...overrides })
  );
  await jest.advanceTimersByTimeAsync(1000);
}

function getGuidance() {
  return routes.guidanceController.store.getState().guidance;
}

function getTargetName() {
  return getTarget(getGuidance()).name;
}

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createTestDevice();
  await startProcess();
  await location.setForeground(true);
});

describe('with the screen off, between Gate and Saddle', () => {
  beforeEach(async () => {
    await followRoute(buildRoute());
    await location.setForeground(false);
    await emitFixAt(0, 0);
    device.guidanceSignals.length = 0;
  });

  it.each([
    [25.5, 'Saddle'],
    [24.5, 'Hut'],
  ])('at %d m from Saddle, targets %s', async (distanceM, expected) => {
    await emitFixAt(0, 1000 - distanceM);

    expect(getTargetName()).toBe(expected);
  });

  it('signals a reached waypoint once', async () => {
    await emitFixAt(0, 990);
    await emitFixAt(0, 1000);

    expect(device.guidanceSignals).toEqual(['reached']);
  });

  it('signals an overshot waypoint once', async () => {
    await emitFixAt(-60, 1050);
    await emitFixAt(-60, 1060);

    expect(device.guidanceSignals).toEqual(['overshot']);
  });

  it('ignores a fix older than 30 s', async () => {
    await jest.advanceTimersByTimeAsync(60_000);

    await emitFixAt(0, 1000, { timeMs: Date.now() - 31_000 });

    expect(getTargetName()).toBe('Saddle');
  });

  it('ignores a fix that is accurate to only 500 m', async () => {
    await emitFixAt(0, 1000, { accuracyM: 500 });

    expect(getTargetName()).toBe('Saddle');
  });

  it.each([
    ['beside the leg', 200, 600, 'approaching'],
    ['abeam of Saddle', -60, 1000, 'approaching'],
    ['beyond Saddle', -60, 1030, 'overshot'],
    ['across the inside of the turn', 150, 950, 'overshot'],
  ])('classifies a fix %s', async (_location, eastM, northM, expected) => {
    await emitFixAt(eastM, northM);

    expect(getGuidance().status).toBe(expected);
  });

  it('keeps a previous waypoint as the target while standing at it', async () => {
    routes.guidanceController.updateGuidance(targetPreviousWaypoint);

    await emitFixAt(0, 5);

    expect(getTargetName()).toBe('Gate');
  });

  it('advances from a previous waypoint on returning to it', async () => {
    routes.guidanceController.updateGuidance(targetPreviousWaypoint);

    await emitFixAt(0, 100);
    await emitFixAt(0, 5);

    expect(getTargetName()).toBe('Saddle');
  });

  it('advances after the system restarts the process', async () => {
    await startProcess();

    await emitFixAt(0, 500);
    await emitFixAt(0, 1000);

    expect(getTargetName()).toBe('Hut');
  });

  it('advances although the progress cannot be stored', async () => {
    jest
      .spyOn(device.keyValueStorage, 'setItem')
      .mockRejectedValue(new Error('disk is full'));

    await emitFixAt(0, 1000);

    expect(getTargetName()).toBe('Hut');
  });

  it('stops background updates on arrival', async () => {
    await emitFixAt(0, 1000);
    await emitFixAt(1000, 1000);

    expect(device.locationProvider.hasBackgroundUpdates).toBe(false);
  });
});

describe('guidance whose route is edited, restarted or deleted', () => {
  beforeEach(async () => {
    await followRoute(buildRoute());
    await emitFixAt(0, 0);
  });

  it('follows a saved edit of the route', async () => {
    await routes.saveRoute(
      buildRoute({ waypoints: [GATE, FORD, SADDLE, HUT] })
    );

    expect(getTargetName()).toBe('Ford');
  });

  it('clears the overshoot of a target that an edit removes', async () => {
    await emitFixAt(-60, 1050);

    await routes.saveRoute(buildRoute({ waypoints: [GATE, HUT, FORD] }));

    expect(getGuidance().status).toBe('approaching');
  });

  it('ends when the route is extended after the arrival', async () => {
    await emitFixAt(0, 1000);
    await emitFixAt(1000, 1000);

    await routes.saveRoute(
      buildRoute({ waypoints: [GATE, SADDLE, HUT, FORD] })
    );

    expect(getGuidance()).toBeNull();
  });

  it('keeps its progress when the same route is started again', async () => {
    await emitFixAt(0, 500);

    await followRoute(buildRoute());

    expect(getTargetName()).toBe('Saddle');
  });

  it('closes the planner when the same route is continued', async () => {
    routes.planner.openRoute(buildRoute());

    await followRoute(buildRoute());

    expect(routes.planner.store.getState().draft).toBeNull();
  });

  it('ends when the route is deleted', async () => {
    await routes.deleteRoute('ridge-id');

    expect(getGuidance()).toBeNull();
  });
});

it('does not arrive at the start of a loop', async () => {
  await followRoute(buildRoute({ waypoints: [GATE, SADDLE, GATE] }));

  await emitFixAt(0, 0);
  await emitFixAt(0, 1);

  expect(getTargetName()).toBe('Saddle');
});

it('detects no overshoot on the way out of an out-and-back route', async () => {
  await followRoute(buildRoute({ waypoints: [GATE, SADDLE, GATE] }));

  await emitFixAt(0, 0);
  await emitFixAt(80, 800);

  expect(getGuidance().status).toBe('approaching');
});

it('targets the far end when reversed before the first waypoint', async () => {
  await followRoute(buildRoute());

  routes.guidanceController.updateGuidance(reverseDirection);

  expect(getTargetName()).toBe('Hut');
});

describe('going to a teammate', () => {
  const FIRST_POSITION = buildPosition(0, 500);
  const SECOND_POSITION = buildPosition(300, 0);

  beforeEach(async () => {
    await routes.guidanceController.goTo({
      name: 'Alex',
      position: FIRST_POSITION,
      targetId: 'alex-id',
    });
  });

  it.each([
    ['alex-id', SECOND_POSITION],
    ['mira-id', FIRST_POSITION],
  ])('applies a move of %s only to its target', (targetId, expected) => {
    routes.guidanceController.moveTarget({
      targetId,
      position: SECOND_POSITION,
      timeMs: Date.now(),
    });

    expect(getTarget(getGuidance())).toMatchObject(expected);
  });

  it('arrives within 25 m', async () => {
    await emitFixAt(0, 480);

    expect(getGuidance().status).toBe('arrived');
  });
});
