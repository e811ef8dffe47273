import {
  formatLicenceLink,
  generateSigningKeys,
  signLicenceKey,
} from '@northing/protocol';
import { getStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';

import { redirectSystemPath } from '@/app/+native-intent';
import { SignedLicenceStore } from '@/features/licence/data/signed-licence-store';

import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  restartApp,
  runAction,
} from './support/render-app';
import { createTestDevice } from './support/test-device';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const UNLOCKED_TEXT = 'You have the full version';
const ORDER = {
  reference: 'N-12345-67890',
  price: '39 EUR',
  paymentInstructions: 'Pay to account 1234.',
};

const { privateKey, publicKey } = generateSigningKeys();
const key = signLicenceKey('robin@example.org', privateKey);
const changedKey = key.replace('N1.c', 'N1.d');

let device;

function setBuildConfig(overrides) {
  device.licenceStore = new SignedLicenceStore({
    ...device,
    licencePublicKey: publicKey,
    ...overrides,
  });
}

async function openScreen(path = '/buy-features') {
  await renderApp(device, path);
  await advanceTime(1);
}

async function placeOrder(email = 'robin@example.org') {
  await enterText('Your e-mail', email);
  await pressControl('Order the full version');
}

async function typeKey(text) {
  await enterText('Licence key', text);
  await pressControl('Unlock');
}

beforeEach(async () => {
  device = await createTestDevice();
  setBuildConfig();
  device.httpServer.setResponse('GET /prices', {
    licence: '39 EUR',
    subscriptionMonth: null,
  });
  device.httpServer.setResponse('POST /licence-orders', ORDER);
});

describe('an order', () => {
  beforeEach(() => openScreen());

  it('shows its reference and instructions after a restart', async () => {
    await placeOrder();

    await restartApp(device, '/buy-features');

    expect(screen.getByText(ORDER.reference)).toBeOnTheScreen();
    expect(screen.getByText(ORDER.paymentInstructions)).toBeOnTheScreen();
  });

  it('unlocks nothing before the key arrives', async () => {
    await placeOrder();

    const { licence } = await restartApp(device);

    expect(licence.store.getState().full).toBe(false);
  });

  it('is not sent for an invalid address', async () => {
    await placeOrder('robin@');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter an address/);
    expect(device.httpServer.requests.map(({ route }) => route)).toEqual([
      'GET /prices',
    ]);
  });

  it('can be retried after a timeout', async () => {
    device.httpServer.setUnresponsive('POST /licence-orders');
    await placeOrder();
    await advanceTime(10_000);
    device.httpServer.setResponse('POST /licence-orders', ORDER);

    await pressControl('Try again');

    expect(screen.getByText(ORDER.reference)).toBeOnTheScreen();
  });

  it('can be removed to order again', async () => {
    await placeOrder();

    await pressControl('Start over');
    await pressControl('Remove order');

    expect(screen.getByLabelText('Your e-mail')).toBeOnTheScreen();
  });

  it('is restored by having its key mailed again', async () => {
    device.httpServer.setResponse('POST /licence-resends', undefined, 204);
    await pressControl('Restore my purchase');

    await enterText('E-mail you ordered with', ' Robin@Example.org ');
    await pressControl('Send my key again');

    expect(device.httpServer.requests.at(-1).body).toEqual({
      email: 'robin@example.org',
    });
    expect(screen.getByText(/on its way/)).toBeOnTheScreen();
  });
});

describe('a key', () => {
  beforeEach(() => openScreen());

  it('keeps the app unlocked after a restart', async () => {
    await typeKey(key);

    await restartApp(device, '/buy-features');

    expect(screen.getByText(UNLOCKED_TEXT)).toBeOnTheScreen();
  });

  it('is pasted from a quoted, wrapped mail', async () => {
    getStringAsync.mockResolvedValue(
      `> ${key.slice(0, 60)}\r\n> ${key.slice(60)}`
    );

    await pressControl('Paste');

    expect(screen.getByText(UNLOCKED_TEXT)).toBeOnTheScreen();
  });

  it('is scanned as a link', async () => {
    await pressControl('Scan');

    await runAction(() => device.qrCamera.emitScan(formatLicenceLink(key)));

    expect(screen.getByText(UNLOCKED_TEXT)).toBeOnTheScreen();
  });

  it.each([
    ['one changed character', changedKey, /not valid/],
    ['its end cut off', key.slice(0, -5), /not a whole licence key/],
  ])(
    'with %s is refused and stays in the field',
    async (_name, text, expected) => {
      await typeKey(text);

      expect(screen.getByRole('alert')).toHaveTextContent(expected);
      expect(screen.getByLabelText('Licence key')).toHaveDisplayValue(text);
    }
  );

  it('is reported missing when the clipboard is empty', async () => {
    getStringAsync.mockResolvedValue('');

    await pressControl('Paste');

    expect(screen.getByRole('alert')).toHaveTextContent(/nothing to paste/);
  });
});

describe('a licence link', () => {
  it('reaches the router unchanged', () => {
    const path = formatLicenceLink(key);

    expect(redirectSystemPath({ path })).toBe(path);
  });

  it('unlocks the app', async () => {
    await openScreen(`/licence?key=${key}`);

    expect(screen.getByText(UNLOCKED_TEXT)).toBeOnTheScreen();
  });

  it('with an invalid key leaves the stored key in place', async () => {
    await device.licenceStore.restore(key);

    await openScreen(`/licence?key=${changedKey}`);

    expect(screen.getByText(/^This key is not valid/)).toBeOnTheScreen();
    expect(await device.licenceStore.isFull()).toBe(true);
  });
});

describe.each([
  [
    'a build without a server',
    /not sold here/,
    () => setBuildConfig({ defaultServerUrl: null }),
  ],
  [
    'a server without a price',
    /not sold here/,
    () =>
      device.httpServer.setResponse('GET /prices', {
        licence: null,
        subscriptionMonth: null,
      }),
  ],
  [
    'a failing server',
    /needs a connection/,
    () => device.httpServer.setResponse('GET /prices', undefined, 502),
  ],
])('with %s', (_name, expected, configure) => {
  beforeEach(async () => {
    configure();
    await openScreen();
  });

  it('says why it takes no order', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  it('still takes a key', async () => {
    await typeKey(key);

    expect(screen.getByText(UNLOCKED_TEXT)).toBeOnTheScreen();
  });
});

it('sells nothing in a build that could not verify the key', async () => {
  setBuildConfig({ licencePublicKey: null });

  await openScreen();

  expect(screen.getByRole('alert')).toHaveTextContent(/not sold here/);
});
