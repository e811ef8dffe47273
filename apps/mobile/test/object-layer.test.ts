import { fireEvent, screen } from 'expo-router/testing-library';

import { OSLO } from './support/builders';
import { getMapProps } from './support/map-actions';
import { buildPointGrid, storeObjects } from './support/object-actions';
import {
  advanceTime,
  emitFix,
  pressControl,
  renderApp,
  runAction,
} from './support/render-app';
import { createTestDevice } from './support/test-device';

const BERGEN = { lat: 60.39, lon: 5.32 };

let device;
let services;

beforeEach(async () => {
  device = await createTestDevice();
  services = await renderApp(device);
  await emitFix(device, OSLO);
});

function setZoom(zoom) {
  return runAction(() => getMapProps().instance.setCamera({ zoom }));
}

function pressMarker(label) {
  fireEvent.press(screen.getByLabelText(label));
  return advanceTime(1);
}

/** Excludes the own position. */
function countObjectMarkers() {
  return screen.getAllByTestId('Marker').length - 1;
}

function buildTriangle({ lat, lon }) {
  return [
    { lat, lon },
    { lat: lat + 0.002, lon },
    { lat, lon: lon + 0.004 },
  ];
}

describe('the marker budget of 150, of which objects take 60', () => {
  it.each([3, 11, 13, 15, 18])(
    'holds with 10,000 objects at zoom %d',
    async (zoom) => {
      await storeObjects(services, buildPointGrid(10_000, 0.001));

      await setZoom(zoom);

      expect(countObjectMarkers()).toBeGreaterThan(0);
      expect(countObjectMarkers()).toBeLessThanOrEqual(60);
    }
  );

  it('holds while a line of 1,000 vertices is edited', async () => {
    const points = buildPointGrid(1000, 0.001);
    const [line] = await storeObjects(services, [
      { kind: 'line', coords: points.flatMap(({ coords }) => coords) },
      ...points,
    ]);

    await runAction(() => services.objects.editor.openObject(line));

    expect(countObjectMarkers()).toBeLessThanOrEqual(60);
  });
});

describe('a new fix', () => {
  it.each([
    ['an object marker', [{ name: 'Camp' }], 'Camp'],
    ['a cluster', buildPointGrid(100, 0.000_01), '100 objects'],
  ])('does not re-render %s', async (_name, objects, label) => {
    await storeObjects(services, objects);
    const { props } = screen.getByLabelText(label);

    await advanceTime(1000);
    await emitFix(device, { lat: OSLO.lat + 0.000_02 });

    expect(screen.getByLabelText(label).props).toBe(props);
  });
});

describe('culling', () => {
  it('mounts no marker outside the viewport', async () => {
    await storeObjects(services, [{ coords: [BERGEN] }]);

    expect(countObjectMarkers()).toBe(0);
  });

  it.each([
    ['line', 'Polyline'],
    ['area', 'Polygon'],
  ])('mounts only the %s in the viewport', async (kind, testId) => {
    await storeObjects(services, [
      { kind, coords: buildTriangle(OSLO) },
      { kind, coords: buildTriangle(BERGEN) },
    ]);

    expect(screen.getAllByTestId(testId)).toHaveLength(1);
  });

  it('mounts at most 150 shapes', async () => {
    const area = { kind: 'area', coords: buildTriangle(OSLO) };

    await storeObjects(services, Array(500).fill(area));

    expect(screen.getAllByTestId('Polygon')).toHaveLength(150);
  });
});

describe('a cluster', () => {
  let objects;

  beforeEach(async () => {
    objects = await storeObjects(services, buildPointGrid(4, 0.001));
    await setZoom(10);
  });

  it('zooms in to its objects when it is pressed', async () => {
    await pressMarker('4 objects');

    expect(screen.getAllByLabelText(/^Marker \d$/)).toHaveLength(4);
  });

  it('does not hide the selected object', async () => {
    await runAction(() =>
      services.map.setSelection({ type: 'object', id: objects[2].id })
    );

    expect(screen.getByLabelText('Marker 2')).toBeOnTheScreen();
  });
});

describe('Go to', () => {
  const HUT = { lat: 59.915, lon: 10.75 };
  let hut;

  beforeEach(async () => {
    [hut] = await storeObjects(services, [{ name: 'Hut', coords: [HUT] }]);
    await pressMarker('Hut');
    await pressControl('Go to');
  });

  function getGuidanceWaypoints() {
    const { store } = services.routes.guidanceController;
    return store.getState().guidance.waypoints;
  }

  it('guides to the selected point', () => {
    expect(getGuidanceWaypoints()).toMatchObject([{ ...HUT, name: 'Hut' }]);
  });

  it.each([
    ['moved', { coords: [BERGEN] }, BERGEN],
    ['renamed', { name: 'Cabin' }, { name: 'Cabin' }],
  ])('follows the point when it is %s', async (_edit, changes, expected) => {
    await runAction(() => services.objects.updateObject(hut, changes));

    expect(getGuidanceWaypoints()).toMatchObject([expected]);
  });
});
