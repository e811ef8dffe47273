import { fireEvent, screen, within } from 'expo-router/testing-library';

import { OSLO } from './support/builders';
import {
  emitFix,
  pressControl,
  renderApp,
  restartApp,
  runAction,
} from './support/render-app';
import { createTestDevice } from './support/test-device';

let device;

beforeEach(async () => {
  device = await createTestDevice();
  await renderApp(device);
  await pressControl('Menu');
  await pressControl(/^Settings/);
});

function listMenuTitles(testId) {
  const items = within(screen.getByTestId(testId)).getAllByRole('button');
  return items.map((item) => within(item).getAllByText(/./)[0].props.children);
}

async function dragMenuItem(move) {
  await pressControl('Menu order');
  await runAction(() =>
    fireEvent(screen.getByTestId('SortableGrid'), 'drop', move)
  );
}

async function reopenMenuAfterRestart() {
  await restartApp(device);
  await pressControl('Menu');
}

describe('acceptance check 12: changing the menu style to grid', () => {
  it('reopens the menu as a grid in the saved order', async () => {
    await pressControl('Grid', 'radio');
    await dragMenuItem({ fromIndex: 3, toIndex: 0 });

    await reopenMenuAfterRestart();

    expect(listMenuTitles('menu-grid').slice(0, 5)).toEqual([
      'Offline maps',
      'Objects',
      'Routes',
      'Tracks',
      'Group',
    ]);
  });
});

describe('the menu order', () => {
  it('is changed by an accessibility action', async () => {
    await pressControl('Menu order');

    await runAction(() =>
      fireEvent(screen.getByLabelText(/^Routes, 2 of/), 'accessibilityAction', {
        nativeEvent: { actionName: 'moveUp' },
      })
    );

    expect(screen.getByLabelText(/^Routes, 1 of/)).toBeOnTheScreen();
  });

  it('offers no move above the first row', async () => {
    await pressControl('Menu order');

    expect(
      screen.getByLabelText(/^Objects, 1 of/).props.accessibilityActions
    ).toEqual([{ name: 'moveDown', label: 'Move down' }]);
  });

  it('returns to the default with the reset button', async () => {
    await dragMenuItem({ fromIndex: 0, toIndex: 2 });

    await pressControl('Reset the order');

    await reopenMenuAfterRestart();
    expect(listMenuTitles('menu-drawer')[0]).toBe('Objects');
  });
});

it.each([
  ['Decimal', '59.91273, 10.74609'],
  ['Deg, min', "N 59° 54.764' E 010° 44.765'"],
  ['Imperial', /±16 ft/],
])('applies %s on the map', async (choice, expected) => {
  await pressControl(choice, 'radio');
  await pressControl('Back');

  await emitFix(device, OSLO);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each(['Magnetic north', 'Night'])(
  'keeps %s after a restart',
  async (name) => {
    await pressControl(name, 'radio');

    await restartApp(device, '/settings');

    expect(screen.getByRole('radio', { name })).toBeChecked();
  }
);

it('stops the send interval at 5 s', async () => {
  await pressControl('Send more often');
  await pressControl('Send more often');

  expect(screen.getByText('5 s')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Send more often' })
  ).toBeDisabled();
});

it('reports a failed write and keeps the earlier choice', async () => {
  device.keyValueStorage.setItem = () => Promise.reject(new Error('disk full'));

  await pressControl('Nautical', 'radio');

  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
});
