import { screen } from 'expo-router/testing-library';

import { buildAccount, GROUP } from './support/builders';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  restartApp,
} from './support/render-app';
import { createTestDevice } from './support/test-device';

let device;

beforeEach(async () => {
  device = await createTestDevice();
  device.httpServer.setResponse('POST /auth/code', undefined, 204);
  device.httpServer.setResponse('POST /auth/verify', { token: 'token-1' });
  device.httpServer.setResponse('GET /me', buildAccount());
  await renderApp(device, '/server');
});

async function requestCode(email = 'robin@example.org') {
  await enterText('E-mail', email);
  await pressControl('Send code');
}

async function signIn() {
  await requestCode();
  await enterText('Code', '123 456');
  await pressControl('Sign in');
}

async function enterServerAddress(address) {
  await pressControl(/Default server/);
  await enterText('Server address', address);
  await pressControl('Use this server');
}

it('shows the security notice only until it is confirmed', async () => {
  await pressControl('I understand');

  await restartApp(device, '/server');

  expect(screen.queryByText('Before you connect')).toBeNull();
});

it('stays signed in after a restart without a network', async () => {
  await signIn();
  device.httpServer.setUnresponsive('GET /me');

  await restartApp(device, '/server');

  expect(screen.getByText('Active until 30 Jun 2099')).toBeOnTheScreen();
});

it('opens the socket on the own server that issued the token', async () => {
  await enterServerAddress('team.example.org');

  await signIn();

  expect(device.socketServer.latestSocket.request).toMatchObject({
    url: `wss://team.example.org/ws?groupId=${GROUP.id}`,
    token: 'token-1',
  });
});

it('refuses http for a public host', async () => {
  await enterServerAddress('http://team.example.org');

  expect(screen.getByText(/^Use https/)).toBeOnTheScreen();
});

it('keeps an invalid e-mail address beside its error', async () => {
  await requestCode('robin@');

  expect(screen.getByText(/such as alex@example.org/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('robin@')).toBeOnTheScreen();
});

it('explains a wrong code', async () => {
  device.httpServer.setError('POST /auth/verify', 401, 'invalid-code');

  await signIn();

  expect(screen.getByText(/code is wrong or too old/)).toBeOnTheScreen();
});

it('offers a retry after the 10 s timeout', async () => {
  device.httpServer.setUnresponsive('POST /auth/code');
  await requestCode();
  await advanceTime(10_000);
  device.httpServer.setResponse('POST /auth/code', undefined, 204);

  await pressControl('Try again');

  expect(screen.getByLabelText('Code')).toBeOnTheScreen();
});

it('does not send a used code again after /me was unreachable', async () => {
  device.httpServer.setResponse('GET /me', undefined, 502);
  await signIn();
  device.httpServer.setError('POST /auth/verify', 401, 'invalid-code');
  device.httpServer.setResponse('GET /me', buildAccount());

  await pressControl('Try again');

  expect(screen.getByText('robin@example.org')).toBeOnTheScreen();
});

it('changes the display name', async () => {
  await signIn();
  device.httpServer.setResponse('PATCH /me', buildAccount({ name: 'Åse' }));

  await pressControl(/Display name/);
  await enterText('Display name', ' Åse ');
  await pressControl('Save');

  expect(device.httpServer.requests.at(-1).body).toEqual({ name: 'Åse' });
});

it('returns to sign-in after a 401', async () => {
  await signIn();
  device.httpServer.setError('GET /me', 401, 'unauthorized');

  await restartApp(device, '/server');

  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

it('keeps the session through a failed read of the token', async () => {
  await signIn();
  const readToken = () => Promise.reject(new Error('keychain is locked'));
  await restartApp({
    ...device,
    tokenStorage: { ...device.tokenStorage, readToken },
  });

  await restartApp(device, '/server');

  expect(screen.getByText('robin@example.org')).toBeOnTheScreen();
});
