import type { PositionReport } from '@northing/protocol';
import type { StoreApi } from 'zustand/vanilla';

import type { GroupRepository } from './group-repository';
import type { GroupState } from './group-state';

interface ReportDependencies {
  readonly groupId: string;
  readonly store: StoreApi<GroupState>;
  readonly repository: Pick<GroupRepository, 'saveReports'>;
}

/** Maintains `reportsByEntityId`, at a constant cost per report. */
export class LatestReports {
  private readonly reportsByEntityId: Map<string, PositionReport>;
  private readonly unsavedIds = new Set<string>();
  /** The entities that the current socket has not mentioned yet. */
  private unconfirmedIds = new Set<string>();

  constructor(
    private readonly dependencies: ReportDependencies,
    storedReports: readonly PositionReport[]
  ) {
    this.reportsByEntityId = new Map(
      storedReports.map((report) => [report.entityId, report])
    );
    this.notifySubscribers();
  }

  handleOpen(): void {
    this.unconfirmedIds = new Set(this.reportsByEntityId.keys());
  }

  /** Returns `false`, and changes nothing, if a newer fix is known. */
  applyReport(report: PositionReport): boolean {
    const { entityId } = report;
    this.unconfirmedIds.delete(entityId);
    const latest = this.reportsByEntityId.get(entityId);
    if (latest && !isReplacedBy(latest, report)) return false;

    this.reportsByEntityId.set(entityId, report);
    this.unsavedIds.add(entityId);
    this.notifySubscribers();
    return true;
  }

  /** A catch-up names every current entity, so the others were removed. */
  removeUnconfirmed(): void {
    for (const entityId of this.unconfirmedIds) this.removeEntity(entityId);
    this.unconfirmedIds.clear();
  }

  removeEntity(entityId: string): void {
    this.reportsByEntityId.delete(entityId);
    this.unsavedIds.add(entityId);
    this.notifySubscribers();
  }

  async saveChanges(): Promise<void> {
    const { groupId, repository } = this.dependencies;
    const ids = [...this.unsavedIds];
    if (ids.length === 0) return;

    this.unsavedIds.clear();
    await repository.saveReports({
      groupId,
      reports: ids.flatMap((id) => this.reportsByEntityId.get(id) ?? []),
      removedEntityIds: ids.filter((id) => !this.reportsByEntityId.has(id)),
    });
  }

  private notifySubscribers(): void {
    const { reportsByEntityId } = this;
    this.dependencies.store.setState({ reportsByEntityId });
  }
}

/** A catch-up repeats the latest fix under the entity's current name. */
function isReplacedBy(
  latest: PositionReport,
  { at, name }: PositionReport
): boolean {
  const leadMs = Date.parse(at) - Date.parse(latest.at);
  return leadMs > 0 || (leadMs === 0 && name !== latest.name);
}
