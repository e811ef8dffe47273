import type { Database } from '../../core/database/open-database';
import { describeError } from '../../core/errors/describe-error';
import type { Logger } from '../../core/logger';
import { type GroupPosition, insertPositions } from './position-queries';

const WRITE_INTERVAL_MS = 1000;
const MAX_BATCH_SIZE = 5000;

/** Bounds memory while PostgreSQL is unreachable. */
const MAX_QUEUE_LENGTH = 100_000;

/** Queues positions and writes them in batches, retrying a failed batch. */
export class PositionWriter {
  private readonly queue: GroupPosition[] = [];
  private latestFlush: Promise<void> = Promise.resolve();
  private isFlushWaiting = false;
  private droppedCount = 0;
  private readonly timer = setInterval(
    () => void this.flushAndLog(),
    WRITE_INTERVAL_MS
  );

  constructor(
    private readonly database: Database,
    private readonly logger: Logger
  ) {}

  enqueue(position: GroupPosition): void {
    if (this.queue.length < MAX_QUEUE_LENGTH) this.queue.push(position);
    else this.droppedCount++;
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
    await this.flushAndLog();
  }

  private async writeQueue(): Promise<void> {
    this.isFlushWaiting = false;
    let remainingCount = this.queue.length;
    while (remainingCount > 0) {
      const batch = this.queue.slice(0, MAX_BATCH_SIZE);
      await insertPositions(this.database, batch);
      this.queue.splice(0, batch.length);
      remainingCount -= batch.length;
    }
  }

  private async flushAndLog(): Promise<void> {
    try {
      await this.flush();
    } catch (error) {
      this.logger.error(
        {
          error: describeError(error),
          queuedCount: this.queue.length,
          droppedCount: this.droppedCount,
        },
        'position write failed'
      );
    }
  }
}
