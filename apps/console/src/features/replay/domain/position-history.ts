import {
  type ApiClient,
  type ApiResult,
  splitPositionHistory,
} from '@northing/client';
import type { ExchangeTrack } from '@northing/formats';
import type { PositionReport } from '@northing/protocol';
import { err, ok } from 'neverthrow';

import {
  convertToTimedReport,
  type TimedReport,
} from '../../group/domain/timed-report';

/** As long as a report stays on the map. */
export const HISTORY_WINDOW_MS = 30 * 60_000;

/** Enough reports to show an entity's send interval. */
const INTERVAL_SAMPLE_COUNT = 4;

/** The reports of each entity, oldest first. */
export type PositionHistories = ReadonlyMap<string, readonly TimedReport[]>;

interface HistoryRequest {
  readonly fromMs: number;
  /** Exclusive. */
  readonly toMs: number;
  readonly entityId?: string;
  readonly signal?: AbortSignal;
}

/** Loads every page of the stored positions, oldest first. */
export async function loadPositionHistory(
  api: ApiClient,
  { fromMs, toMs, entityId, signal }: HistoryRequest
): ApiResult<TimedReport[]> {
  const from = new Date(fromMs).toISOString();
  const to = new Date(toMs - 1).toISOString();
  const reports: TimedReport[] = [];
  let cursor: string | null = '';

  while (cursor !== null) {
    signal?.throwIfAborted();
    const page = await api.getPositionHistory({ from, to, entityId, cursor });
    if (page.isErr()) return err(page.error);
    for (const report of page.value.positions) {
      reports.push(convertToTimedReport(report));
    }
    cursor = page.value.nextCursor;
  }
  return ok(reports);
}

/** Returns each entity's latest report at `timeMs`. Nothing is interpolated. */
export function selectReportsAt(
  histories: PositionHistories,
  timeMs: number
): Map<string, TimedReport> {
  const reports = new Map<string, TimedReport>();
  for (const [entityId, history] of histories) {
    const report = history.findLast((stored) => stored.timeMs <= timeMs);
    if (report) reports.set(entityId, report);
  }
  return reports;
}

/** Returns the segments that `recent` reports add to the `stored` ones. */
export function splitLiveHistory({
  stored,
  recent,
}: Record<'stored' | 'recent', readonly TimedReport[]>): TimedReport[][] {
  const lastStoredMs = stored.at(-1)?.timeMs ?? -Infinity;
  return splitPositionHistory([
    ...stored.slice(-INTERVAL_SAMPLE_COUNT),
    ...recent.filter(({ timeMs }) => timeMs > lastStoredMs),
  ]).map((segment) => segment.filter(({ timeMs }) => timeMs >= lastStoredMs));
}

/** Converts one entity's `reports`, with a new segment after each gap. */
export function convertHistoryToTrack(
  name: string,
  reports: readonly PositionReport[]
): ExchangeTrack {
  const points = splitPositionHistory(reports).flatMap(
    (segment, segmentIndex) =>
      segment.map(({ lat, lon, at, accuracyM = null }) => ({
        lat,
        lon,
        alt: null,
        t: at,
        acc: accuracyM,
        segmentIndex,
      }))
  );
  return { name, points };
}
