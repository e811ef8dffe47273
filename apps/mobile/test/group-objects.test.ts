import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';

import { GROUP } from './support/builders';
import {
  advanceTime,
  emitFix,
  pressControl,
  renderApp,
  runAction,
} from './support/render-app';
import { buildObjectEvent, renderGroupApp } from './support/render-group-app';
import { createSignedInDevice } from './support/render-live-app';

const COORDS = [
  { lat: 59.9, lon: 10.7 },
  { lat: 59.91, lon: 10.71 },
];

let app;

beforeEach(async () => {
  app = await renderGroupApp();
});

function listPublishedObjects() {
  return app.socket.sentEvents.map(({ object }) => object);
}

describe('publishing', () => {
  async function publishPoint() {
    const { addPoint, editor } = app.services.objects;
    await runAction(async () =>
      editor.openObject((await addPoint(COORDS[0])).value)
    );
    await pressControl(/Publish to group/, 'switch');
    await pressControl('Save');
  }

  async function publishSource(id) {
    await runAction(() => router.navigate(`/publish?id=${id}`));
    await pressControl('Publish');
  }

  it('shows an unacknowledged object as waiting', async () => {
    await publishPoint();

    expect(listPublishedObjects()).toMatchObject([{ groupId: GROUP.id }]);
    expect(screen.getByText(/Waiting to send/)).toBeOnTheScreen();
  });

  it('shows who changed an acknowledged object', async () => {
    await publishPoint();
    const [object] = listPublishedObjects();

    await app.emitEvents({
      ...object,
      type: 'publish-result',
      status: 'stored',
      object,
      updatedBy: 'Robin',
    });

    expect(screen.getByText(/Changed by Robin/)).toBeOnTheScreen();
  });

  it('repeats an unanswered publish on a socket that stays open', async () => {
    await publishPoint();
    await advanceTime(20_000);

    await runAction(() => app.socket.emitHeartbeat());

    expect(listPublishedObjects()).toHaveLength(2);
  });

  it('updates the line of a route that is published again', async () => {
    const { saveAsRoute, store } = app.services.routes;
    await runAction(() => saveAsRoute('Ridge', COORDS));
    const [routeId] = store.getState().routesById.keys();

    await publishSource(routeId);
    await publishSource(routeId);

    const [first, second] = listPublishedObjects();
    expect(second).toMatchObject({
      id: first.id,
      symbol: 'route',
      coords: COORDS,
    });
  });

  it('sends a track as one line per segment', async () => {
    const { core, tracks } = app.services;
    const points = [0, 1].flatMap((segmentIndex) =>
      COORDS.map((position) => ({
        ...position,
        alt: null,
        t: null,
        acc: null,
        segmentIndex,
      }))
    );
    await runAction(() =>
      core.database.runTransaction((transaction) =>
        tracks.writeTracks(transaction, [{ name: 'Sweep', points }])
      )
    );

    await publishSource([...tracks.store.getState().tracksById.keys()][0]);

    expect(listPublishedObjects()).toMatchObject([
      { symbol: 'track' },
      { symbol: 'track' },
    ]);
  });
});

describe('raising an emergency', () => {
  async function raiseEmergency(holdDurationMs = 2000) {
    await pressControl('Emergency');
    fireEvent(screen.getByLabelText('Raise the alarm'), 'pressIn');
    await advanceTime(holdDurationMs);
  }

  async function cancelAsTeammate() {
    const [object] = listPublishedObjects();
    await app.emitEvents(
      { ...object, type: 'publish-result', status: 'stored', object },
      buildObjectEvent({ ...object, deleted: true })
    );
  }

  it('ignores a hold that is released early', async () => {
    await raiseEmergency(1500);

    fireEvent(screen.getByLabelText('Raise the alarm'), 'pressOut');
    await advanceTime(2000);

    expect(listPublishedObjects()).toEqual([]);
  });

  it('publishes the own position after a hold', async () => {
    await emitFix(app.device, COORDS[0]);

    await raiseEmergency();

    expect(listPublishedObjects()).toMatchObject([
      { symbol: 'emergency', name: 'Robin', note: '', coords: [COORDS[0]] },
    ]);
  });

  it('does not alert its own phone', async () => {
    await raiseEmergency();

    expect(app.device.emergencyNotifier.notifications).toEqual([]);
  });

  it('states the age of an old position', async () => {
    await emitFix(app.device, { timeMs: Date.now() - 11.5 * 60_000 });

    await raiseEmergency();

    expect(listPublishedObjects()[0].note).toContain('12 min');
  });

  it('adds the position when the first fix arrives', async () => {
    await raiseEmergency();

    await emitFix(app.device, COORDS[0]);

    expect(listPublishedObjects()).toMatchObject([
      { coords: [], note: 'Position unknown' },
      { coords: [COORDS[0]], note: '' },
    ]);
  });

  it('offers the location permission that its position needs', async () => {
    app.device.locationProvider.access = 'undetermined';
    await raiseEmergency();

    await pressControl('Continue');
    await emitFix(app.device, COORDS[0]);

    expect(listPublishedObjects().at(-1).coords).toEqual([COORDS[0]]);
  });

  it('says that a cancellation is unsent', async () => {
    await raiseEmergency();

    await pressControl('Cancel alert');
    await pressControl('Cancel for everyone');

    expect(screen.getByText(/may still see the alert/)).toBeOnTheScreen();
  });

  it('shows another alert on the map after its cancellation', async () => {
    await raiseEmergency();
    await pressControl('Back');
    await cancelAsTeammate();

    await app.emitEvents(
      buildObjectEvent({ name: 'Kim', symbol: 'emergency' })
    );

    expect(screen.getByText('Kim needs help')).toBeOnTheScreen();
  });

  it('names the teammate who cancels it until the user confirms', async () => {
    await raiseEmergency();
    await cancelAsTeammate();
    const reason = screen.getByText(/^Alex cancelled it/);

    await pressControl('OK');

    expect(reason).not.toBeOnTheScreen();
  });

  it('offers an SMS without the server', async () => {
    const composeSms = jest.spyOn(app.device.messageComposer, 'composeSms');
    await emitFix(app.device, COORDS[0]);
    await runAction(() => app.socket.emitClose());
    await raiseEmergency();

    await pressControl('Send by SMS');

    expect(composeSms).toHaveBeenCalledWith(
      expect.stringContaining('T1|point|Robin|emergency|59.90000,10.70000')
    );
  });
});

describe('receiving an emergency', () => {
  const FIELDS = { name: 'Alex', symbol: 'emergency' };

  beforeEach(() => app.emitEvents(buildObjectEvent(FIELDS)));

  it('shows a banner on the map', () => {
    expect(screen.getByText('Alex needs help')).toBeOnTheScreen();
  });

  it.each([
    ['At the ford', /ago · Position unknown · At the ford$/],
    ['Position unknown', /ago · Position unknown$/],
  ])('shows the note %j without a position', async (note, expected) => {
    await app.emitEvents(buildObjectEvent({ ...FIELDS, coords: [], note }));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('notifies once, even after an edit', async () => {
    await app.emitEvents(buildObjectEvent({ ...FIELDS, note: 'Broken leg' }));

    expect(app.device.emergencyNotifier.notifications).toHaveLength(1);
  });

  it('guides to it from the notification', async () => {
    const { emergencyNotifier } = app.device;
    const [{ emergencyId }] = emergencyNotifier.notifications;

    await runAction(() =>
      emergencyNotifier.emitResponse({ emergencyId, action: 'go-to' })
    );

    expect(
      app.services.routes.guidanceController.store.getState().guidance
    ).not.toBeNull();
  });

  it('announces its cancellation', async () => {
    await app.emitEvents(buildObjectEvent({ ...FIELDS, deleted: true }));

    expect(screen.getByText('Alex cancelled their alert.')).toBeOnTheScreen();
  });

  it('ends the alert when its object is deleted', async () => {
    await app.emitEvents(buildObjectEvent({ ...FIELDS, deleted: true }));

    expect(screen.queryByText('Alex needs help')).toBeNull();
    expect(app.device.emergencyNotifier.notifications).toEqual([]);
  });
});

it('opens the Emergency screen when a notification launches the app', async () => {
  const device = await createSignedInDevice();
  device.emergencyNotifier.subscribeToResponses = (listener) =>
    listener({ emergencyId: 'e1', action: 'open' });
  await runAction(() => screen.unmount());

  await renderApp(device);

  expect(screen).toHavePathname('/emergency');
});
