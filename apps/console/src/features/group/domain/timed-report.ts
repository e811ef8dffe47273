import type { PositionReport } from '@northing/protocol';

/** Covers the minute between two loads of the stored history. */
const RECENT_REPORT_COUNT = 30;

/** A report whose `at` is parsed once, not on every redraw. */
export interface TimedReport extends PositionReport {
  readonly timeMs: number;
}

export function convertToTimedReport(report: PositionReport): TimedReport {
  return { timeMs: Date.parse(report.at), ...report };
}

/** Appends `report` to an entity's `recent` ones, if it is the newest fix. */
export function appendReport(
  recent: readonly TimedReport[],
  report: TimedReport
): readonly TimedReport[] {
  const latestMs = recent.at(-1)?.timeMs ?? -Infinity;
  if (report.timeMs <= latestMs) return recent;

  const reports = recent.slice(1 - RECENT_REPORT_COUNT);
  reports.push(report);
  return reports;
}
