import {
  MAX_UNANSWERED_PUBLISH_COUNT,
  resolvePublishResult,
  stampEdit,
} from '@northing/client';
import type { MapObject, ObjectEvent, PublishResult } from '@northing/protocol';
import { createStore } from 'zustand/vanilla';

import { BatchedMap } from './batched-map';

const RETRY_DELAY_MS = 2000;

export interface GroupObject extends MapObject {
  /** `null` while the server has not acknowledged this version. */
  readonly updatedBy: string | null;
}

interface GroupObjectsOptions {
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
  readonly pendingCountStore = createStore(() => 0);

  private readonly stored = new Map<string, GroupObject>();
  private readonly pending = new Map<string, GroupObject>();
  private readonly unansweredIds = new Set<string>();
  private readonly refusedEdits: MapObject[] = [];

  constructor(private readonly options: GroupObjectsOptions) {}

  /** Returns the latest version, which may be a tombstone. */
  findObject(id: string): GroupObject | undefined {
    return this.pending.get(id) ?? this.stored.get(id);
  }

  /** Stamps `objects`, shows them at once, and sends them when it can. */
  publishObjects(objects: readonly MapObject[]): void {
    for (const object of objects)
      this.queueEdit(object, this.findObject(object.id));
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
    for (const id of this.stored.keys()) {
      this.stored.delete(id);
      this.updateVisibleObject(id);
    }
  }

  handleObjectEvent({
    object,
    updatedBy,
  }: Pick<ObjectEvent, 'object' | 'updatedBy'>): void {
    // A publish result can overtake the catch-up of an older version.
    const storedAt = this.stored.get(object.id)?.updatedAt ?? object.updatedAt;
    if (Date.parse(storedAt) > Date.parse(object.updatedAt)) return;

    this.stored.set(object.id, { ...object, updatedBy });
    this.updateVisibleObject(object.id);
  }

  handlePublishResult(result: PublishResult): void {
    const { id, object, updatedBy = '' } = result;
    if (object) this.handleObjectEvent({ object, updatedBy });
    const edit = this.pending.get(id);
    const resolution = resolvePublishResult(edit ?? null, result);

    if (edit && resolution === 'restamp') this.queueEdit(edit, object);
    if (resolution === 'restamp' || resolution === 'retry') {
      setTimeout(() => this.completePublish(id), RETRY_DELAY_MS);
      return;
    }
    if (edit && resolution !== 'ignore') {
      this.pending.delete(id);
      this.updateVisibleObject(id);
      if (result.status !== 'stored') this.refusedEdits.push(edit);
    }
    this.completePublish(id);
  }

  private queueEdit(object: MapObject, editedVersion?: MapObject): void {
    const updatedAt = stampEdit(
      editedVersion ?? null,
      this.options.getServerNowMs()
    );
    this.pending.set(object.id, { ...object, updatedAt, updatedBy: null });
    this.updateVisibleObject(object.id);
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
  }
}
