import { splitSmsParts } from '@northing/formats';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { strToU8 } from 'fflate';

import { redirectSystemPath } from '@/app/+native-intent';

import { listObjects } from './support/object-actions';
import {
  advanceTime,
  pressControl,
  renderApp,
  restartApp,
  runAction,
} from './support/render-app';
import {
  buildPointLines,
  CAMP_LINE,
  previewFile,
  storeItems,
  TRIP_GPX,
} from './support/sharing-actions';
import { createTestDevice } from './support/test-device';

let device;
let services;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('a picked file', () => {
  beforeEach(async () => {
    services = await renderApp(device, '/import');
  });

  function failTrackWrites() {
    return device.sqlConnection.execAsync(`
      CREATE TRIGGER fail_insert BEFORE INSERT ON tracks
      BEGIN SELECT RAISE(FAIL, 'disk is full'); END`);
  }

  it('stores its point, route and track', async () => {
    await previewFile(device, 'Trip.GPX', TRIP_GPX);
    await pressControl('Accept');

    const { objects, routes, tracks } = await restartApp(device);

    expect([
      ...objects.store.getState().objectsById.values(),
      ...routes.store.getState().routesById.values(),
      ...tracks.store.getState().tracksById.values(),
    ]).toMatchObject([
      { name: 'Hut', note: 'Has water', colour: '#ff0000' },
      { name: 'Ascent', waypoints: [{ name: 'Start' }, { name: '' }] },
      { name: 'Walk', durationSec: 120, pointCount: 3 },
    ]);
  });

  it('has its route shown on the map', async () => {
    await previewFile(device, 'Trip.gpx', TRIP_GPX);

    await pressControl('Accept');

    expect(screen.getByText('Ascent')).toBeOnTheScreen();
  });

  it('has its track shown on the map', async () => {
    await previewFile(device, 'Trip.gpx', TRIP_GPX.replace(/<rte>.*/, ''));

    await pressControl('Accept');

    expect(screen.getByText(/^Walk/)).toBeOnTheScreen();
  });

  it('is all duplicates the second time', async () => {
    await runAction(() => storeItems(services, TRIP_GPX));

    await previewFile(device, 'Trip.gpx', TRIP_GPX);

    expect(screen.getByText('Trip.gpx · 3 duplicates')).toBeVisible();
  });

  it('stores nothing if its last write fails', async () => {
    await failTrackWrites();
    await previewFile(device, 'Trip.gpx', TRIP_GPX);

    await pressControl('Accept');

    expect(listObjects(await restartApp(device))).toEqual([]);
  });

  it('keeps its preview if a write fails', async () => {
    await failTrackWrites();
    await previewFile(device, 'Trip.gpx', TRIP_GPX);

    await pressControl('Accept');

    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
  });

  it.each([
    ['Map.kml', '<kml><GroundOverlay/></kml>', /1 image overlay is left out/],
    ['Cut.gpx', '<gpx>\n<wpt lat="1"', /damaged or cut off at line 2/],
    ['Notes.gpx', 'Remember the rope', /not a GPX, KML, KMZ or GeoJSON file/],
    [
      'Hut.GEOJSON',
      '\uFEFF{"type":"Point","coordinates":[10,59]}',
      /1 object will be added/,
    ],
    ['Message.txt', `\uFEFF${CAMP_LINE}\r\n`, /1 object will be added/],
  ])('%s gets its message', async (name, text, message) => {
    await previewFile(device, name, text);

    expect(screen.getByText(message)).toBeVisible();
  });

  it('is refused by its stated size', async () => {
    device.importReader.pickedFile = {
      name: 'Big.gpx',
      sizeBytes: 26 * 1024 * 1024,
    };

    await pressControl(/^Choose a file/);

    expect(screen.getByText(/over the limit of 25 MB/)).toBeVisible();
  });

  describe('that is slow to parse', () => {
    let nowSpy;

    beforeEach(() => {
      let nowMs = 0;
      nowSpy = jest
        .spyOn(performance, 'now')
        .mockImplementation(() => (nowMs += 100));
      return previewFile(device, 'Big.gpx', TRIP_GPX.padEnd(1024 * 1024));
    });

    afterEach(() => nowSpy.mockRestore());

    it('shows progress', () => {
      expect(screen.getByText(/^Reading… [1-9]\d?%$/)).toBeVisible();
    });

    it('can be cancelled', async () => {
      await pressControl('Cancel');
      await advanceTime(100);

      expect(screen.getByLabelText('Text to import')).toBeVisible();
    });
  });
});

describe('a URL from the system', () => {
  const openUrl = (path) =>
    runAction(() => router.navigate(redirectSystemPath({ path })));

  it('previews an opened file and stores nothing', async () => {
    const uri = 'content://downloads/document/raw%3A%2FMy%2520Trip.gpx?a=1&b=2';
    device.importReader.filesByUri.set(uri, {
      name: '',
      bytes: strToU8(TRIP_GPX),
    });

    services = await renderApp(device, redirectSystemPath({ path: uri }));

    expect(
      screen.getByText('1 object, 1 route, 1 track will be added')
    ).toBeVisible();
    expect(listObjects(services)).toEqual([]);
  });

  it('previews the exact text of an import link', async () => {
    const text = encodeURIComponent(CAMP_LINE.replace('Camp', 'Å & B %41 #1'));

    await renderApp(
      device,
      redirectSystemPath({ path: `northing://import?text=${text}` })
    );

    expect(screen.getByText('Å & B %41 #1')).toBeOnTheScreen();
  });

  it('joins SMS parts that are shared one by one', async () => {
    const [first, second] = splitSmsParts(buildPointLines(30));
    await renderApp(device);

    device.importReader.sharedText = first;
    await openUrl('northing://expo-sharing');
    device.importReader.sharedText = second;
    await openUrl('northing://expo-sharing');

    expect(screen.getByText('30 objects will be added')).toBeVisible();
  });

  it.each([
    ['northing://expo-sharing', /The other app passed nothing on/],
    ['content://revoked/1', /Could not read the file/],
  ])('explains that %s has no content', async (url, message) => {
    await renderApp(device);

    await openUrl(url);

    expect(screen.getByText(message)).toBeVisible();
  });

  it.each([
    'northing://join?server=https%3A%2F%2Fteam.example.org&code=K7QM2',
    'northing://licence?key=abc.def',
    'northing://import',
    '/group',
    'not a URL %',
  ])('passes %s through', (path) => {
    expect(redirectSystemPath({ path })).toBe(path);
  });
});
