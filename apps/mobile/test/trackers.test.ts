import { screen } from 'expo-router/testing-library';
import Dog from 'lucide-react-native/icons/dog';

import {
  buildPositionEvent,
  buildTimeMinutesAgo,
  GROUP,
} from './support/builders';
import {
  advanceTime,
  enterText,
  pressControl,
  runAction,
} from './support/render-app';
import { createSignedInDevice, renderLiveApp } from './support/render-live-app';

const IMEI = '359999000000010';

function buildTracker(overrides = {}) {
  return {
    id: 'rex-id',
    imei: IMEI,
    name: 'Rex',
    icon: 'dog',
    groupId: GROUP.id,
    lastSeenAt: null,
    lastContactAt: null,
    ...overrides,
  };
}

async function renderGroup({ trackers = [], role = 'leader' } = {}) {
  const device = await createSignedInDevice({ role });
  const { httpServer } = device;
  const setTrackers = (list) =>
    httpServer.setResponse('GET /group', {
      ...GROUP,
      members: [],
      trackers: list,
    });
  setTrackers(trackers);
  httpServer.setResponse('GET /group/tracker-endpoints', {
    host: 'trackers.northing.test',
    listeners: [{ protocol: 'gt06', port: 5023 }],
    osmandUrl: 'https://trackers.northing.test/trackers/osmand',
  });
  await renderLiveApp(device, '/group');
  return { httpServer, setTrackers };
}

describe('adding a tracker', () => {
  async function submitTracker(imei) {
    await pressControl('Add tracker');
    await enterText('IMEI', imei);
    await enterText('Name', 'Rex');
    await pressControl('Dog', 'radio');
    await pressControl('Save');
  }

  it('sends the IMEI without its separators', async () => {
    const { httpServer } = await renderGroup();

    await submitTracker('35 999900 000001 0');

    expect(httpServer.requests).toContainEqual(
      expect.objectContaining({
        route: 'POST /group/trackers',
        body: { imei: IMEI, name: 'Rex', icon: 'dog' },
      })
    );
  });

  it('clears the error of a field that is edited', async () => {
    await renderGroup();
    await submitTracker('1234');

    await enterText('IMEI', IMEI);

    expect(screen.queryByText(/^An IMEI has 15 digits/)).toBeNull();
  });

  it('then shows the host and the port', async () => {
    const { httpServer, setTrackers } = await renderGroup();
    httpServer.setResponse('POST /group/trackers', buildTracker());
    setTrackers([buildTracker()]);

    await submitTracker(IMEI);

    expect(
      await screen.findAllByText(/^(trackers\.northing\.test|Port 5023)$/)
    ).toHaveLength(2);
  });

  it('then returns to the group, not to the form', async () => {
    const { httpServer } = await renderGroup();
    httpServer.setResponse('POST /group/trackers', buildTracker());
    await submitTracker(IMEI);

    await pressControl('Back');

    expect(screen).toHavePathname('/group');
  });

  it('explains an IMEI of the wrong length', async () => {
    await renderGroup();

    await submitTracker('12345');

    expect(screen.getByText(/^An IMEI has 15 digits/)).toBeOnTheScreen();
  });

  it('explains an IMEI that is in use', async () => {
    const { httpServer } = await renderGroup();
    httpServer.setError('POST /group/trackers', 409, 'imei-in-use');

    await submitTracker(IMEI);

    expect(screen.getByText(/already in a group/)).toBeOnTheScreen();
  });

  it.each([
    ['Keep editing', '/add-tracker'],
    ['Discard', '/group'],
  ])(
    'asks before leaving typed text, and "%s" leads to %s',
    async (answer, expected) => {
      await renderGroup();
      await pressControl('Add tracker');
      await enterText('IMEI', '3599');

      await pressControl('Back');
      await pressControl(answer);

      expect(screen).toHavePathname(expected);
    }
  );
});

it('shows the last contact separately from the last fix', async () => {
  await renderGroup({
    trackers: [
      buildTracker({
        lastSeenAt: buildTimeMinutesAgo(10.2),
        lastContactAt: buildTimeMinutesAgo(1.2),
      }),
    ],
  });

  await pressControl(/Rex/);

  expect(
    screen.getAllByText(/ ago$/).map(({ children }) => children[0])
  ).toEqual(['10 min ago', '1 min ago']);
});

it('removes a tracker after a confirmation', async () => {
  const { httpServer, setTrackers } = await renderGroup({
    trackers: [buildTracker()],
  });
  await pressControl(/Rex/);
  httpServer.setResponse('DELETE /group/trackers/rex-id', undefined, 204);
  setTrackers([]);

  await pressControl('Remove tracker');
  await pressControl('Remove');

  expect(screen).toHavePathname('/group');
  expect(screen.queryByText('Rex')).toBeNull();
});

it('offers a member no management', async () => {
  await renderGroup({
    role: 'member',
    trackers: [buildTracker({ imei: null })],
  });

  await pressControl(/Rex/);

  expect(
    screen.queryAllByText(/Add tracker|Remove tracker|Set on the device/, {
      includeHiddenElements: true,
    })
  ).toEqual([]);
});

it('draws a tracker on the map with its icon', async () => {
  const { socket } = await renderLiveApp(await createSignedInDevice());

  await runAction(() =>
    socket.emitEvent(buildPositionEvent({ entityType: 'tracker', icon: 'dog' }))
  );
  await advanceTime(1000);

  expect(screen.UNSAFE_getAllByProps({ icon: Dog })).toHaveLength(1);
});
