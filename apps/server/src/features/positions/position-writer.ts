import type { DatabasePool } from '../../core/database/open-database';
import { describeError } from '../../core/errors/describe-error';
import type { Logger } from '../../core/logger';
import { type GroupPosition, insertPositions } from './insert-positions';

/** Also the longest delay before another process learns of a position. */
const WRITE_INTERVAL_MS = 250;
const MAX_BATCH_SIZE = 5000;

/** Bounds memory while PostgreSQL is unreachable. */
const MAX_QUEUE_LENGTH = 100_000;

/** Half of the minute after which a heartbeat confirms a position to a phone. */
const STALL_TIMEOUT_MS = 30_000;

/** Queues positions and writes them in batches, retrying a failed batch. */
export class PositionWriter {
  private readonly queue: GroupPosition[] = [];
  private latestFlush: Promise<void> = Promise.resolve();
  private isFlushWaiting = false;
  private isFailing = false;
  /** Every position that was queued before this time is committed. */
  private committedUntilMs = performance.now();
  private readonly timer = setInterval(
    () => void this.flushInBackground(),
    WRITE_INTERVAL_MS
  );

  constructor(
    private readonly database: DatabasePool,
    private readonly logger: Logger
  ) {}

  get isStalled(): boolean {
    const delayMs = performance.now() - this.committedUntilMs;
    return this.queue.length > 0 && delayMs > STALL_TIMEOUT_MS;
  }

  /** Returns `false`, and drops `position`, if the queue is full. */
  enqueue(position: GroupPosition): boolean {
    if (this.queue.length >= MAX_QUEUE_LENGTH) return false;

    this.queue.push(position);
    return true;
  }

  /**
   * Resolves when `positions` are committed, in one batch with those of other
   * callers. It drops nothing, and leaves half of the queue to `enqueue`.
   */
  async commit(positions: readonly GroupPosition[]): Promise<void> {
    while (this.queue.length >= MAX_QUEUE_LENGTH / 2) await this.flush();
    this.queue.push(...positions);
    await this.flush();
  }

  /** Resolves when every position queued before the call is committed. */
  flush(): Promise<void> {
    // A flush that has not started yet will also write this caller's positions.
    if (this.isFlushWaiting) return this.latestFlush;

    this.isFlushWaiting = true;
    const writeQueue = (): Promise<void> => this.writeQueue();
    this.latestFlush = this.latestFlush.then(writeQueue, writeQueue);
    return this.latestFlush;
  }

  async close(): Promise<void> {
    clearInterval(this.timer);
    await this.flush().catch((error: unknown) => this.logFailure(error));
  }

  private async writeQueue(): Promise<void> {
    this.isFlushWaiting = false;
    const startMs = performance.now();
    let remainingCount = this.queue.length;
    while (remainingCount > 0) {
      const batch = this.queue.slice(0, MAX_BATCH_SIZE);
      await insertPositions(this.database, batch);
      this.queue.splice(0, batch.length);
      remainingCount -= batch.length;
    }
    this.committedUntilMs = startMs;
  }

  /** Logs only the first of consecutive failures. */
  private async flushInBackground(): Promise<void> {
    try {
      await this.flush();
      this.isFailing = false;
    } catch (error) {
      if (!this.isFailing) this.logFailure(error);
      this.isFailing = true;
    }
  }

  private logFailure(error: unknown): void {
    this.logger.error(
      { error: describeError(error), queuedCount: this.queue.length },
      'position write failed'
    );
  }
}
