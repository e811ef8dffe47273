import { screen } from 'expo-router/testing-library';

import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
} from './support/render-app';
import { createSignedInDevice } from './support/render-live-app';

let device;

beforeEach(async () => {
  device = await createSignedInDevice();
  await device.licenceStore.setFull(false);
});

describe('the free tier', () => {
  it.each(['/server', '/group'])('locks %s', async (path) => {
    await renderApp(device, path);

    expect(screen.getByText('This needs the full version')).toBeOnTheScreen();
  });

  it('makes no request and opens no socket for a stored session', async () => {
    await renderApp(device);
    await advanceTime(60_000);

    expect(device.httpServer.requests).toEqual([]);
    expect(device.socketServer.latestSocket).toBeUndefined();
  });

  it.each(['requestCode', 'verifyCode', 'refreshAccount'])(
    'refuses %s',
    async (operation) => {
      const { account } = await renderApp(device);
      const request = {
        baseUrl: device.defaultServerUrl,
        email: 'robin@example.org',
      };

      const result = await account[operation](request, '123456');

      expect(result.error).toMatchObject({ isUpgradeRequired: true });
      expect(device.httpServer.requests).toEqual([]);
    }
  );

  it('connects the stored session once the licence is bought', async () => {
    await renderApp(device, '/server');
    await pressControl('See the full version');
    await advanceTime(1);

    await enterText('Your e-mail', 'robin@example.org');
    await pressControl('Order the full version');

    expect(device.socketServer.latestSocket).toBeDefined();
  });

  it('returns to the locked screen once the licence is bought', async () => {
    await renderApp(device, '/server');
    await pressControl('See the full version');
    await enterText('Licence key', 'N1.key');
    await pressControl('Unlock');

    await pressControl('Continue');

    expect(screen).toHavePathname('/server');
  });

  it('stays when the store refuses the purchase', async () => {
    device.licenceStore.isRefusing = true;
    const { licence } = await renderApp(device, '/buy-features');

    await enterText('Your e-mail', 'robin@example.org');
    await pressControl('Order the full version');

    expect(licence.getLimits().serverAccess).toBe(false);
  });
});
