import { eq } from 'drizzle-orm';

import { describeError } from '../../core/errors/describe-error';
import type { EventBus } from '../../core/event-bus';
import type { Logger } from '../../core/logger';
import { groups } from '../groups/group-tables';
import type { MapStorage } from './upload-map';

/** Deletes the archives of a group that is deleted with its last member. */
export function registerArchiveCleanup(
  eventBus: EventBus,
  { database, archives, logger }: MapStorage & { logger: Logger }
): void {
  async function deleteIfOrphaned(groupId: string): Promise<void> {
    const groupCount = await database.$count(groups, eq(groups.id, groupId));
    if (groupCount === 0) await archives.deleteGroupArchives(groupId);
  }

  eventBus.on('event', (event) => {
    if (event.type !== 'entity-removed') return;
    deleteIfOrphaned(event.groupId).catch((error: unknown) =>
      logger.error({ error: describeError(error) }, 'archive cleanup failed')
    );
  });
}
