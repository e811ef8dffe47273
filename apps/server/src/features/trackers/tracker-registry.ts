import { IMEI_PATTERN } from '@northing/protocol';
import { eq } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import type { EventBus } from '../../core/event-bus';
import { groups } from '../groups/group-tables';
import { trackers } from './tracker-tables';

export interface RegisteredTracker {
  readonly id: string;
  readonly groupId: string;
  readonly name: string;
  readonly icon: string;
  readonly subscriptionEndsAt: Date | null;
}

/** Looks trackers up by device id, with a cache that bus events invalidate. */
export class TrackerRegistry {
  private cache = new Map<string, RegisteredTracker>();

  constructor(
    private readonly database: Database,
    private readonly eventBus: EventBus
  ) {
    eventBus.on('disconnect', () => this.invalidateCache());
    eventBus.on('event', ({ type }) => {
      if (
        type === 'entity-removed' ||
        type === 'subscription-changed' ||
        type === 'epoch-changed'
      ) {
        this.invalidateCache();
      }
    });
  }

  /** Returns `null` unless a group with an active subscription has `deviceId`. */
  async findActiveTracker(deviceId: string): Promise<RegisteredTracker | null> {
    const tracker =
      this.cache.get(deviceId) ?? (await this.loadTracker(deviceId));
    if (!tracker?.subscriptionEndsAt) return null;
    return tracker.subscriptionEndsAt.getTime() > Date.now() ? tracker : null;
  }

  private async loadTracker(
    deviceId: string
  ): Promise<RegisteredTracker | undefined> {
    if (!IMEI_PATTERN.test(deviceId)) return undefined;

    // After an invalidation during the query, the row goes to the discarded map.
    const cache = this.eventBus.isConnected ? this.cache : null;
    const [tracker] = await this.database
      .select({
        id: trackers.id,
        groupId: trackers.groupId,
        name: trackers.name,
        icon: trackers.icon,
        subscriptionEndsAt: groups.subscriptionEndsAt,
      })
      .from(trackers)
      .innerJoin(groups, eq(groups.id, trackers.groupId))
      .where(eq(trackers.imei, deviceId));

    if (tracker) cache?.set(deviceId, tracker);
    return tracker;
  }

  private invalidateCache(): void {
    this.cache = new Map();
  }
}
