import {
  type EditableFields,
  type MapObject,
  selectChanges,
} from '@northing/protocol';
import { ok } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppResult } from '@/core/errors/app-error';

import { applyCoordinateText } from './edit-vertices';
import { buildDraft, isDraftModified, type ObjectDraft } from './object-draft';
import type { ObjectOperations } from './object-operations';
import { type DraftErrors, validateDraft } from './validate-draft';

export interface EditorState {
  /** The editor is open while it has a draft. */
  readonly draft: ObjectDraft | null;
  readonly errors: DraftErrors;
  readonly isSaving: boolean;
  /** Set while the user is asked whether to discard the changes to `draft`. */
  readonly discardRequest: { readonly nextDraft: ObjectDraft | null } | null;
}

export interface ObjectEditor {
  readonly store: StoreApi<EditorState>;
  /** Opens `object`, or a new object for `null`. */
  readonly openObject: (object: MapObject | null) => void;
  readonly requestClose: () => void;
  readonly cancelDiscard: () => void;
  /** Replaces the draft without a question. `null` closes the editor. */
  readonly setDraft: (draft: ObjectDraft | null) => void;
  readonly updateDraft: (update: (draft: ObjectDraft) => ObjectDraft) => void;
  readonly setFields: (fields: Partial<ObjectDraft>) => void;
  /** Applies the typed coordinate, or sets its error and returns `false`. */
  readonly commitCoordinateText: () => boolean;
  /** Stores the draft and closes. Gives `null` if a field is invalid. */
  readonly saveDraft: () => AppResult<MapObject | null>;
}

export function createObjectEditor(operations: ObjectOperations): ObjectEditor {
  const store = createStore<EditorState>(() => ({
    draft: null,
    errors: {},
    isSaving: false,
    discardRequest: null,
  }));

  function setDraft(draft: ObjectDraft | null): void {
    store.setState({ draft, errors: {}, discardRequest: null });
  }

  function requestDraft(nextDraft: ObjectDraft | null): void {
    const { draft } = store.getState();
    if (draft === null || !isDraftModified(draft)) setDraft(nextDraft);
    else store.setState({ discardRequest: { nextDraft } });
  }

  function updateDraft(update: (draft: ObjectDraft) => ObjectDraft): void {
    const { draft } = store.getState();
    if (draft !== null) store.setState({ draft: update(draft), errors: {} });
  }

  function commitCoordinateText(): boolean {
    const { draft, errors } = store.getState();
    if (draft === null) return false;

    const result = applyCoordinateText(draft);
    if (result.isOk()) store.setState({ draft: result.value });
    else store.setState({ errors: { ...errors, coordinate: result.error } });
    return result.isOk();
  }

  function saveFields(
    fields: EditableFields,
    original: MapObject | null
  ): AppResult<MapObject> {
    if (original === null) return operations.addObject(fields);

    const name = fields.name || original.name;
    const changes = selectChanges({ ...fields, name }, original);
    return operations.updateObject(original, changes);
  }

  async function saveDraft(): AppResult<MapObject | null> {
    const { draft, isSaving } = store.getState();
    if (draft === null || isSaving) return ok(null);

    const fields = validateDraft(draft);
    if (fields.isErr()) {
      store.setState({ errors: fields.error });
      return ok(null);
    }

    store.setState({ isSaving: true });
    const result = await saveFields(fields.value, draft.original);
    store.setState({ isSaving: false });
    return result.andTee(() => setDraft(null));
  }

  return {
    store,
    setDraft,
    updateDraft,
    commitCoordinateText,
    saveDraft,
    openObject: (object) => requestDraft(buildDraft(object)),
    requestClose: () => requestDraft(null),
    cancelDiscard: () => store.setState({ discardRequest: null }),
    setFields: (fields) => updateDraft((draft) => ({ ...draft, ...fields })),
  };
}
