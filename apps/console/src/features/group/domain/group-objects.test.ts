import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { FakeEditStorage } from '../../../../test/support/fake-edit-storage';
import { GroupObjects } from './group-objects';

const CAMP = {
  id: 'camp',
  name: 'Camp',
  coords: [],
  updatedAt: '2027-01-01T10:00:00.000Z',
  deleted: false,
};

let sentObjects;
let onEditsRefused;
let editStorage;
let objects;

beforeEach(() => {
  vi.useFakeTimers({ now: new Date('2027-01-01T11:00:00Z') });
  sentObjects = [];
  onEditsRefused = vi.fn();
  editStorage = new FakeEditStorage();
  objects = createGroupObjects();
});
afterEach(() => vi.useRealTimers());

function createGroupObjects(overrides = {}) {
  return new GroupObjects({
    editStorage,
    sendObject: (object) => sentObjects.push(object) > 0,
    getServerNowMs: () => Date.now(),
    getFlushDelayMs: () => 0,
    onEditsRefused,
    ...overrides,
  });
}

function publishInDisconnectedTab(object) {
  createGroupObjects({ sendObject: () => false }).publishObjects([object]);
}

function answerFirstPublish(fields = {}) {
  const [object] = sentObjects;
  objects.handlePublishResult({
    id: object.id,
    updatedAt: object.updatedAt,
    status: 'stored',
    object,
    updatedBy: 'Robin',
    ...fields,
  });
}

it('resends an unanswered edit on a new socket', () => {
  objects.publishObjects([CAMP]);

  objects.handleSocketOpen();

  expect(sentObjects).toEqual([sentObjects[0], sentObjects[0]]);
});

it('keeps a pending edit over a version from the server', () => {
  objects.publishObjects([{ ...CAMP, name: 'Mine' }]);

  objects.handleObjectEvent({ object: CAMP, updatedBy: 'Mira' });

  expect(objects.findObject('camp').name).toBe('Mine');
});

it('sends an edit that was made before the previous one was answered', () => {
  objects.publishObjects([CAMP]);
  objects.publishObjects([{ ...CAMP, name: 'Base' }]);

  answerFirstPublish();

  expect(sentObjects.map(({ name }) => name)).toEqual(['Camp', 'Base']);
});

it('reports an edit that lost to a later one', () => {
  objects.publishObjects([{ ...CAMP, name: 'Mine' }]);

  answerFirstPublish({
    status: 'superseded',
    object: { ...CAMP, updatedAt: '2027-01-01T11:00:01.000Z' },
  });

  expect(onEditsRefused.mock.calls).toMatchObject([[[{ name: 'Mine' }]]]);
});

it('restamps an edit whose time was ahead of the server', () => {
  objects.publishObjects([CAMP]);
  vi.setSystemTime(new Date('2027-01-01T10:30:00Z'));

  answerFirstPublish({
    status: 'rejected',
    code: 'timestamp-in-future',
    object: undefined,
  });
  vi.runAllTimers();

  expect(sentObjects[1].updatedAt).toBe('2027-01-01T10:30:00.000Z');
});

it('leaves at most eight publishes of an import unanswered', () => {
  objects.publishObjects(
    Array.from({ length: 100 }, (_, index) => ({ ...CAMP, id: `${index}` }))
  );

  expect(sentObjects).toHaveLength(8);
});

it('keeps only pending edits after a cursor reset', () => {
  objects.handleObjectEvent({ object: CAMP, updatedBy: 'Mira' });
  objects.publishObjects([{ ...CAMP, id: 'hut' }]);

  objects.handleCursorReset();
  objects.flushChanges();

  expect([...objects.store.getState().keys()]).toEqual(['hut']);
});

it('sends a restored edit with the time at which it was made', async () => {
  publishInDisconnectedTab(CAMP);
  vi.advanceTimersByTime(60_000);

  await objects.restoreEdits();

  expect(sentObjects).toEqual([
    { ...CAMP, updatedAt: '2027-01-01T11:00:00.000Z' },
  ]);
});

it('restores the later of two tabs’ edits of one object', async () => {
  publishInDisconnectedTab({ ...CAMP, name: 'Earlier' });
  vi.advanceTimersByTime(60_000);
  publishInDisconnectedTab({ ...CAMP, name: 'Later' });

  await objects.restoreEdits();

  expect(sentObjects).toMatchObject([{ name: 'Later' }]);
});

it('stores only the latest unsent version of an object', () => {
  objects.publishObjects([CAMP]);

  objects.publishObjects([{ ...CAMP, name: 'Base' }]);

  expect(editStorage.edits).toMatchObject([{ name: 'Base' }]);
});

it('deletes an answered edit from the storage', () => {
  objects.publishObjects([CAMP]);

  answerFirstPublish();

  expect(editStorage.edits).toEqual([]);
});

it('keeps another tab’s edit of an answered object in the storage', () => {
  objects.publishObjects([CAMP]);
  vi.advanceTimersByTime(60_000);
  publishInDisconnectedTab({ ...CAMP, name: 'Base' });

  answerFirstPublish();

  expect(editStorage.edits).toMatchObject([{ name: 'Base' }]);
});

it('lists an emergency before any timer has run', () => {
  const emergency = { ...CAMP, kind: 'point', symbol: 'emergency' };

  objects.handleObjectEvent({ object: emergency });

  expect(objects.emergencies.store.getState().has('camp')).toBe(true);
});
