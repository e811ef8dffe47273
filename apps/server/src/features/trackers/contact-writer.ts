import { sql } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { describeError } from '../../core/errors/describe-error';
import type { Logger } from '../../core/logger';
import { trackers } from './tracker-tables';

const WRITE_INTERVAL_MS = 1000;

/** Writes the trackers' last contact times in one statement per interval. */
export class ContactWriter {
  private readonly pendingTimes = new Map<string, Date>();
  private latestWrite = Promise.resolve();
  private readonly timer = setInterval(
    () => void this.flush(),
    WRITE_INTERVAL_MS
  );

  constructor(
    private readonly database: Database,
    private readonly logger: Logger
  ) {}

  recordContact(trackerId: string): void {
    this.pendingTimes.set(trackerId, new Date());
  }

  async close(): Promise<void> {
    clearInterval(this.timer);
    await this.flush();
  }

  private flush(): Promise<void> {
    this.latestWrite = this.latestWrite
      .then(() => this.writePendingTimes())
      .catch((error: unknown) =>
        this.logger.error(
          { error: describeError(error) },
          'tracker contact write failed'
        )
      );
    return this.latestWrite;
  }

  private async writePendingTimes(): Promise<void> {
    if (this.pendingTimes.size === 0) return;

    const ids = sql.param([...this.pendingTimes.keys()]);
    const times = sql.param([...this.pendingTimes.values()]);
    this.pendingTimes.clear();
    await this.database.execute(sql`
      update ${trackers} set last_contact_at = contact.at
      from unnest(${ids}::uuid[], ${times}::timestamptz[]) as contact (id, at)
      where ${trackers.id} = contact.id
    `);
  }
}
