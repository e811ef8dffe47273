import { afterEach, beforeEach, expect, it, vi } from 'vitest';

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
let objects;

beforeEach(() => {
  vi.useFakeTimers({ now: new Date('2027-01-01T11:00:00Z') });
  sentObjects = [];
  onEditsRefused = vi.fn();
  objects = new GroupObjects({
    sendObject: (object) => sentObjects.push(object) > 0,
    getServerNowMs: () => Date.now(),
    getFlushDelayMs: () => 0,
    onEditsRefused,
  });
});
afterEach(() => vi.useRealTimers());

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
