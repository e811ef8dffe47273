import type { PositionReport } from '@northing/protocol';
import { err, ok } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/core/clock/clock';
import type { AppResult } from '@/core/errors/app-error';
import type { AccountFeature } from '@/features/account/create-account-feature';

const HISTORY_DURATION_MS = 60 * 60_000;

/** After a longer silence, the server may have positions that never came live. */
const MAX_CONTINUOUS_INTERVAL_MS = 45_000;

/** The time that a reconnected teammate gets to upload the backfill. */
const BACKFILL_DELAY_MS = 10_000;

export type TimedPosition = Pick<PositionReport, 'lat' | 'lon' | 'at'>;

type HistoryStore = StoreApi<{ readonly positions: readonly TimedPosition[] }>;

interface MissingRange {
  readonly fromMs: number;
  readonly loadAfterMs: number;
}

interface HistoryDependencies {
  readonly account: Pick<AccountFeature, 'callServer'>;
  readonly serverClock: Clock;
}

/** The last hour of each entity that was asked for: loaded once, then live. */
export class PositionHistory {
  private readonly storesByEntityId = new Map<string, HistoryStore>();
  private readonly watchedIds = new Set<string>();
  private readonly missingRanges = new Map<string, MissingRange>();

  constructor(private readonly dependencies: HistoryDependencies) {}

  /** The positions are oldest first, and empty until `watchEntity`. */
  getStore(entityId: string): HistoryStore {
    const store: HistoryStore =
      this.storesByEntityId.get(entityId) ??
      createStore(() => ({ positions: [] }));
    this.storesByEntityId.set(entityId, store);
    return store;
  }

  async watchEntity(entityId: string): Promise<void> {
    if (this.watchedIds.has(entityId)) return;

    this.watchedIds.add(entityId);
    await this.loadRange(entityId, { fromMs: 0, loadAfterMs: 0 });
  }

  appendReport({ entityId, lat, lon, at }: PositionReport): void {
    if (!this.watchedIds.has(entityId)) return;

    const { positions } = this.getStore(entityId).getState();
    const previousTimeMs = Date.parse(positions.at(-1)?.at ?? at);
    const intervalMs = Date.parse(at) - previousTimeMs;
    if (intervalMs < 0) return;

    if (intervalMs > MAX_CONTINUOUS_INTERVAL_MS) {
      this.missingRanges.set(entityId, {
        fromMs: this.missingRanges.get(entityId)?.fromMs ?? previousTimeMs,
        loadAfterMs: this.dependencies.serverClock.now() + BACKFILL_DELAY_MS,
      });
    }
    this.setPositions(entityId, [...positions, { lat, lon, at }]);
  }

  async loadMissingRanges(): Promise<void> {
    const nowMs = this.dependencies.serverClock.now();
    await Promise.all(
      [...this.missingRanges]
        .filter(([, range]) => range.loadAfterMs <= nowMs)
        .map(([entityId, range]) => this.loadRange(entityId, range))
    );
  }

  eraseEntity(entityId: string): void {
    this.watchedIds.delete(entityId);
    this.missingRanges.delete(entityId);
    this.storesByEntityId.get(entityId)?.setState({ positions: [] });
  }

  eraseAll(): void {
    for (const entityId of this.watchedIds) this.eraseEntity(entityId);
  }

  private async loadRange(
    entityId: string,
    range: MissingRange
  ): Promise<void> {
    this.missingRanges.delete(entityId);
    const fromMs = Math.max(range.fromMs, this.getStartTimeMs());
    const from = new Date(fromMs).toISOString();
    const result = await this.fetchPositions({ entityId, from });
    if (!this.watchedIds.has(entityId)) return;

    if (result.isErr()) {
      this.missingRanges.set(entityId, range);
    } else {
      const { positions } = this.getStore(entityId).getState();
      this.setPositions(entityId, mergePositions(positions, result.value));
    }
  }

  private async fetchPositions(query: {
    entityId: string;
    from: string;
    cursor?: string;
  }): AppResult<TimedPosition[]> {
    const page = await this.dependencies.account.callServer((api) =>
      api.getPositionHistory(query)
    );
    if (page.isErr()) return err(page.error);

    const { positions, nextCursor: cursor } = page.value;
    if (cursor === null) return ok(positions);
    const laterPositions = await this.fetchPositions({ ...query, cursor });
    return laterPositions.map((later) => [...positions, ...later]);
  }

  private setPositions(entityId: string, positions: TimedPosition[]): void {
    const startTimeMs = this.getStartTimeMs();
    const index = positions.findIndex(
      ({ at }) => Date.parse(at) >= startTimeMs
    );
    this.getStore(entityId).setState({
      positions: index === -1 ? [] : positions.slice(index),
    });
  }

  private getStartTimeMs(): number {
    return this.dependencies.serverClock.now() - HISTORY_DURATION_MS;
  }
}

function mergePositions(
  known: readonly TimedPosition[],
  loaded: readonly TimedPosition[]
): TimedPosition[] {
  const positionsByTimeMs = new Map(
    [...known, ...loaded].map(({ lat, lon, at }) => [
      Date.parse(at),
      { lat, lon, at },
    ])
  );
  return [...positionsByTimeMs]
    .sort(([a], [b]) => a - b)
    .map(([, position]) => position);
}
