import { lt } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { describeError } from '../../core/errors/describe-error';
import type { Logger } from '../../core/logger';
import { sessions, signInCodes } from '../auth/auth-tables';
import { MAX_IDLE_TIME_MS } from '../auth/sessions';
import { invites } from '../groups/group-tables';
import { deleteExpiredPositions } from './delete-expired-positions';

const RUN_INTERVAL_MS = 3_600_000;
const DAY_MS = 24 * 3_600_000;

interface JobDependencies {
  readonly database: Database;
  readonly logger: Logger;
  readonly positionRetentionDays: number;
}

/** Deletes expired rows at startup and then hourly. Every process runs it. */
export class RetentionJob {
  private readonly abortController = new AbortController();
  private latestRun: Promise<void>;
  private readonly timer = setInterval(() => {
    this.latestRun = this.latestRun.then(() => this.deleteExpiredRows());
  }, RUN_INTERVAL_MS);

  constructor(private readonly dependencies: JobDependencies) {
    this.latestRun = this.deleteExpiredRows();
  }

  /** Interrupts a running deletion after its current batch. */
  async close(): Promise<void> {
    clearInterval(this.timer);
    this.abortController.abort();
    await this.latestRun;
  }

  private async deleteExpiredRows(): Promise<void> {
    const { database, logger, positionRetentionDays } = this.dependencies;
    const { signal } = this.abortController;
    const now = new Date();
    const sessionCutoff = new Date(now.getTime() - MAX_IDLE_TIME_MS);
    const cutoff = new Date(now.getTime() - positionRetentionDays * DAY_MS);

    try {
      await database.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
      await database.delete(invites).where(lt(invites.expiresAt, now));
      await database
        .delete(sessions)
        .where(lt(sessions.lastUsedAt, sessionCutoff));
      await deleteExpiredPositions(database, { cutoff, signal });
    } catch (error) {
      if (signal.aborted) return;
      logger.error({ error: describeError(error) }, 'retention run failed');
    }
  }
}
