import { type Group, groupSchema } from '@northing/protocol';

import type { Database, SqlExecutor } from '@/core/database/database';
import { upsertRows } from '@/core/database/upsert-rows';

import type {
  GroupRepository,
  GroupScope,
  GroupSnapshot,
  ReportChanges,
} from '../domain/group-repository';

interface ScopeRow {
  readonly cursor: string | null;
  readonly roster: string | null;
}

export class SqliteGroupRepository implements GroupRepository {
  constructor(private readonly database: Database) {}

  listScopes(executor: SqlExecutor): Promise<GroupScope[]> {
    return executor.getAllAsync(
      'SELECT groupId, baseUrl, userId FROM groupScopes',
      []
    );
  }

  async saveScope(executor: SqlExecutor, scope: GroupScope): Promise<void> {
    await executor.runAsync(
      `INSERT INTO groupScopes (groupId, baseUrl, userId) VALUES (?, ?, ?)
       ON CONFLICT (groupId) DO UPDATE SET userId = excluded.userId
       WHERE userId <> excluded.userId`,
      [scope.groupId, scope.baseUrl, scope.userId]
    );
  }

  async deleteScope(executor: SqlExecutor, groupId: string): Promise<void> {
    await executor.runAsync('DELETE FROM groupScopes WHERE groupId = ?', [
      groupId,
    ]);
  }

  async readSnapshot(groupId: string): Promise<GroupSnapshot> {
    const [scopeRow] = await this.database.getAllAsync<ScopeRow>(
      'SELECT cursor, roster FROM groupScopes WHERE groupId = ?',
      [groupId]
    );
    const reportRows = await this.database.getAllAsync<{ report: string }>(
      'SELECT report FROM latestReports WHERE groupId = ?',
      [groupId]
    );
    const roster = groupSchema.safeParse(
      JSON.parse(scopeRow?.roster ?? 'null')
    );
    return {
      cursor: scopeRow?.cursor ?? null,
      roster: roster.data ?? null,
      reports: reportRows.map(({ report }) => JSON.parse(report)),
    };
  }

  async saveCursor(
    executor: SqlExecutor,
    { groupId, cursor }: { groupId: string; cursor: string }
  ): Promise<void> {
    await executor.runAsync(
      'UPDATE groupScopes SET cursor = ? WHERE groupId = ?',
      [cursor, groupId]
    );
  }

  async saveRoster(roster: Group): Promise<void> {
    await this.database.runAsync(
      'UPDATE groupScopes SET roster = ? WHERE groupId = ?',
      [JSON.stringify(roster), roster.id]
    );
  }

  saveReports(changes: ReportChanges): Promise<void> {
    const { groupId, reports, removedEntityIds } = changes;
    return this.database.runTransaction(async (transaction) => {
      await transaction.runAsync(
        'DELETE FROM latestReports WHERE id IN (SELECT value FROM json_each(?))',
        [JSON.stringify(removedEntityIds)]
      );
      await upsertRows(transaction, {
        table: 'latestReports',
        columns: ['id', 'groupId', 'report'],
        rows: reports.map((report) => ({
          id: report.entityId,
          groupId,
          report: JSON.stringify(report),
        })),
      });
    });
  }
}
