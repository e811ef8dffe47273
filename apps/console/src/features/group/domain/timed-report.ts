import type { PositionReport } from '@northing/protocol';

/** A report whose `at` is parsed once, not on every redraw. */
export interface TimedReport extends PositionReport {
  readonly timeMs: number;
}

export function convertToTimedReport(report: PositionReport): TimedReport {
  return { timeMs: Date.parse(report.at), ...report };
}
