import { resolvePublishResult, stampEdit } from '@northing/client';
import type { MapObject, ObjectEvent, PublishResult } from '@northing/protocol';

import { buildLocalCopy } from '@/features/objects/domain/build-object';
import type { ObjectRecord } from '@/features/objects/domain/object-repository';
import type { ObjectsState } from '@/features/objects/domain/objects-store';

export interface RejectedPublish {
  readonly name: string;
  readonly code: string | undefined;
}

/** Collects the rows that a sequence of server events changes in `state`. */
export class ObjectBatch {
  readonly recordsById = new Map<string, ObjectRecord>();
  readonly rejections: RejectedPublish[] = [];

  constructor(
    private readonly state: ObjectsState,
    private readonly serverNowMs: number
  ) {}

  /** A pending row ignores `event`, because its `publish-result` decides. */
  applyObjectEvent(event: ObjectEvent): void {
    if (this.findPendingVersion(event.object.id) === null) {
      this.adoptVersion(event.object, event.updatedBy);
    }
  }

  applyPublishResult(result: PublishResult): void {
    const edit = this.findPendingVersion(result.id);
    if (edit === null) return;

    const resolution = resolvePublishResult(edit, result);
    if (resolution === 'adopt') {
      this.adoptVersion(result.object ?? edit, result.updatedBy);
    } else if (resolution === 'restamp') {
      const updatedAt = stampEdit(result.object ?? null, this.serverNowMs);
      // The same clock dated a new object, and an emergency shows that as its age.
      const createdAt =
        Date.parse(edit.createdAt) > Date.parse(updatedAt)
          ? updatedAt
          : edit.createdAt;
      this.setLocalVersion({ ...edit, createdAt, updatedAt });
    } else if (resolution === 'detach') {
      if (!edit.deleted) this.setLocalVersion(buildLocalCopy(edit));
      const storedVersion = result.object ?? { ...edit, deleted: true };
      this.adoptVersion(storedVersion, result.updatedBy);
      this.rejections.push({ name: edit.name, code: result.code });
    }
  }

  private findPendingVersion(id: string): MapObject | null {
    const record = this.recordsById.get(id);
    if (record) return record.isPending ? record.object : null;
    return this.state.pendingById.get(id) ?? null;
  }

  private adoptVersion(object: MapObject, updatedBy?: string): void {
    // `source` tells how the object reached this phone.
    const source = this.state.objectsById.get(object.id)?.source ?? 'server';
    this.recordsById.set(object.id, {
      object: { ...object, source },
      isPending: false,
      updatedBy: updatedBy ?? null,
    });
  }

  private setLocalVersion(object: MapObject): void {
    const isPending = object.groupId !== null;
    this.recordsById.set(object.id, { object, isPending, updatedBy: null });
  }
}
