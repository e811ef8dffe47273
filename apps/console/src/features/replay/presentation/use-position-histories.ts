import { queryOptions, useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useCore } from '../../../core/core-context';
import { unwrapApiResult } from '../../../core/server-calls/server-call-error';
import { useAccount } from '../../account/presentation/account-context';
import {
  HISTORY_WINDOW_MS,
  loadPositionHistory,
  type PositionHistories,
} from '../domain/position-history';

/** A phone that regains coverage uploads what it missed. */
const LIVE_REFETCH_INTERVAL_MS = 60_000;

interface HistoryOptions {
  readonly timeMs: number;
  /** Identifies a replay, whose data never changes. `null` means live. */
  readonly endMs: number | null;
  readonly entityId?: string;
}

interface HistoryResult {
  /** Empty until everything is loaded, so that no outdated position shows. */
  readonly histories: PositionHistories;
  readonly isLoaded: boolean;
  readonly error: Error | null;
}

/**
 * Loads at least the 30 minutes before `timeMs`, as two aligned windows, and in
 * a replay also the next one. `null` loads nothing.
 */
export function usePositionHistories(
  options: HistoryOptions | null
): HistoryResult {
  const { api } = useCore();
  const { userId, group } = useAccount();

  function buildQueries(windowOffsets: readonly number[]) {
    if (options === null) return [];
    const { timeMs, endMs, entityId } = options;
    return windowOffsets.map((offset) => {
      const fromMs =
        (Math.floor(timeMs / HISTORY_WINDOW_MS) + offset) * HISTORY_WINDOW_MS;
      const request = { fromMs, toMs: fromMs + HISTORY_WINDOW_MS, entityId };
      return queryOptions({
        queryKey: ['history', userId, group.id, endMs, request],
        queryFn: ({ signal }) =>
          unwrapApiResult(loadPositionHistory(api, { ...request, signal })),
        refetchInterval: ({ state }) =>
          (endMs === null || state.error !== null) && LIVE_REFETCH_INTERVAL_MS,
        staleTime: endMs === null ? 0 : Infinity,
        gcTime: LIVE_REFETCH_INTERVAL_MS,
        structuralSharing: false,
      });
    });
  }

  useQueries({ queries: buildQueries(options?.endMs ? [1] : []) });
  const [earlier, later] = useQueries({ queries: buildQueries([-1, 0]) });
  const [earlierReports, laterReports] = [earlier?.data, later?.data];

  const histories = useMemo(
    () =>
      Map.groupBy(
        earlierReports && laterReports
          ? earlierReports.concat(laterReports)
          : [],
        ({ entityId }) => entityId
      ),
    [earlierReports, laterReports]
  );
  return {
    histories,
    isLoaded: Boolean(earlierReports && laterReports),
    error: earlier?.error ?? later?.error ?? null,
  };
}
