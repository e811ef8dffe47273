import { MAX_UNANSWERED_PUBLISH_COUNT } from '@northing/client';
import {
  type ClientEvent,
  isActiveEmergency,
  type MapObject,
} from '@northing/protocol';

import type { Clock } from '@/core/clock/clock';
import type { ObjectsStore } from '@/features/objects/domain/objects-store';

const FIRST_RESULT_TIMEOUT_MS = 15_000;

interface PublishAttempt {
  readonly updatedAt: string;
  readonly sentAtMs: number;
  /** Doubles with each repeat, so that repeats cannot congest a slow link. */
  readonly timeoutMs: number;
}

interface PublisherDependencies {
  readonly groupId: string;
  readonly objects: ObjectsStore;
  readonly clock: Clock;
  readonly sendEvent: (event: ClientEvent) => boolean;
}

/** Sends the pending rows of one group until their results clear the flag. */
export class ObjectPublisher {
  private readonly attemptsById = new Map<string, PublishAttempt>();

  constructor(private readonly dependencies: PublisherDependencies) {}

  handleOpen(): void {
    this.attemptsById.clear();
  }

  sendPendingObjects(): void {
    const { groupId, objects } = this.dependencies;
    const { pendingById } = objects.store.getState();

    for (const [id, { updatedAt }] of this.attemptsById) {
      if (pendingById.get(id)?.updatedAt !== updatedAt) {
        this.attemptsById.delete(id);
      }
    }
    for (const object of pendingById.values()) {
      if (object.groupId === groupId && this.isDue(object)) {
        this.sendObject(object);
      }
    }
  }

  private isDue(object: MapObject): boolean {
    const attempt = this.attemptsById.get(object.id);
    if (attempt === undefined) {
      const hasCapacity = this.attemptsById.size < MAX_UNANSWERED_PUBLISH_COUNT;
      return hasCapacity || isActiveEmergency(object);
    }
    // The difference is negative after the phone's clock is set back.
    const elapsedMs = this.dependencies.clock.now() - attempt.sentAtMs;
    return Math.abs(elapsedMs) >= attempt.timeoutMs;
  }

  private sendObject(object: MapObject): void {
    const { clock, sendEvent } = this.dependencies;
    if (!sendEvent({ type: 'publish', object })) return;

    const previous = this.attemptsById.get(object.id);
    this.attemptsById.set(object.id, {
      updatedAt: object.updatedAt,
      sentAtMs: clock.now(),
      timeoutMs: previous ? previous.timeoutMs * 2 : FIRST_RESULT_TIMEOUT_MS,
    });
  }
}
