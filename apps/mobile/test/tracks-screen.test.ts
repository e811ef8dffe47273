import { screen } from 'expo-router/testing-library';

import { getMapCenter } from './support/map-actions';
import {
  enterText,
  pressControl,
  renderApp,
  restartApp,
  runAction,
} from './support/render-app';
import { createTestDevice } from './support/test-device';
import {
  buildTrackPoint,
  getPositionAt,
  readStoredPoints,
  readStoredTracks,
} from './support/track-fixtures';

const RIDGE_WALK = {
  name: 'Ridge walk',
  points: [
    buildTrackPoint(0, { alt: 100, t: '2027-01-01T10:00:00Z' }),
    buildTrackPoint(1000, { alt: 340, t: '2027-01-01T10:20:00Z' }),
    buildTrackPoint(2000, { alt: 290, t: '2027-01-01T10:30:00Z' }),
  ],
};

let device;
let services;

function addTrack(content) {
  return runAction(() =>
    services.core.database.runTransaction((transaction) =>
      services.tracks.writeTracks(transaction, [content])
    )
  );
}

beforeEach(async () => {
  device = await createTestDevice();
  services = await renderApp(device, '/tracks');
});

it('starts a recording from the empty list', async () => {
  await pressControl('Record track');

  expect(screen.getByText('0 m · 0 points')).toBeOnTheScreen();
});

it('lists a track with its figures', async () => {
  await addTrack(RIDGE_WALK);

  expect(screen.getByText('2.00 km · 30:00 · 1 Jan 2027')).toBeOnTheScreen();
});

it('deletes a swiped track', async () => {
  await addTrack(RIDGE_WALK);

  await pressControl('Delete Ridge walk');

  expect(screen.getByText('No tracks yet')).toBeOnTheScreen();
});

it('reads no points of finished tracks at the start', async () => {
  await addTrack(RIDGE_WALK);
  const getAllAsync = jest.spyOn(device.sqlConnection, 'getAllAsync');

  await restartApp(device, '/tracks');

  expect(getAllAsync).not.toHaveBeenCalledWith(
    expect.stringContaining('trackPoints'),
    expect.anything()
  );
});

it('loads a track of several batches and pages as it was stored', async () => {
  const points = Array.from({ length: 5500 }, (_, index) =>
    buildTrackPoint(index)
  );

  await addTrack({ name: 'Long', points });

  const [{ id }] = await readStoredTracks(device);
  expect((await services.tracks.loadPoints(id)).value).toEqual(points);
});

it('says so when a track has no altitudes', async () => {
  await addTrack({
    name: 'Flat',
    points: [buildTrackPoint(0), buildTrackPoint(50)],
  });

  await pressControl(/^Flat/);

  expect(await screen.findByText(/too few altitudes/)).toBeOnTheScreen();
});

describe('a finished track', () => {
  beforeEach(async () => {
    await addTrack(RIDGE_WALK);
    await pressControl(/^Ridge walk/);
  });

  it('shows its average speed', () => {
    expect(screen.getByText('4.0 km/h')).toBeOnTheScreen();
  });

  it('shows its altitude profile with the ascent', async () => {
    expect(
      await screen.findByLabelText('Altitude along the track')
    ).toBeOnTheScreen();
    expect(screen.getByText('240 m')).toBeOnTheScreen();
  });

  it('is renamed as the name is typed', async () => {
    await enterText('Name', ' North ridge ');

    expect(await readStoredTracks(device)).toMatchObject([
      { name: 'North ridge' },
    ]);
  });

  it('refuses an empty name beside the field', async () => {
    await enterText('Name', ' ');

    expect(screen.getByText(/^Enter a name/)).toBeOnTheScreen();
  });

  it('keeps its name if the text is erased letter by letter', async () => {
    await enterText('Name', 'R');
    await enterText('Name', '');

    expect(await readStoredTracks(device)).toMatchObject([
      { name: 'Ridge walk' },
    ]);
  });

  it('is drawn in the centre of the map', async () => {
    await pressControl('Show on map');

    expect(await screen.findAllByTestId('Polyline')).toHaveLength(1);
    expect(getMapCenter().lat).toBeCloseTo(getPositionAt(1000).lat, 4);
  });

  it('is hidden from the bottom bar', async () => {
    await pressControl('Show on map');

    await pressControl('Hide track');

    expect(screen.queryByTestId('Polyline')).toBeNull();
  });

  it('leaves the list when it is deleted', async () => {
    await pressControl('Delete');

    expect(screen.getByText('No tracks yet')).toBeOnTheScreen();
  });

  it('loses its points at the start after its deletion', async () => {
    await pressControl('Delete');

    await restartApp(device);

    expect(await readStoredPoints(device)).toEqual([]);
  });

  it('is restored with its points by Undo', async () => {
    await pressControl('Delete');

    await pressControl('Undo');
    await restartApp(device, '/tracks');

    expect(screen.getByText('Ridge walk')).toBeOnTheScreen();
    expect(await readStoredPoints(device)).toHaveLength(3);
  });
});
