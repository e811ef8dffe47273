import { FlashList } from '@shopify/flash-list';
import { screen } from 'expo-router/testing-library';

import { OSLO } from './support/builders';
import { getMapCenter } from './support/map-actions';
import { storeObjects } from './support/object-actions';
import {
  advanceTime,
  emitFix,
  enterText,
  pressControl,
  renderApp,
  runAction,
} from './support/render-app';
import { createTestDevice } from './support/test-device';

const POSITIONS = [OSLO, { lat: 59.92, lon: 10.75 }];
const NAMES = ['Café', 'Fence', 'Alex', 'Ridge walk', 'Morning run'];

let device;
let services;

beforeEach(async () => {
  device = await createTestDevice();
  services = await renderApp(device, '/objects');
});

function getListedNames() {
  return NAMES.filter((name) => screen.queryByText(name) !== null);
}

function storeTrack(name) {
  const points = POSITIONS.map((position) => ({
    ...position,
    alt: null,
    t: null,
    acc: null,
    segmentIndex: 0,
  }));
  return services.core.database.runTransaction((transaction) =>
    services.tracks.writeTracks(transaction, [{ name, points }])
  );
}

it('explains how to add the first object', () => {
  expect(screen.getByText(/Press and hold the map/)).toBeOnTheScreen();
});

it('shows the distance and bearing to an object', async () => {
  await storeObjects(services, [
    { coords: [{ ...OSLO, lat: OSLO.lat + 0.001 }] },
  ]);

  await emitFix(device, OSLO);

  expect(screen.getByText(/111 m away · 000° T/)).toBeOnTheScreen();
});

it('replaces the distance once the fix is older than 30 s', async () => {
  await storeObjects(services, [{}]);
  await emitFix(device, OSLO);

  await advanceTime(31_000);

  expect(screen.getByText(/Distance unknown$/)).toBeOnTheScreen();
});

it('keeps the order by distance while the user moves', async () => {
  await storeObjects(services, [
    { name: 'Far hut', coords: [POSITIONS[1]] },
    { name: 'Near hut', coords: [OSLO] },
  ]);
  await emitFix(device, OSLO);
  await pressControl('Newest first');

  await advanceTime(1000);
  await emitFix(device, POSITIONS[1]);

  // Recycled rows are not mounted in their visual order.
  const [firstEntry] = screen.UNSAFE_getByType(FlashList.type).props.data;
  expect(firstEntry.item.name).toBe('Near hut');
});

it('withdraws the deletion question when a teammate deletes the object', async () => {
  const [object] = await storeObjects(services, [{ groupId: 'group-id' }]);
  await pressControl('Delete Camp');

  await runAction(() =>
    services.core.database.runTransaction((transaction) =>
      services.objects.writeObjects(transaction, [
        { ...object, deleted: true },
        { ...object, id: 'bridge-id', name: 'Bridge' },
      ])
    )
  );

  expect(screen.queryByText(/^Delete .*\?$/)).toBeNull();
});

it('explains that sorting by distance needs a fix', async () => {
  await storeObjects(services, [{}]);

  await pressControl('Newest first');

  expect(screen.getByText(/needs a GPS fix/)).toBeOnTheScreen();
});

describe('with objects, a route and a track', () => {
  beforeEach(async () => {
    await storeObjects(services, [
      { name: 'Café', note: 'Open until six', symbol: 'food' },
      { name: 'Fence', kind: 'line', coords: POSITIONS },
      { name: 'Alex', symbol: 'emergency', coords: [] },
    ]);
    await runAction(() => services.routes.saveAsRoute('Ridge walk', POSITIONS));
    await runAction(() => storeTrack('Morning run'));
  });

  it('lists them together', () => {
    expect(getListedNames()).toEqual(NAMES);
  });

  it.each([
    [' CAFE ', ['Café']],
    ['six open', ['Café']],
    ['food', ['Café']],
    ['ridge', ['Ridge walk']],
    ['.*', []],
  ])('searches for "%s"', async (text, expected) => {
    await enterText('Search', text);

    expect(getListedNames()).toEqual(expected);
  });

  it.each([
    ['Points', ['Café', 'Alex']],
    ['Lines', ['Fence']],
    ['Routes', ['Ridge walk']],
    ['Tracks', ['Morning run']],
  ])('filters by %s', async (label, expected) => {
    await pressControl(label, 'radio');

    expect(getListedNames()).toEqual(expected);
  });

  it('offers to clear a query without matches', async () => {
    await pressControl('Areas', 'radio');

    await pressControl('Show everything');

    expect(getListedNames()).toEqual(NAMES);
  });

  it.each(['Café', 'Ridge walk', 'Morning run'])('deletes %s', async (name) => {
    await pressControl(`Delete ${name}`);

    expect(getListedNames()).not.toContain(name);
  });

  it('centres the map on a pressed object', async () => {
    await pressControl('Café');

    expect(getMapCenter()).toEqual({
      lat: expect.closeTo(OSLO.lat, 5),
      lon: expect.closeTo(OSLO.lon, 5),
    });
  });

  it('closes an open editor to show a pressed object', async () => {
    await runAction(() => services.objects.editor.openObject(null));

    await pressControl('Café');

    expect(screen.getByRole('button', { name: 'Go to' })).toBeOnTheScreen();
  });

  it('states that an emergency has no position', () => {
    expect(screen.getByText('Position unknown')).toBeOnTheScreen();
  });
});
