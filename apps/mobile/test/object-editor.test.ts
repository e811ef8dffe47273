import { screen } from 'expo-router/testing-library';
import { Keyboard } from 'react-native';

import { GROUP, OSLO } from './support/builders';
import { pressMap } from './support/map-actions';
import { listObjects, storeObjects } from './support/object-actions';
import {
  enterText,
  pressControl,
  renderApp,
  restartApp,
  runAction,
} from './support/render-app';
import { createTestDevice } from './support/test-device';

let device;
let services;

beforeEach(async () => {
  device = await createTestDevice();
  services = await renderApp(device);
});

async function openEditor(fields = {}) {
  const [object] = await storeObjects(services, [fields]);
  await runAction(() => services.objects.editor.openObject(object));
  return object;
}

describe('saving', () => {
  it('stores every field across a restart', async () => {
    await openEditor();
    await enterText('Name', ' Base camp ');
    await enterText('Note', 'Water 100 m east');
    await pressControl('Flag', 'radio');
    await pressControl('Red', 'radio');

    await pressControl('Save');

    expect(listObjects(await restartApp(device))).toMatchObject([
      {
        name: 'Base camp',
        note: 'Water 100 m east',
        symbol: 'flag',
        colour: '#C62828',
      },
    ]);
  });

  it('stores an APP-6 unit as its SIDC', async () => {
    await openEditor();
    await pressControl('More symbols');
    await pressControl('APP-6 units', 'radio');
    await pressControl('Hostile infantry', 'radio');

    await pressControl('Save');

    expect(listObjects(services)[0].symbol).toBe('SHGPUCI--------');
  });

  it.each([
    ['an unknown symbol', { symbol: 'Geocache Found' }],
    ['an imported colour', { colour: '#ffff00' }],
    ['full precision', { coords: [{ lat: 59.912734567, lon: 10.746091234 }] }],
    ['an emergency without a position', { symbol: 'emergency', coords: [] }],
  ])('keeps %s when the name changes', async (_name, fields) => {
    await openEditor(fields);
    await enterText('Name', 'Cache');

    await pressControl('Save');

    expect(listObjects(services)).toMatchObject([{ ...fields, name: 'Cache' }]);
  });

  it('keeps a field that changed while the editor was open', async () => {
    const object = await openEditor();
    await enterText('Name', 'Hut');
    await runAction(() =>
      services.objects.updateObject(object, { note: 'Locked' })
    );

    await pressControl('Save');

    expect(listObjects(services)).toMatchObject([
      { name: 'Hut', note: 'Locked' },
    ]);
  });

  it('keeps the position after a map tap that closes the keyboard', async () => {
    await openEditor();
    const isVisible = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    await pressMap({ lat: 60, lon: 11 });
    isVisible.mockRestore();

    await pressControl('Save');

    expect(listObjects(services)[0].coords).toEqual([OSLO]);
  });

  it('stores a local object if its group was left meanwhile', async () => {
    await openEditor({ groupId: GROUP.id });
    await enterText('Name', 'Hut');
    await runAction(() =>
      services.core.database.runTransaction((transaction) =>
        services.objects.purgeGroupObjects(transaction, GROUP.id)
      )
    );

    await pressControl('Save');

    expect(listObjects(services)).toMatchObject([
      { name: 'Hut', coords: [OSLO], groupId: null },
    ]);
  });

  it.each([
    ['Name', 41, 'Use at most 40 characters. This has 41.'],
    ['Note', 501, 'Use at most 500 characters. This has 501.'],
  ])('refuses a %s of %d characters', async (label, length, expected) => {
    await openEditor();
    await enterText(label, 'x'.repeat(length));

    await pressControl('Save');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('reports a failed write and keeps the draft', async () => {
    await openEditor();
    await enterText('Name', 'Hut');
    await device.sqlConnection.execAsync('PRAGMA query_only = ON');

    await pressControl('Save');

    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Hut')).toBeOnTheScreen();
  });
});

describe('a typed coordinate', () => {
  beforeEach(() => openEditor());

  it('shows its reading before it is saved', async () => {
    await enterText('Coordinate', `S 33° 51' E 151° 12'`);

    expect(screen.getByText(/^Read as 56H .*33° 51\.000/)).toBeOnTheScreen();
    expect(listObjects(services)[0].coords).toEqual([OSLO]);
  });

  it('moves the point when it is saved', async () => {
    await enterText('Coordinate', `S 33° 51' E 151° 12'`);

    await pressControl('Save');

    expect(listObjects(services)[0].coords).toEqual([
      { lat: -33.85, lon: 151.2 },
    ]);
  });

  it.each([
    ['by the lake', /not a coordinate/],
    ['59.91273', /half a coordinate/],
    ['44.42N, 103.77', /more than one way/],
    ['91.5, 100.2', /up to 90°/],
    [`N 59° 60' E 10° 44'`, /Minutes must be below 60/],
    [`N 59° 10' 61" E 10° 44' 10"`, /Seconds must be below 60/],
    ['32V NM 97630 430', /same number of digits/],
    ['33V NM 97630 43010', /square is not in that zone/],
    ['YZD14653888', /Polar MGRS/],
    ['32V 597630 1643010', /UTM easting/],
  ])('names the cause for refusing %s', async (text, expected) => {
    await enterText('Coordinate', text);

    await pressControl('Save');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('closing', () => {
  beforeEach(() => openEditor());

  it('asks nothing without a change', async () => {
    await pressControl('Close');

    expect(screen.queryByText('Edit point')).toBeNull();
  });

  it('keeps the changes if the user declines to discard them', async () => {
    await enterText('Name', 'Hut');
    await pressControl('Close');

    await pressControl('Keep editing');

    expect(screen.getByDisplayValue('Hut')).toBeOnTheScreen();
  });

  it('restores the marker after discarding', async () => {
    await enterText('Name', 'Hut');
    await pressControl('Close');

    await pressControl('Discard');

    expect(screen.getByLabelText('Camp').props.testID).toBe('Marker');
  });

  it('hides the editor while another sheet is open', async () => {
    await pressControl('Layers');

    expect(screen.queryByText('Edit point')).toBeNull();
  });

  it('shows the draft again when another sheet closes', async () => {
    await enterText('Name', 'Hut');
    await pressControl('Layers');

    await pressControl('Close');

    expect(screen.getByDisplayValue('Hut')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('removes the object across a restart', async () => {
    await openEditor();

    await pressControl('Delete');

    expect(listObjects(await restartApp(device))).toEqual([]);
  });

  it('restores the object with Undo', async () => {
    const { id } = await openEditor();
    await pressControl('Delete');

    await pressControl('Undo');

    expect(listObjects(await restartApp(device))).toMatchObject([{ id }]);
  });

  it('asks before deleting a group object for everyone', async () => {
    await openEditor({ groupId: GROUP.id });

    await pressControl('Delete');

    expect(screen.getByText('Delete for everyone')).toBeOnTheScreen();
    expect(listObjects(services)).toHaveLength(1);
  });
});
