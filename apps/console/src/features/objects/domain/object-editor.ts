import type { LatLon } from '@northing/geo';
import {
  type EditableFields,
  isActiveEmergency,
  type MapObject,
  nameSchema,
} from '@northing/protocol';
import { buildNumberedName } from '@northing/text';
import { err, ok, type Result } from 'neverthrow';
import { createStore } from 'zustand/vanilla';

import { t } from '../../../core/i18n/translate';
import {
  appendVertex,
  buildDraft,
  type Draft,
  hasEnoughVertices,
  isDraftInProgress,
  isDraftModified,
  rebaseDraft,
} from './draft';
import type { EditHistory, EditStep } from './edit-history';
import { buildNewObject, DEFAULT_FIELDS, type ObjectType } from './object-type';

export interface EditorState {
  readonly draft: Draft | null;
  /** What replaces a modified draft if the user discards it. */
  readonly replacement: { readonly draft: Draft | null } | null;
}

export type DraftError = 'invalid-name' | 'too-few-vertices';

export class ObjectEditor {
  readonly store = createStore<EditorState>(() => ({
    draft: null,
    replacement: null,
  }));

  constructor(readonly history: EditHistory) {
    history.objects.store.subscribe((objects) =>
      this.updateDraft((draft) =>
        rebaseDraft(draft, objects.get(draft.object.id))
      )
    );
  }

  /** Starts a new object, with `position` as its first vertex. */
  createObject(type: ObjectType, position?: LatLon): void {
    const existingObjects = this.history.objects.store.getState().values();
    const name = buildNumberedName(t(`objects.kind.${type}`), existingObjects);
    const object = buildNewObject({
      ...DEFAULT_FIELDS[type],
      name,
      note: '',
      coords: [],
    });
    const draft = buildDraft(object, { isNew: true });
    this.replaceDraft(position ? appendVertex(draft, position) : draft);
  }

  openObject(object: MapObject): void {
    if (this.store.getState().draft?.object.id === object.id) return;
    this.replaceDraft(buildDraft(object, { isNew: false }));
  }

  closeDraft(): void {
    this.replaceDraft(null);
  }

  /** Keeps a draft that the user has changed or is drawing. */
  closeIdleDraft(): void {
    this.updateDraft((draft) => (isDraftInProgress(draft) ? draft : null));
  }

  updateDraft(update: (draft: Draft) => Draft | null): void {
    this.store.setState(({ draft }) => ({ draft: draft && update(draft) }));
  }

  updateFields(fields: Partial<EditableFields>): void {
    this.updateDraft((draft) => ({
      ...draft,
      object: { ...draft.object, ...fields },
    }));
  }

  saveDraft(draft: Draft): Result<void, DraftError> {
    const name = nameSchema.safeParse(draft.object.name).data;
    if (name === undefined) return err('invalid-name');
    const object = { ...draft.object, name, note: draft.object.note.trim() };
    if (!hasEnoughVertices(object) && !isActiveEmergency(object))
      return err('too-few-vertices');

    this.store.setState({ draft: null });
    if (isDraftModified(draft)) this.history.publishEdits([object]);
    return ok();
  }

  deleteObject(object: MapObject): EditStep {
    if (this.store.getState().draft?.object.id === object.id)
      this.store.setState({ draft: null });
    return this.history.publishEdits([{ ...object, deleted: true }]);
  }

  private replaceDraft(nextDraft: Draft | null): void {
    this.store.setState(({ draft }) =>
      draft && isDraftModified(draft)
        ? { replacement: { draft: nextDraft } }
        : { draft: nextDraft }
    );
  }
}
