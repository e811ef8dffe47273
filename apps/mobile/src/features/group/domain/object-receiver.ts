import { isActiveEmergency, type ServerEvent } from '@northing/protocol';

import type { Clock } from '@/core/clock/clock';
import type { Transaction } from '@/core/database/database';
import type { Toasts } from '@/core/toasts/toasts';

import { ObjectBatch, type RejectedPublish } from './object-batch';
import type { ScopeDependencies } from './reconcile-scopes';

type SyncEvent = Extract<
  ServerEvent,
  { type: 'object' | 'publish-result' | 'cursor-reset' | 'synced' }
>;

/** Bounds how long one transaction delays the user's own saves. */
const MAX_BATCH_SIZE = 2000;

interface ReceiverDependencies extends ScopeDependencies {
  readonly groupId: string;
  readonly serverClock: Clock;
  readonly toasts: Toasts;
}

/**
 * Stores received objects together with their cursor. The events that arrive
 * during one transaction form the next, so batching needs no timer.
 */
export class ObjectReceiver {
  private queue: SyncEvent[] = [];
  /** The number of events at the head of `queue` that must not wait. */
  private dueCount = 0;
  private isCatchingUp = true;
  private isWriting = false;

  constructor(
    private readonly dependencies: ReceiverDependencies,
    /** The cursor of the committed objects. */
    public cursor: string | null
  ) {}

  handleOpen(): void {
    this.isCatchingUp = true;
  }

  /** A catch-up waits for full batches, because each commit redraws the map. */
  async receiveEvent(event: SyncEvent): Promise<void> {
    this.queue.push(event);
    if (event.type === 'synced') this.isCatchingUp = false;

    const canWait =
      this.isCatchingUp &&
      event.type === 'object' &&
      !isActiveEmergency(event.object) &&
      this.queue.length - this.dueCount < MAX_BATCH_SIZE;
    if (!canWait) await this.writeQueue();
  }

  /** After a failure the events stay queued, so the cursor skips none. */
  async writeQueue(): Promise<void> {
    this.dueCount = this.queue.length;
    if (this.isWriting) return;

    this.isWriting = true;
    try {
      while (this.dueCount > 0) {
        await this.dependencies.database.runTransaction((transaction) =>
          this.writeEvents(transaction, this.peekBatch())
        );
      }
    } finally {
      this.isWriting = false;
    }
  }

  discardQueue(): void {
    this.queue = [];
    this.dueCount = 0;
  }

  /** A batch ends at `synced`, so that it holds at most one catch-up. */
  private peekBatch(): SyncEvent[] {
    const events = this.queue.slice(0, MAX_BATCH_SIZE);
    const endIndex = events.findIndex(
      ({ type }) => type === 'synced' || type === 'cursor-reset'
    );
    return endIndex === -1 ? events : events.slice(0, endIndex + 1);
  }

  private async writeEvents(
    transaction: Transaction,
    events: readonly SyncEvent[]
  ): Promise<void> {
    const { groupId, objects, repository, serverClock } = this.dependencies;
    const batch = new ObjectBatch(objects.store.getState(), serverClock.now());
    let { cursor } = this;
    for (const event of events) {
      if (event.type === 'object') batch.applyObjectEvent(event);
      if (event.type === 'publish-result') batch.applyPublishResult(event);
      if ('cursor' in event) cursor = event.cursor;
    }

    await objects.writeRecords(transaction, [...batch.recordsById.values()]);
    if (cursor) await repository.saveCursor(transaction, { groupId, cursor });

    // An object that a restored server does not resend is missing there.
    const lastType = events.at(-1)?.type;
    if (lastType === 'cursor-reset') {
      await objects.markUnconfirmed(transaction, groupId);
    } else if (lastType === 'synced') {
      await objects.republishUnconfirmed(transaction, groupId);
    }

    transaction.afterCommit(() => {
      this.cursor = cursor;
      this.queue.splice(0, events.length);
      this.dueCount = Math.max(0, this.dueCount - events.length);
      for (const rejection of batch.rejections) this.showRejection(rejection);
    });
  }

  private showRejection({ name, code }: RejectedPublish): void {
    this.dependencies.toasts.showError({
      textKey:
        code === 'object-limit'
          ? 'publish.error.objectLimit'
          : 'publish.error.rejected',
      values: { name },
    });
  }
}
