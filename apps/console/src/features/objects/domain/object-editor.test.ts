import { beforeEach, expect, it } from 'vitest';

import { FakeEditStorage } from '../../../../test/support/fake-edit-storage';
import { GroupObjects } from '../../group/domain/group-objects';
import { appendVertex, commitShape, moveInShapeHistory } from './draft';
import { EditHistory } from './edit-history';
import { ObjectEditor } from './object-editor';

const POSITION = { lat: 44.42, lon: -103.82 };

let objects;
let editor;
let point;

const getDraft = () => editor.store.getState().draft;

beforeEach(() => {
  objects = new GroupObjects({
    editStorage: new FakeEditStorage(),
    sendObject: () => false,
    getServerNowMs: Date.now,
    getFlushDelayMs: () => 0,
  });
  editor = new ObjectEditor(new EditHistory(objects));
  editor.createObject('point', POSITION);
  editor.saveDraft(getDraft());
  [point] = objects.store.getState().values();
});

it('undoes a new object by deleting it', () => {
  editor.history.undoStep(editor.history.store.getState().steps[0]);

  expect(objects.findObject(point.id).deleted).toBe(true);
});

it('does not undo a save that a teammate has edited since', () => {
  objects.publishObjects([{ ...point, note: 'Footprints here' }]);

  editor.history.undoStep(editor.history.store.getState().steps[0]);

  expect(objects.findObject(point.id).deleted).toBe(false);
});

it('closes an unchanged draft whose object is deleted', () => {
  editor.openObject(point);

  objects.publishObjects([{ ...point, deleted: true }]);

  expect(getDraft()).toBeNull();
});

it('keeps a changed draft whose object is deleted', () => {
  editor.openObject(point);
  editor.updateFields({ note: 'Footprints here' });

  objects.publishObjects([{ ...point, deleted: true }]);

  expect(getDraft().object.note).toBe('Footprints here');
});

it('keeps a teammate’s change to another field', () => {
  editor.openObject(point);
  editor.updateFields({ note: 'Water at 14:00' });
  objects.publishObjects([{ ...point, name: 'Base' }]);

  editor.saveDraft(getDraft());

  expect(objects.findObject(point.id)).toMatchObject({
    name: 'Base',
    note: 'Water at 14:00',
  });
});

it('undoes the last vertex', () => {
  editor.createObject('line', POSITION);
  const draft = appendVertex(getDraft(), { lat: 44.43, lon: -103.82 });

  expect(moveInShapeHistory(draft, -1).object.coords).toEqual([POSITION]);
});

it('closes an idle draft', () => {
  editor.openObject(point);

  editor.closeIdleDraft();

  expect(getDraft()).toBeNull();
});

it('does not close a changed draft as idle', () => {
  editor.openObject(point);
  editor.updateFields({ note: 'Footprints here' });

  editor.closeIdleDraft();

  expect(getDraft().object.note).toBe('Footprints here');
});

it('asks before it discards a typed coordinate', () => {
  editor.openObject(point);
  editor.updateDraft((draft) => ({ ...draft, coordinateText: '13T EK 942' }));

  editor.closeDraft();

  expect(editor.store.getState().replacement).toEqual({ draft: null });
});

it('refuses a line of one vertex', () => {
  editor.createObject('line', POSITION);

  expect(editor.saveDraft(getDraft()).error).toBe('too-few-vertices');
});

it('ends a route at the 200 waypoints that a phone navigates', () => {
  editor.createObject('route');
  const fullDraft = commitShape(getDraft(), Array(200).fill(POSITION));

  expect(appendVertex(fullDraft, POSITION).object.coords).toHaveLength(200);
});
