import { splitSmsParts } from '@northing/formats';
import { screen } from 'expo-router/testing-library';

import { getMapCenter } from './support/map-actions';
import { listObjects } from './support/object-actions';
import {
  pressControl,
  renderApp,
  restartApp,
  runAction,
} from './support/render-app';
import {
  buildPointLines,
  CAMP_LINE,
  previewText,
  storeItems,
} from './support/sharing-actions';
import { createTestDevice } from './support/test-device';

const POSITION_LINE = 'T1|position|Alex|2027-01-01T10:00:00Z|59.91273,10.74609';
const ROUTE_LINE = 'T1|line|Ascent|route|59.90000,10.70000;60.00000,10.80000';

let device;
let services;

async function openImport(options) {
  device = await createTestDevice(options);
  services = await renderApp(device, '/import');
}

const listNames = () => listObjects(services).map(({ name }) => name);

describe('acceptance check 5: a message with two valid lines and a bad one', () => {
  beforeEach(async () => {
    await openImport();
    device.importReader.clipboardText = `${buildPointLines(2)}\nT1|point|Bad|flag|95.00000,10.00000`;
    await pressControl(/^Paste a message/);
  });

  it('previews two objects', () => {
    expect(screen.getByText('2 objects will be added')).toBeVisible();
    expect(screen.getAllByText(/^Post \d$/)).toHaveLength(2);
  });

  it('lists one skipped line with its reason', () => {
    expect(screen.getByText('1 skipped line')).toBeVisible();
    expect(
      screen.getByText('Line 3: a coordinate is out of range')
    ).toBeOnTheScreen();
  });

  it('stores the objects as imported on Accept', async () => {
    await pressControl('Accept');

    expect(listObjects(await restartApp(device))).toMatchObject([
      { source: 'imported' },
      { source: 'imported' },
    ]);
  });

  it('shows the objects on the map on Accept', async () => {
    await pressControl('Accept');

    expect(screen).toHavePathname('/');
    expect(getMapCenter()).toEqual({
      lat: expect.closeTo(59.913),
      lon: expect.closeTo(10.746),
    });
  });

  it('stores nothing on Reject', async () => {
    await pressControl('Reject');

    expect(listObjects(await restartApp(device))).toEqual([]);
  });
});

describe('typed text', () => {
  beforeEach(() => openImport());

  it.each([
    ['the same line twice', `${CAMP_LINE}\n${CAMP_LINE}`],
    ['@ as the separator', 'T1@point@Camp@flag@59.91273,10.74609'],
  ])('gives one point for %s', async (_, text) => {
    await previewText(text);
    await pressControl('Accept');

    expect(listNames()).toEqual(['Camp']);
  });

  it('has nothing to accept if its object is stored', async () => {
    await runAction(() => storeItems(services, CAMP_LINE));

    await previewText(CAMP_LINE);

    expect(screen.getByText('1 duplicate')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });

  it('is kept after Reject', async () => {
    await previewText(CAMP_LINE);

    await pressControl('Reject');

    expect(screen.getByLabelText('Text to import')).toHaveDisplayValue(
      CAMP_LINE
    );
  });

  it.each([
    [
      'a long name',
      CAMP_LINE.replace('Camp', 'n'.repeat(41)),
      /1 name is shortened to 40/,
    ],
    ['more than 1 MB', 'x'.repeat(1024 * 1024 + 1), /over the limit of 1 MB/],
    ['a wrong tag', `(1/1) #0000\n${CAMP_LINE}`, /cut or changed on the way/],
    ['only a comment', '# hello', /no objects, routes or tracks/],
  ])('gets a message for %s', async (_, text, message) => {
    await previewText(text);

    expect(screen.getByText(message)).toBeVisible();
  });
});

it('explains an empty clipboard', async () => {
  await openImport();

  await pressControl(/^Paste a message/);

  expect(screen.getByText(/Nothing to paste/)).toBeVisible();
});

describe('a message in three parts', () => {
  const [first, second, third] = splitSmsParts(buildPointLines(60));

  beforeEach(async () => {
    await openImport();
    await previewText(third);
  });

  it('names the missing parts', () => {
    expect(screen.getByText(/^Parts 1, 2 are missing/)).toBeVisible();
  });

  it('is completed through Add next part', async () => {
    await pressControl('Add next part');
    await previewText(first);
    await pressControl('Add next part');
    await previewText(second);

    expect(screen.getByText('60 objects will be added')).toBeVisible();
    expect(screen.queryByText(/missing/)).toBeNull();
  });

  it('is discarded by Reject', async () => {
    await pressControl('Reject');

    expect(screen.queryByText(/missing/)).toBeNull();
  });

  it('is discarded by Start over', async () => {
    await pressControl('Add next part');

    await pressControl('Start over');

    expect(screen.queryByText(/missing/)).toBeNull();
  });

  it.each(['Accept', 'Reject'])(
    'is kept after %s of other text',
    async (label) => {
      await pressControl('Add next part');
      await previewText('59.9, 10.7');

      await pressControl(label);

      expect(
        services.sharing.importer.store.getState().incompleteMessage
      ).toMatchObject({ text: third });
    }
  );
});

describe('on the free tier with eight objects', () => {
  beforeEach(async () => {
    await openImport({ isLicensed: false });
    await runAction(() => storeItems(services, buildPointLines(8)));
  });

  it('previews what the limit leaves out', async () => {
    await previewText(buildPointLines(13));

    expect(
      screen.getByText('The free version has no room for 3 objects.')
    ).toBeVisible();
  });

  it('takes new objects in order, and gives duplicates no slot', async () => {
    await previewText(buildPointLines(13));

    await pressControl('Accept');

    expect(listNames().slice(8)).toEqual(['Post 9', 'Post 10']);
  });

  it('reports how many objects were left out', async () => {
    await previewText(buildPointLines(13));

    await pressControl('Accept');

    expect(screen.getByText(/2 objects added, 3 left out/)).toBeOnTheScreen();
  });

  it('counts routes toward the route limit', async () => {
    await previewText(
      `${ROUTE_LINE}\n${ROUTE_LINE.replace('Ascent', 'Descent')}`
    );

    await pressControl('Accept');

    expect([
      ...services.routes.store.getState().routesById.values(),
    ]).toMatchObject([{ name: 'Ascent' }]);
  });

  it('updates the preview when a licence is added', async () => {
    await previewText(buildPointLines(13));

    await device.licenceStore.setFull(true);
    await runAction(services.licence.refreshLicence);

    expect(screen.getByText('5 objects will be added')).toBeVisible();
  });
});

it('keeps a position in the preview after its objects are accepted', async () => {
  await openImport();
  await previewText(`${POSITION_LINE}\n${CAMP_LINE}`);

  await pressControl('Accept');

  expect(
    screen.getByRole('button', { name: 'Save as point' })
  ).toBeOnTheScreen();
});

describe('a position message', () => {
  beforeEach(async () => {
    await openImport();
    await previewText(POSITION_LINE);
  });

  it('is saved as a point that is named with its time', async () => {
    await pressControl('Save as point');

    expect(listObjects(services)).toMatchObject([
      {
        name: expect.stringMatching(/^Alex \d\d:\d\d$/),
        source: 'imported',
        coords: [{ lat: 59.91273, lon: 10.74609 }],
      },
    ]);
  });

  it('is shown on the map before it is saved', async () => {
    await pressControl('Show on map');

    expect(getMapCenter()).toEqual({
      lat: expect.closeTo(59.913),
      lon: expect.closeTo(10.746),
    });
  });

  it('cannot be saved twice', async () => {
    await pressControl('Save as point');

    expect(screen.queryByRole('button', { name: 'Save as point' })).toBeNull();
  });

  it('cannot be relayed without a group', () => {
    expect(
      screen.queryByRole('button', { name: 'Show to my group' })
    ).toBeNull();
  });
});
