import { fireEvent, screen } from 'expo-router/testing-library';

import { OSLO } from './support/builders';
import { pressMap } from './support/map-actions';
import { listObjects } from './support/object-actions';
import {
  emitFix,
  enterText,
  pressControl,
  renderApp,
  runAction,
} from './support/render-app';
import { createTestDevice } from './support/test-device';

const SOUTH_WEST = { lat: 0, lon: 0 };
const SOUTH_EAST = { lat: 0, lon: 0.01 };
const NORTH_EAST = { lat: 0.01, lon: 0.01 };

let device;
let services;

beforeEach(async () => {
  device = await createTestDevice();
  services = await renderApp(device, '/objects');
  await pressControl('Add object');
});

function buildMapEvent({ lat, lon }) {
  return { nativeEvent: { coordinate: { latitude: lat, longitude: lon } } };
}

function dragMarker(label, position) {
  const { onDragEnd } = screen.getByLabelText(label).props;
  return runAction(() => onDragEnd(buildMapEvent(position)));
}

async function saveObject() {
  await pressControl('Save');
  return listObjects(services)[0];
}

it('shows no area for an outline that crosses itself', async () => {
  await pressControl('Area', 'radio');

  await pressMap(SOUTH_WEST);
  await pressMap(NORTH_EAST);
  await pressMap(SOUTH_EAST);
  await pressMap({ lat: 0.01, lon: 0 });

  expect(screen.getByText(/^No area/)).toBeOnTheScreen();
});

describe('a new point', () => {
  it('needs a position', async () => {
    await pressControl('Save');

    expect(screen.getByText(/Type a coordinate/)).toBeOnTheScreen();
  });

  it('moves to the latest tap', async () => {
    await pressMap(SOUTH_WEST);
    await pressMap(NORTH_EAST);

    expect((await saveObject()).coords).toEqual([NORTH_EAST]);
  });

  it('moves with its marker', async () => {
    await pressMap(SOUTH_WEST);

    await dragMarker('New point', NORTH_EAST);

    expect((await saveObject()).coords).toEqual([NORTH_EAST]);
  });

  it('takes the own position', async () => {
    await emitFix(device, OSLO);
    await pressControl('Pick on map');

    await pressControl('Use my position');
    await pressControl('Done');

    expect((await saveObject()).coords).toEqual([OSLO]);
  });
});

describe('a new line', () => {
  beforeEach(async () => {
    await pressControl('Line', 'radio');
    await pressMap(SOUTH_WEST);
    await pressMap(SOUTH_EAST);
  });

  it('shows its length', () => {
    expect(screen.getByText('1.11 km long')).toBeOnTheScreen();
  });

  it('gets a numbered name', async () => {
    expect((await saveObject()).name).toBe('Line 1');
  });

  it('appends a typed vertex', async () => {
    await pressControl('Type another point');

    await enterText('Point to add', '0.01, 0.01');

    const { coords } = await saveObject();
    expect(coords).toEqual([SOUTH_WEST, SOUTH_EAST, NORTH_EAST]);
  });

  it('inserts a tap after the selected vertex', async () => {
    fireEvent.press(screen.getByLabelText('Corner 1'));

    await pressMap(NORTH_EAST);

    const { coords } = await saveObject();
    expect(coords).toEqual([SOUTH_WEST, NORTH_EAST, SOUTH_EAST]);
  });

  it('moves a dragged vertex', async () => {
    await dragMarker('Corner 1', NORTH_EAST);

    expect((await saveObject()).coords).toEqual([NORTH_EAST, SOUTH_EAST]);
  });

  it('is refused with one vertex', async () => {
    await pressControl('Remove this point');

    await pressControl('Save');

    expect(screen.getByText(/at least 2 points/)).toBeOnTheScreen();
  });

  it('undoes the latest tap', async () => {
    await pressControl('Pick on map');
    await pressMap(NORTH_EAST);

    await pressControl('Undo last change');
    await pressControl('Done');

    expect((await saveObject()).coords).toEqual([SOUTH_WEST, SOUTH_EAST]);
  });

  it('keeps its vertices through a change to a point and back', async () => {
    await pressControl('Point', 'radio');
    await pressControl('Line', 'radio');

    expect((await saveObject()).coords).toEqual([SOUTH_WEST, SOUTH_EAST]);
  });

  it('shows its area and perimeter as an area', async () => {
    await pressMap(NORTH_EAST);

    await pressControl('Area', 'radio');

    expect(screen.getByText('61.8 ha · 3.80 km around')).toBeOnTheScreen();
  });

  it('is saved as a route', async () => {
    await saveObject();

    await pressControl('Save as route');

    const { routesById } = services.routes.store.getState();
    expect([...routesById.values()]).toMatchObject([
      { name: 'Line 1', waypoints: [SOUTH_WEST, SOUTH_EAST] },
    ]);
  });
});
