import { calculateDestination, calculateMetersPerDp } from '@northing/geo';
import { createStore } from 'zustand/vanilla';

import { OSLO } from '../../../../test/support/builders';
import { createCameraController } from './camera-controller';

let locationStore;
let controller;

beforeEach(() => {
  jest.useFakeTimers();
  locationStore = createStore(() => ({ fix: OSLO, headingDeg: null }));
  controller = createCameraController(
    { center: OSLO, zoom: 15, headingDeg: 0 },
    { store: locationStore }
  );
  // An engine that executes each request without an animation.
  controller.store.subscribe(({ requestedCamera }, previous) => {
    if (requestedCamera !== previous.requestedCamera)
      controller.handleCameraIdle(requestedCamera);
  });
});

function getCamera() {
  return controller.store.getState().camera;
}

function performGesture(changes) {
  controller.handleGestureStart();
  controller.handleCameraIdle({ ...getCamera(), ...changes });
}

function panEast(distanceDp) {
  const distanceM = distanceDp * calculateMetersPerDp(getCamera());
  performGesture({
    center: calculateDestination(getCamera().center, {
      bearingDeg: 90,
      distanceM,
    }),
  });
}

function emitHeading(headingDeg) {
  locationStore.setState({ headingDeg });
}

it('keeps following after a pinch that shifts the centre', () => {
  panEast(30);

  expect(controller.store.getState().isFollowing).toBe(true);
});

it('stops following when short pans add up', () => {
  panEast(30);
  panEast(30);

  expect(controller.store.getState().isFollowing).toBe(false);
});

it('stays north-up when the phone turns', () => {
  emitHeading(90);

  expect(getCamera().headingDeg).toBe(0);
});

it('turns with the course on a phone without a compass', () => {
  controller.followHeading();

  locationStore.setState({ fix: { ...OSLO, courseDeg: 200 } });

  expect(getCamera().headingDeg).toBe(200);
});

describe('heading-up', () => {
  beforeEach(() => {
    controller.followHeading();
    emitHeading(45);
  });

  it('turns once for readings within 500 ms', () => {
    emitHeading(120);

    expect(getCamera().headingDeg).toBe(45);
  });

  it('applies the latest reading when the interval ends', () => {
    emitHeading(100);
    emitHeading(120);

    jest.advanceTimersByTime(500);

    expect(getCamera().headingDeg).toBe(120);
  });

  it('ignores a change of 2°', () => {
    emitHeading(47);
    jest.advanceTimersByTime(500);

    expect(getCamera().headingDeg).toBe(45);
  });

  it('does not turn a map that was panned away', () => {
    panEast(100);

    emitHeading(180);
    jest.advanceTimersByTime(500);

    expect(getCamera().headingDeg).toBe(45);
  });

  it('ends when the user turns the map by hand', () => {
    performGesture({ headingDeg: 300 });

    emitHeading(180);
    jest.advanceTimersByTime(500);

    expect(getCamera().headingDeg).toBe(300);
  });
});
