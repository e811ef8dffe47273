import { formatInviteLink } from '@northing/client';
import { screen } from 'expo-router/testing-library';

import {
  buildAccount,
  buildPositionEvent,
  buildTimeMinutesAgo,
  GROUP,
} from './support/builders';
import {
  emitFix,
  enterText,
  pressControl,
  renderApp,
  runAction,
} from './support/render-app';
import { buildRoster, renderGroupApp } from './support/render-group-app';
import { createTestDevice } from './support/test-device';

const INVITE = { serverUrl: 'https://team.northing.test', code: 'K7QM2XWD9F' };
const JOIN_PATH = formatInviteLink(INVITE).replace('northing:/', '');

describe('a scanned invite', () => {
  let device;

  async function scanText(text) {
    device = await createTestDevice();
    await renderApp(device, '/group');
    await pressControl('Scan an invite');
    await runAction(() => device.qrCamera.emitScan(text));
  }

  it('names its server before any request', async () => {
    await scanText(formatInviteLink(INVITE));

    expect(screen.getByText('team.northing.test')).toBeOnTheScreen();
    expect(device.httpServer.requests).toEqual([]);
  });

  it('joins after the sign-in, and asks about sharing', async () => {
    await scanText(formatInviteLink(INVITE));
    device.httpServer.setResponse('POST /auth/code');
    device.httpServer.setResponse('POST /auth/verify', { token: 'token-2' });
    device.httpServer.setResponse('POST /group/join', GROUP);
    device.httpServer.setResponse('GET /me', buildAccount());

    await pressControl('Connect and join');
    await enterText('E-mail', 'robin@example.org');
    await pressControl('Send code');
    await enterText('Code', '123456');
    await pressControl('Sign in');

    expect(screen.getByText('Share your position?')).toBeOnTheScreen();
  });

  it('explains another kind of QR code', async () => {
    await scanText('WIFI:S:Cabin;;');

    expect(screen.getByText(/not a whole Northing invite/)).toBeOnTheScreen();
  });
});

it('sends no token to the other server of an invite', async () => {
  const { device } = await renderGroupApp(JOIN_PATH);

  await pressControl('Connect and join');

  expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
  expect(
    device.httpServer.requests.filter(({ url }) =>
      url.startsWith(INVITE.serverUrl)
    )
  ).toEqual([]);
});

describe('the Group screen', () => {
  let app;

  beforeEach(async () => {
    app = await renderGroupApp('/group');
  });

  it.each([
    [0, '837 m · 015° T · Battery 82%'],
    [48, 'Last known 837 m · 015° T · Battery was at 82%'],
  ])('describes a position of %d minutes ago', async (minutes, text) => {
    const at = buildTimeMinutesAgo(minutes);
    await emitFix(app.device);

    await app.emitEvents(buildPositionEvent({ at, batteryPercent: 82 }));

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('removes a member', async () => {
    app.device.httpServer.setResponse('DELETE /group/members/alex-id');
    await pressControl(/Alex/);
    app.device.httpServer.setResponse('GET /group', buildRoster(['Robin']));

    await pressControl('Remove from group');
    await pressControl('Remove');

    expect(screen).toHavePathname('/group');
    expect(screen.queryByText('Alex')).toBeNull();
  });

  it('names the tag of the Alex whom it is about to remove', async () => {
    const roster = buildRoster();
    roster.members.push({ ...roster.members[1], userId: '3f2a-id' });
    app.device.httpServer.setResponse('GET /group', roster);
    await app.emitEvents({ type: 'group-changed' });

    await pressControl(/Alex #3f2a/);
    await pressControl('Remove from group');

    expect(screen.getByText(/^Remove Alex #3f2a/)).toBeOnTheScreen();
  });

  it('makes a member a leader', async () => {
    await pressControl(/Alex/);

    await pressControl('Make a leader');
    await pressControl('Change role');

    expect(app.findRequest('PATCH /group/members/alex-id').body).toEqual({
      role: 'leader',
    });
  });

  it('revokes an invite', async () => {
    app.device.httpServer.setResponse('POST /group/invites', {
      ...INVITE,
      expiresAt: '2099-01-01T00:00:00Z',
    });
    app.device.httpServer.setResponse('DELETE /group/invites');
    await pressControl('Invite people');

    await pressControl('Revoke');
    await pressControl('Revoke invites');

    expect(screen.getByText(/codes no longer work/)).toBeOnTheScreen();
  });

  it('tells the last leader to hand over before leaving', async () => {
    app.device.httpServer.setError(
      'DELETE /group/members/robin-id',
      409,
      'last-leader'
    );

    await pressControl('Leave group');
    await pressControl('Leave');

    expect(screen.getByText(/Make another member a leader/)).toBeOnTheScreen();
  });

  it('stops sharing on removal', async () => {
    await pressControl(/Share my position/, 'switch');

    await runAction(() => app.socket.emitClose(4404));

    expect(app.services.group.store.getState().sharingConsent).toBeNull();
    expect(app.device.locationProvider.hasBackgroundUpdates).toBe(false);
  });
});

it('deletes the account', async () => {
  const { device } = await renderGroupApp('/server');
  device.httpServer.setResponse('DELETE /me');

  await pressControl('Delete account');
  await pressControl('Delete for good');

  expect(screen.getByText('Your account is deleted.')).toBeOnTheScreen();
  expect(await device.tokenStorage.readToken()).toBeNull();
});
