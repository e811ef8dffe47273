import { screen } from 'expo-router/testing-library';

import { OSLO } from './support/builders';
import { longPressMap } from './support/map-actions';
import {
  buildPointGrid,
  listObjects,
  storeObjects,
} from './support/object-actions';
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
  device = await createTestDevice({ isLicensed: false });
  services = await renderApp(device);
  await storeObjects(services, buildPointGrid(9, 0.001));
});

describe('acceptance check 1: a long-press with 10 points on the free tier', () => {
  beforeEach(async () => {
    await longPressMap(OSLO);
    await longPressMap({ lat: 59.92, lon: 10.75 });
  });

  it('shows the upgrade prompt', () => {
    expect(screen.getByText(/holds 10 map objects/)).toBeOnTheScreen();
  });

  it('saves no 11th point', async () => {
    expect(listObjects(await restartApp(device))).toHaveLength(10);
  });
});

describe('the object limit', () => {
  it('gives the last slot to one of two concurrent saves', async () => {
    await runAction(() => {
      services.objects.addPoint(OSLO);
      services.objects.addPoint(OSLO);
    });

    expect(listObjects(services)).toHaveLength(10);
  });

  it('refuses Undo once another object has taken the slot', async () => {
    await longPressMap(OSLO);
    await pressControl('Edit');
    await pressControl('Delete');
    await runAction(() => services.objects.addPoint(OSLO));

    await pressControl('Undo');

    expect(listObjects(services)).toHaveLength(10);
    expect(screen.getByText(/holds 10 map objects/)).toBeOnTheScreen();
  });

  it('allows editing at the limit', async () => {
    await longPressMap(OSLO);
    await pressControl('Edit');

    await enterText('Name', 'Base camp');
    await pressControl('Save');

    expect(listObjects(services).at(-1).name).toBe('Base camp');
  });

  it('keeps the draft of a refused object', async () => {
    await runAction(() => services.objects.editor.openObject(null));
    await enterText('Coordinate', '59.9, 10.7');
    await runAction(() => services.objects.addPoint(OSLO));

    await pressControl('Save');
    await pressControl('Not now');

    expect(screen.getByDisplayValue('59.9, 10.7')).toBeOnTheScreen();
  });

  it('shows the prompt instead of an empty editor', async () => {
    await longPressMap(OSLO);
    await restartApp(device, '/objects');

    await pressControl('Add object');

    expect(screen.getByText(/holds 10 map objects/)).toBeOnTheScreen();
  });
});
