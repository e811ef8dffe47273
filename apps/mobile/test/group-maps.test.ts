import { screen } from 'expo-router/testing-library';

import { buildTileArchive } from './support/builders';
import { advanceTime, pressControl, renderApp } from './support/render-app';
import { createSignedInDevice } from './support/render-live-app';

const ARCHIVE = buildTileArchive(['13/1732/2964.png']);
const GROUP_MAP = {
  id: '0c9d1c1e-55c4-4d0e-8a55-3f6f1f0b7a11',
  name: 'Spearfish',
  attribution: null,
  minZoom: 13,
  maxZoom: 13,
  bounds: { n: 44.47, s: 44.43, e: -103.84, w: -103.89 },
  tileSize: 256,
  rowOrder: 'xyz',
  isRowOrderStated: false,
  sizeBytes: ARCHIVE.length,
  createdAt: '2027-01-01T10:00:00Z',
};

let device;
let downloadArchive;

beforeEach(async () => {
  device = await createSignedInDevice();
  downloadArchive = jest
    .spyOn(device.mapArchiveStorage, 'downloadArchive')
    .mockImplementation(async ({ toPath }) =>
      device.files.set(toPath, ARCHIVE)
    );
});

async function renderWithGroupMap(overrides = {}) {
  device.httpServer.setResponse('GET /group/maps', {
    maps: [{ ...GROUP_MAP, ...overrides }],
  });
  await renderApp(device, '/offline-maps');
  await advanceTime(1);
}

/** Holds the download at 30% until it is aborted. */
function stallDownload() {
  downloadArchive.mockImplementation(({ toPath, signal, onProgress }) => {
    device.files.set(toPath, ARCHIVE.slice(0, 10));
    onProgress(0.3 * ARCHIVE.length + 0.1);
    return new Promise((_resolve, reject) =>
      signal.addEventListener('abort', reject)
    );
  });
}

it('installs a map of the group', async () => {
  await renderWithGroupMap();

  await pressControl('Download Spearfish');

  expect(screen.getByRole('switch', { name: 'Spearfish' })).toBeChecked();
});

it('no longer offers a map that is installed', async () => {
  await renderWithGroupMap();

  await pressControl('Download Spearfish');

  expect(screen.queryByLabelText('Download Spearfish')).toBeNull();
});

it('downloads from the session’s server with its token', async () => {
  await renderWithGroupMap();

  await pressControl('Download Spearfish');

  expect(downloadArchive.mock.lastCall[0].archive).toMatchObject({
    url: `${device.defaultServerUrl}/group/maps/${GROUP_MAP.id}/archive`,
    headers: { Authorization: 'Bearer token-1' },
  });
});

it('takes the row order that the leader set', async () => {
  await renderWithGroupMap({ rowOrder: 'tms' });
  await pressControl('Download Spearfish');

  await pressControl('Show on map');

  expect(screen.getByTestId('UrlTile').props.flipY).toBe(true);
});

it('shows the progress of a download', async () => {
  stallDownload();
  await renderWithGroupMap();

  await pressControl('Download Spearfish');

  expect(screen.getByText('Downloading · 30%')).toBeVisible();
});

it('leaves no file after a cancelled download', async () => {
  stallDownload();
  await renderWithGroupMap();
  await pressControl('Download Spearfish');

  await pressControl('Cancel');

  expect([...device.files.keys()]).toEqual([]);
});

it('reports a failed download', async () => {
  downloadArchive.mockRejectedValue(new Error('connection reset'));
  await renderWithGroupMap();

  await pressControl('Download Spearfish');

  expect(screen.getByText(/download did not finish/)).toBeVisible();
});

it('starts no download that exceeds the free storage', async () => {
  await renderWithGroupMap({ sizeBytes: device.mapArchiveStorage.freeBytes });

  await pressControl('Download Spearfish');

  expect(downloadArchive).not.toHaveBeenCalled();
});

it('says so when the list of the group cannot be loaded', async () => {
  await renderApp(device, '/offline-maps');
  await advanceTime(1);

  expect(screen.getByText(/Cannot check for your group’s maps/)).toBeVisible();
});
