import { screen } from 'expo-router/testing-library';

import { buildAccount, buildTimeMinutesAgo, GROUP } from './support/builders';
import {
  advanceTime,
  emitFix,
  enterText,
  pressControl,
  renderApp,
} from './support/render-app';
import { buildRoster } from './support/render-group-app';
import { createSignedInDevice, renderLiveApp } from './support/render-live-app';

let device;

describe('without a group', () => {
  beforeEach(async () => {
    device = await createSignedInDevice({ group: null, role: null });
    await renderApp(device, '/group');
  });

  async function joinGroup() {
    await enterText('Invite code', 'k7qm2-xwd9f');
    await pressControl('Join group');
  }

  it('asks about sharing after joining', async () => {
    device.httpServer.setResponse('POST /group/join', GROUP);
    device.httpServer.setResponse('GET /me', buildAccount());

    await joinGroup();

    expect(screen.getByText('Share your position?')).toBeOnTheScreen();
  });

  it('asks for a name after joining under the default one', async () => {
    device.httpServer.setResponse('POST /group/join', GROUP);
    device.httpServer.setResponse('GET /me', buildAccount({ name: 'robin' }));

    await joinGroup();

    expect(screen.getByLabelText('Display name')).toBeOnTheScreen();
  });

  it('explains an unknown invite code', async () => {
    device.httpServer.setError('POST /group/join', 404, 'invalid-invite');

    await joinGroup();

    expect(screen.getByText(/invite code is wrong/)).toBeOnTheScreen();
  });

  it('connects after creating a group', async () => {
    device.httpServer.setResponse('POST /group', GROUP);
    device.httpServer.setResponse('GET /me', buildAccount());

    await enterText('Group name', GROUP.name);
    await pressControl('Create group');

    expect(device.socketServer.sockets).toHaveLength(1);
  });
});

describe('in a group', () => {
  let socket;

  beforeEach(async () => {
    device = await createSignedInDevice();
    const lastSeenAt = buildTimeMinutesAgo(48.5);
    device.httpServer.setResponse('GET /group', {
      ...GROUP,
      members: [{ userId: 'sam-id', name: 'Sam', role: 'member', lastSeenAt }],
    });
    ({ socket } = await renderLiveApp(device, '/group'));
  });

  it('lists a member with the last-seen time', () => {
    expect(screen.getByText('Sam')).toBeOnTheScreen();
    expect(screen.getByText('48 min')).toBeOnTheScreen();
  });

  it('shows a new invite code to the leader', async () => {
    device.httpServer.setResponse('POST /group/invites', {
      code: 'K7QM2XWD9F',
      expiresAt: '2099-01-01T00:00:00Z',
    });

    await pressControl('Invite people');

    expect(screen.getByText('K7QM2-XWD9F')).toBeOnTheScreen();
  });

  it('sends no position until sharing is turned on', async () => {
    await emitFix(device);

    expect(socket.sentEvents).toEqual([]);
  });

  it('sends one position per interval while sharing', async () => {
    await pressControl(/Share my position/, 'switch');

    await emitFix(device, { lat: 1 });
    await advanceTime(10_000);
    await emitFix(device, { lat: 2 });
    await advanceTime(5000);
    await emitFix(device, { lat: 3 });

    expect(socket.sentEvents.map(({ lat }) => lat)).toEqual([1, 3]);
  });
});

describe('in a group of 60', () => {
  beforeEach(async () => {
    const roster = buildRoster(
      Array.from({ length: 60 }, (_, index) => `Player ${index}`)
    );
    for (const member of roster.members.slice(0, 59)) {
      member.lastSeenAt = new Date().toISOString();
    }
    device = await createSignedInDevice();
    device.httpServer.setResponse('GET /group', roster);
    await renderLiveApp(device, '/group');
  });

  it('lists only the member that the search matches', async () => {
    await enterText('Search', '42');

    expect(screen.getByText(/^Player/)).toHaveTextContent('Player 42');
  });

  it('lists only the member who is not reporting', async () => {
    await pressControl('Not reporting (1)', 'radio');

    expect(screen.getByText(/^Player/)).toHaveTextContent('Player 59');
  });
});
