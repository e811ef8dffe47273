import type { Group, PositionReport } from '@northing/protocol';

import type { SqlExecutor } from '@/core/database/database';

/** A group of which the phone holds data, with its server and its user. */
export interface GroupScope {
  readonly groupId: string;
  readonly baseUrl: string;
  readonly userId: string;
}

export interface GroupSnapshot {
  readonly cursor: string | null;
  readonly roster: Group | null;
  readonly reports: readonly PositionReport[];
}

export interface ReportChanges {
  readonly groupId: string;
  readonly reports: readonly PositionReport[];
  readonly removedEntityIds: readonly string[];
}

export interface GroupRepository {
  listScopes(executor: SqlExecutor): Promise<GroupScope[]>;
  /** Inserts `scope`, or hands a stored one over to `scope.userId`. */
  saveScope(executor: SqlExecutor, scope: GroupScope): Promise<void>;
  /** Also deletes the group's cursor, roster, reports and position log. */
  deleteScope(executor: SqlExecutor, groupId: string): Promise<void>;
  readSnapshot(groupId: string): Promise<GroupSnapshot>;
  saveCursor(
    executor: SqlExecutor,
    position: { groupId: string; cursor: string }
  ): Promise<void>;
  saveRoster(roster: Group): Promise<void>;
  saveReports(changes: ReportChanges): Promise<void>;
}
