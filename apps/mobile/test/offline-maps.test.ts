import { useKeepAwake } from 'expo-keep-awake';
import { screen } from 'expo-router/testing-library';
import { strToU8, zipSync } from 'fflate';

import { buildTileArchive, TILE_BYTES } from './support/builders';
import { getMapCenter } from './support/map-actions';
import { pressControl, renderApp, restartApp } from './support/render-app';
import { createTestDevice } from './support/test-device';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

/** Covers 44.43° to 44.47° N and 103.89° to 103.84° W. */
const SPEARFISH_TILE = '13/1732/2964.png';

let device;

beforeEach(async () => {
  device = await createTestDevice();
  await renderApp(device, '/offline-maps');
});

function importArchive(name, bytes = buildTileArchive([SPEARFISH_TILE])) {
  device.pickedFile = { name, bytes };
  return pressControl('Add a map');
}

/** Reads the file that the map's tile layer loads for an XYZ tile. */
function readDrawnTile({ z, x, y }) {
  const { urlTemplate, flipY } = screen.getByTestId('UrlTile').props;
  const path = urlTemplate
    .replace('stored://', '')
    .replace('{z}/{x}/{y}', `${z}/${x}/${flipY ? 2 ** z - 1 - y : y}`);
  return device.files.get(path);
}

/** Holds the full extraction at 40% until it is aborted. */
function stallExtraction() {
  const storage = device.mapArchiveStorage;
  const extractArchive = storage.extractArchive.bind(storage);
  storage.extractArchive = async ({ onProgress, ...extraction }) => {
    await extractArchive(extraction);
    if (extraction.entryPath !== undefined) return;
    onProgress(0.4);
    await new Promise((_resolve, reject) =>
      extraction.signal.addEventListener('abort', reject)
    );
  };
}

describe('acceptance check 6: a valid zip loaded without a network', () => {
  beforeEach(async () => {
    await importArchive('Spearfish.zip');
    await pressControl('Show on map');
  });

  it('draws its tiles from local files', () => {
    expect(readDrawnTile({ z: 13, x: 1732, y: 2964 })).toEqual(TILE_BYTES);
  });

  it('moves the map into its bounds', () => {
    expect(getMapCenter()).toEqual({
      lat: expect.closeTo(44.45),
      lon: expect.closeTo(-103.865),
    });
  });
});

describe('acceptance check 7: a text file renamed to .zip', () => {
  beforeEach(() => importArchive('notes.zip', strToU8('plain text')));

  it('shows the error', () => {
    expect(screen.getByText(/not a valid map archive/)).toBeOnTheScreen();
  });

  it('installs nothing', () => {
    expect(screen.getByText('No offline maps yet')).toBeOnTheScreen();
    expect(device.files.size).toBe(0);
  });
});

describe('importing', () => {
  it.each(['Map/Map/1/0/0.png', '1\\0\\0.png', '1/0/0.jpg'])(
    'draws the entry %s',
    async (path) => {
      await importArchive('map.zip', buildTileArchive([path]));
      await pressControl('Show on map');

      expect(readDrawnTile({ z: 1, x: 0, y: 0 })).toEqual(TILE_BYTES);
    }
  );

  it('draws TMS tile 2/1/0 as row 3', async () => {
    const metadata = { 'metadata.json': strToU8('{"scheme":"tms"}') };
    await importArchive('map.zip', buildTileArchive(['2/1/0.png'], metadata));
    await pressControl('Show on map');

    expect(readDrawnTile({ z: 2, x: 1, y: 3 })).toEqual(TILE_BYTES);
  });

  it('names an empty archive as the cause', async () => {
    await importArchive('empty.zip', zipSync({}));

    expect(screen.getByText(/It is empty/)).toBeOnTheScreen();
  });

  it('refuses an archive that unpacks to more than the free storage', async () => {
    device.mapArchiveStorage.freeBytes = 21_000_000;
    const padding = { 'padding.bin': new Uint8Array(2_000_000) };

    await importArchive('map.zip', buildTileArchive([SPEARFISH_TILE], padding));

    expect(
      screen.getByText(/needs 22.0 MB, and 21.0 MB is free/)
    ).toBeOnTheScreen();
  });

  it('shows the progress of unpacking', async () => {
    stallExtraction();

    await importArchive('map.zip');

    expect(screen.getByText('Unpacking · 40%')).toBeOnTheScreen();
  });

  it('keeps the screen on while unpacking', async () => {
    useKeepAwake.mockClear();
    stallExtraction();

    await importArchive('map.zip');

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('leaves no file after a cancellation', async () => {
    stallExtraction();
    await importArchive('map.zip');

    await pressControl('Cancel');

    expect(device.files.size).toBe(0);
  });

  it('leaves no file after a kill', async () => {
    stallExtraction();
    await importArchive('map.zip');

    await restartApp(device);

    expect(device.files.size).toBe(0);
  });
});

describe('installed maps', () => {
  it('lists the size and zoom range after a restart', async () => {
    await importArchive(
      'map.zip',
      buildTileArchive(['1/0/0.png', SPEARFISH_TILE])
    );

    await restartApp(device, '/offline-maps');

    expect(screen.getByText('1 kB · Zoom 1–13')).toBeOnTheScreen();
  });

  it('keeps one map active at a time', async () => {
    await importArchive('First.zip');
    await importArchive('Second.zip');

    await pressControl(/First/, 'switch');

    expect(screen.getByRole('switch', { checked: true })).toHaveTextContent(
      /First/
    );
  });

  it('flips the rows of a map without metadata', async () => {
    await importArchive('map.zip', buildTileArchive(['2/1/0.png']));

    await pressControl('Flip rows');
    await pressControl('Show on map');

    expect(readDrawnTile({ z: 2, x: 1, y: 3 })).toEqual(TILE_BYTES);
  });

  it('deletes the files of a deleted map', async () => {
    await importArchive('Spearfish.zip');

    await pressControl('Delete Spearfish');
    await pressControl('Delete');

    expect(device.files.size).toBe(0);
  });
});
