import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { appendVertex, buildDraft, rebaseDraft } from '../domain/draft';
import { buildNewObject, DEFAULT_FIELDS } from '../domain/object-type';
import { persistDraft } from './persist-draft';

const OWNER = { userId: 'robin', groupId: 'g1' };
const POSITION = { lat: 44.42, lon: -103.82 };
const AREA = buildNewObject({
  ...DEFAULT_FIELDS.area,
  name: 'Sector B',
  note: '',
  coords: [],
});
const UNFINISHED_DRAFT = appendVertex(
  buildDraft(AREA, { isNew: true }),
  POSITION
);

beforeEach(() => {
  const items = new Map();
  vi.stubGlobal('sessionStorage', {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
  });
});
afterEach(() => vi.unstubAllGlobals());

function createPersistedStore(owner = OWNER) {
  const store = createStore(() => ({ draft: null }));
  persistDraft(store, owner);
  return store;
}

function storeDraft(draft) {
  createPersistedStore().setState({ draft });
}

function restoreDraft(owner) {
  return createPersistedStore(owner).getState().draft;
}

function buildEditedDraft(fields) {
  const draft = buildDraft(AREA, { isNew: false });
  return { ...draft, object: { ...AREA, ...fields } };
}

it('restores a shape that is still being drawn', () => {
  storeDraft(UNFINISHED_DRAFT);

  expect(restoreDraft()).toMatchObject({
    isDrawing: true,
    object: { coords: [POSITION] },
  });
});

it('restores a draft whose name is blank', () => {
  storeDraft(buildEditedDraft({ name: '', note: 'Steep' }));

  expect(restoreDraft().object).toMatchObject({ name: '', note: 'Steep' });
});

it('lets a restored draft adopt a teammate’s new vertices', () => {
  storeDraft(buildEditedDraft({ note: 'Steep' }));

  const draft = rebaseDraft(restoreDraft(), { ...AREA, coords: [POSITION] });

  expect(draft.object).toMatchObject({ note: 'Steep', coords: [POSITION] });
});

it('does not restore a closed draft', () => {
  storeDraft(UNFINISHED_DRAFT);

  storeDraft(null);

  expect(restoreDraft()).toBeNull();
});

it.each([{ userId: 'mira' }, { groupId: 'g2' }])(
  'does not restore the draft for %j',
  (otherOwner) => {
    storeDraft(UNFINISHED_DRAFT);

    expect(restoreDraft({ ...OWNER, ...otherOwner })).toBeNull();
  }
);

it('keeps the draft in memory if the storage is blocked', () => {
  vi.stubGlobal('sessionStorage', null);
  const store = createPersistedStore();

  store.setState({ draft: UNFINISHED_DRAFT });

  expect(store.getState().draft).toBe(UNFINISHED_DRAFT);
});
