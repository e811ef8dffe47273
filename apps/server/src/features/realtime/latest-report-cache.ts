import type { PositionReport } from '@northing/protocol';

/**
 * The newest report of each entity of one group. It is read from PostgreSQL
 * once, and not for each of 500 members who reconnect together.
 */
export class LatestReportCache {
  private readonly reports = new Map<string, PositionReport>();
  private latestLoad: Promise<void> | null = null;
  /** For each running load, the entities that were removed since its start. */
  private readonly removalSets = new Set<Set<string>>();

  constructor(
    private readonly readStoredReports: () => Promise<PositionReport[]>
  ) {}

  /** Returns `false`, and keeps the cached report, unless `report` is newer. */
  updateReport(report: PositionReport): boolean {
    const cached = this.reports.get(report.entityId);
    if (cached && !isNewerReport(report, cached)) return false;

    this.reports.set(report.entityId, report);
    return true;
  }

  removeEntity(entityId: string): void {
    this.reports.delete(entityId);
    for (const removedIds of this.removalSets) removedIds.add(entityId);
  }

  /** Makes the next `listReports` read the names and the entities again. */
  invalidate(): void {
    this.latestLoad = null;
  }

  async listReports(): Promise<PositionReport[]> {
    this.latestLoad ??= this.loadReports();
    await this.latestLoad;
    return [...this.reports.values()];
  }

  private async loadReports(): Promise<void> {
    const removedIds = new Set<string>();
    this.removalSets.add(removedIds);
    try {
      for (const stored of await this.readStoredReports()) {
        if (!removedIds.has(stored.entityId)) this.mergeStoredReport(stored);
      }
    } catch (error) {
      this.invalidate();
      throw error;
    } finally {
      this.removalSets.delete(removedIds);
    }
  }

  private mergeStoredReport(stored: PositionReport): void {
    const cached = this.reports.get(stored.entityId);
    const newest = cached && isNewerReport(cached, stored) ? cached : stored;
    this.reports.set(stored.entityId, { ...newest, name: stored.name });
  }
}

/** The server formats every `at` with `toISOString`, which sorts as text. */
function isNewerReport(report: PositionReport, other: PositionReport): boolean {
  return report.at > other.at;
}
