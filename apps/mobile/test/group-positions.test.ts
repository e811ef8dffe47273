import { screen } from 'expo-router/testing-library';

import {
  buildFix,
  buildPositionEvent,
  buildTimeMinutesAgo,
} from './support/builders';
import {
  advanceTime,
  emitFix,
  pressControl,
  runAction,
} from './support/render-app';
import { renderGroupApp } from './support/render-group-app';

/** Their age labels read "2 min", and so do not change from second to second. */
function buildEntityEvents(count) {
  return Array.from({ length: count }, (_, index) =>
    buildPositionEvent({
      entityId: `entity-${index}`,
      entityType: index % 2 ? 'tracker' : 'member',
      name: `Unit ${index}`,
      lat: 59.91 + (index % 50) * 0.0001,
      lon: 10.743 + Math.floor(index / 50) * 0.00015,
      at: buildTimeMinutesAgo(2.1),
    })
  );
}

describe('the entity layer', () => {
  async function renderEntities(count) {
    const app = await renderGroupApp();
    await runAction(() =>
      app.services.map.cameraController.setViewportSize({
        width: 390,
        height: 844,
      })
    );
    await emitFix(app.device);
    await app.emitEvents(...buildEntityEvents(count));
    await advanceTime(1000);
    return app;
  }

  function listMarkerProps() {
    return screen.getAllByTestId('Marker').map(({ props }) => props);
  }

  it('re-renders one marker for one position', async () => {
    const app = await renderEntities(30);
    const earlierProps = listMarkerProps();

    await app.emitEvents({
      ...buildEntityEvents(1)[0],
      lat: 59.9111,
      at: buildTimeMinutesAgo(2),
    });
    await advanceTime(1000);

    const changedProps = listMarkerProps().filter(
      (props) => !earlierProps.includes(props)
    );
    expect(changedProps.map(({ coordinate }) => coordinate.latitude)).toEqual([
      59.9111,
    ]);
  });

  it('mounts at most 50 markers for 2,000 members and trackers', async () => {
    await renderEntities(2000);

    // The other marker is the own position.
    expect(listMarkerProps().length).toBeLessThanOrEqual(50 + 1);
  });

  it('counts every entity without a marker in a cluster', async () => {
    await renderEntities(2000);

    const clusteredCount = screen
      .getAllByLabelText(/teammates and trackers$/)
      .map(({ props }) => Number(props.accessibilityLabel.replace(/\D/g, '')))
      .reduce((sum, count) => sum + count);
    expect(clusteredCount + screen.queryAllByLabelText(/^Unit/).length).toBe(
      2000
    );
  });
});

it('draws stored and live positions as lines that end at a gap', async () => {
  const app = await renderGroupApp();
  app.device.httpServer.setResponse('GET /group/positions', {
    positions: [22, 21, 20, 1].map((minutes) =>
      buildPositionEvent({
        lat: 59.9 + minutes / 1000,
        at: buildTimeMinutesAgo(minutes),
      })
    ),
    nextCursor: null,
  });
  await runAction(() =>
    app.services.map.cameraController.setViewportSize({
      width: 390,
      height: 844,
    })
  );
  await app.emitEvents(buildPositionEvent({ at: buildTimeMinutesAgo(1) }));
  await pressControl('Layers');
  await pressControl(/trails/i, 'switch');

  await app.emitEvents(buildPositionEvent({ lat: 59.9 }));

  const lines = screen.getAllByTestId('Polyline', {
    includeHiddenElements: true,
  });
  expect(lines.map(({ props }) => props.coordinates.at(-1).latitude)).toEqual([
    59.92, 59.9,
  ]);
});

describe('with the screen off', () => {
  let app;

  beforeEach(async () => {
    app = await renderGroupApp();
    await runAction(() => app.services.group.setSharing(true));
    await runAction(() => app.services.location.setForeground(false));
  });

  function emitBackgroundFix(overrides) {
    return runAction(() =>
      app.device.locationProvider.emitBackgroundFixes([buildFix(overrides)])
    );
  }

  it('sends the position and the battery level', async () => {
    await emitBackgroundFix({ lat: 1 });

    expect(app.socket.sentEvents).toMatchObject([
      { lat: 1, batteryPercent: 76 },
    ]);
  });

  it('reconnects on a fix although no timer runs', async () => {
    await runAction(() => app.socket.emitClose());
    jest.setSystemTime(Date.now() + 1000);

    await emitBackgroundFix();

    expect(app.device.socketServer.sockets).toHaveLength(2);
  });

  it('uploads no fix from before sharing was turned on', async () => {
    await emitBackgroundFix({ timeMs: Date.now() - 600_000 });

    await runAction(() => app.socket.emitHeartbeat());

    expect(app.findRequest('POST /group/positions')).toBeUndefined();
  });
});

describe('relaying a position', () => {
  it('sends it for the member that the user confirms', async () => {
    const at = buildTimeMinutesAgo(3);
    const app = await renderGroupApp(
      `/relay-position?name=Al&lat=59.9&lon=10.7&at=${at}`
    );

    await pressControl(/Alex/);
    await pressControl('Relay to group');

    expect(app.findRequest('POST /group/relayed-positions').body).toEqual({
      entityId: 'alex-id',
      lat: 59.9,
      lon: 10.7,
      at,
    });
  });

  it('refuses a missing coordinate', async () => {
    await renderGroupApp(
      `/relay-position?name=Al&lat=&lon=10.7&at=${buildTimeMinutesAgo(3)}`
    );

    expect(screen.getByText('This position cannot be read')).toBeOnTheScreen();
  });
});
