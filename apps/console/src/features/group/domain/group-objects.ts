import {
  MAX_UNANSWERED_PUBLISH_COUNT,
  resolvePublishResult,
  stampEdit,
} from '@northing/client';
import type { MapObject, ObjectEvent, PublishResult } from '@northing/protocol';
import { createStore } from 'zustand/vanilla';

import { ActiveEmergencies } from './active-emergencies';
import { BatchedMap } from './batched-map';
import type { EditStorage } from './edit-storage';

const RETRY_DELAY_MS = 2000;

export interface GroupObject extends MapObject {
  /** `null` while the server has not acknowledged this version. */
  readonly updatedBy: string | null;
}

interface GroupObjectsOptions {
  readonly editStorage: EditStorage;
  /** Returns `false` if no socket is open. */
  readonly sendObject: (object: MapObject) => boolean;
  readonly getServerNowMs: () => number;
  readonly getFlushDelayMs: () => number;
  /** Receives the edits that were rejected or lost to a later edit. */
  readonly onEditsRefused: (objects: readonly MapObject[]) => void;
}

/** The group's objects: the server's versions, overlaid with unsent edits. */
export class GroupObjects {
  private readonly visible = new BatchedMap<GroupObject>(() =>
    this.options.getFlushDelayMs()
  );
  /** The objects that are not deleted, by id. */
  readonly store = this.visible.store;
  readonly emergencies = new ActiveEmergencies();
  readonly pendingCountStore = createStore(() => 0);

  private readonly confirmed = new Map<string, GroupObject>();
  private readonly pending = new Map<string, GroupObject>();
  private readonly unansweredIds = new Set<string>();
  private readonly refusedEdits: MapObject[] = [];

  constructor(private readonly options: GroupObjectsOptions) {}

  /** Returns the latest version, which may be a tombstone. */
  findObject(id: string): GroupObject | undefined {
    return this.pending.get(id) ?? this.confirmed.get(id);
  }

  /** Stamps `objects`, shows them at once, and sends them when it can. */
  publishObjects(objects: readonly MapObject[]): void {
    this.addEdits(
      objects.map((object) =>
        this.stampObject(object, this.findObject(object.id))
      )
    );
  }

  /**
   * Adopts the unsent edits of other page loads. A tab that is still open
   * sends the same versions, which the server treats as a retry.
   */
  async restoreEdits(): Promise<void> {
    const { editStorage } = this.options;
    const edits = await editStorage.loadEdits();
    if (edits.length === 0) return;

    for (const edit of edits) {
      const pendingEdit = this.pending.get(edit.id);
      if (!pendingEdit || isLaterVersion(edit, pendingEdit)) {
        this.setPendingEdit(edit);
      } else if (isLaterVersion(pendingEdit, edit)) {
        editStorage.deleteEdit(edit);
      }
    }
    this.flushChanges();
    this.sendPendingEdits();
  }

  flushChanges(): void {
    this.visible.flush();
  }

  /** Resends what the previous socket left unanswered. */
  handleSocketOpen(): void {
    this.unansweredIds.clear();
    this.sendPendingEdits();
  }

  handleCursorReset(): void {
    for (const id of this.confirmed.keys()) {
      this.confirmed.delete(id);
      this.updateVisibleObject(id);
    }
  }

  handleObjectEvent({
    object,
    updatedBy,
  }: Pick<ObjectEvent, 'object' | 'updatedBy'>): void {
    // A publish result can overtake the catch-up of an older version.
    const confirmedObject = this.confirmed.get(object.id);
    if (confirmedObject && isLaterVersion(confirmedObject, object)) return;

    this.confirmed.set(object.id, { ...object, updatedBy });
    this.updateVisibleObject(object.id);
  }

  handlePublishResult(result: PublishResult): void {
    const { id, object, updatedBy = '' } = result;
    if (object) this.handleObjectEvent({ object, updatedBy });
    const edit = this.pending.get(id);
    const resolution = resolvePublishResult(edit ?? null, result);

    if (edit && resolution === 'restamp')
      this.addEdits([this.stampObject(edit, object)]);
    if (resolution === 'restamp' || resolution === 'retry') {
      setTimeout(() => this.completePublish(id), RETRY_DELAY_MS);
      return;
    }
    if (edit && resolution !== 'ignore') {
      this.deletePendingEdit(edit);
      if (result.status !== 'stored') this.refusedEdits.push(edit);
    }
    this.completePublish(id);
  }

  private stampObject(object: MapObject, editedVersion?: MapObject): MapObject {
    const nowMs = this.options.getServerNowMs();
    return { ...object, updatedAt: stampEdit(editedVersion ?? null, nowMs) };
  }

  private addEdits(edits: readonly MapObject[]): void {
    this.options.editStorage.saveEdits(edits);
    for (const edit of edits) this.setPendingEdit(edit);
    this.flushChanges();
    this.sendPendingEdits();
  }

  private setPendingEdit(edit: MapObject): void {
    const replacedEdit = this.pending.get(edit.id);
    if (replacedEdit) this.options.editStorage.deleteEdit(replacedEdit);
    this.pending.set(edit.id, { ...edit, updatedBy: null });
    this.updateVisibleObject(edit.id);
  }

  private deletePendingEdit(edit: MapObject): void {
    this.options.editStorage.deleteEdit(edit);
    this.pending.delete(edit.id);
    this.updateVisibleObject(edit.id);
  }

  private completePublish(id: string): void {
    this.unansweredIds.delete(id);
    this.sendPendingEdits();
    if (this.pending.size === 0 && this.refusedEdits.length > 0) {
      this.options.onEditsRefused(this.refusedEdits.splice(0));
    }
  }

  private sendPendingEdits(): void {
    this.pendingCountStore.setState(this.pending.size);
    for (const { updatedBy: _updatedBy, ...object } of this.pending.values()) {
      if (this.unansweredIds.size >= MAX_UNANSWERED_PUBLISH_COUNT) return;
      if (this.unansweredIds.has(object.id)) continue;
      if (!this.options.sendObject(object)) return;
      this.unansweredIds.add(object.id);
    }
  }

  private updateVisibleObject(id: string): void {
    const object = this.findObject(id);
    this.visible.set(id, object?.deleted ? undefined : object);
    this.emergencies.handleObjectChange(id, object);
  }
}

function isLaterVersion(object: MapObject, other: MapObject): boolean {
  return Date.parse(object.updatedAt) > Date.parse(other.updatedAt);
}
