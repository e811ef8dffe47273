import type { PositionReport } from '@northing/protocol';
import { eq, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { members } from '../groups/group-tables';
import { type EntityLabels, readEntityLabels } from './entity-labels';
import { latestPositions, positions } from './position-tables';

export interface GroupPosition {
  readonly groupId: string;
  readonly report: PositionReport;
}

export type PositionRow = typeof positions.$inferSelect;

/**
 * Stores `batch` in one statement. Idempotent on entity and fix time. It skips
 * former members and locks current ones, so that a position that was queued in
 * any process cannot outlive a deleted account.
 */
export async function insertPositions(
  database: Database,
  batch: readonly GroupPosition[]
): Promise<void> {
  const groupIds = batch.map(({ groupId }) => groupId);
  const bindColumn = (field: keyof PositionReport): SQL =>
    sql`${sql.param(batch.map(({ report }) => report[field] ?? null))}`;
  const columnNames = sql`
    group_id, entity_id, entity_type, at, lat, lon,
    speed, heading, accuracy_m, battery_percent, relayed_by`;

  await database.execute(sql`
    with batch (${columnNames}) as (
      select * from unnest(
        ${sql.param(groupIds)}::uuid[],
        ${bindColumn('entityId')}::uuid[],
        ${bindColumn('entityType')}::text[],
        ${bindColumn('at')}::timestamptz[],
        ${bindColumn('lat')}::float8[],
        ${bindColumn('lon')}::float8[],
        ${bindColumn('speed')}::float8[],
        ${bindColumn('heading')}::float8[],
        ${bindColumn('accuracyM')}::float8[],
        ${bindColumn('batteryPercent')}::float8[],
        ${bindColumn('relayedBy')}::text[]
      )
    ), current_members as (
      select group_id, user_id from ${members}
      where user_id in (select entity_id from batch)
      for key share
    ), inserted as (
      insert into ${positions} (${columnNames})
      select * from batch
      where entity_type = 'tracker'
        or (group_id, entity_id) in (select * from current_members)
      on conflict do nothing
      returning *
    )
    insert into ${latestPositions} as latest
    select distinct on (group_id, entity_id) * from inserted
    order by group_id, entity_id, at desc
    on conflict (group_id, entity_id) do update
    set at = excluded.at, lat = excluded.lat, lon = excluded.lon,
      speed = excluded.speed, heading = excluded.heading,
      accuracy_m = excluded.accuracy_m,
      battery_percent = excluded.battery_percent,
      relayed_by = excluded.relayed_by
    where excluded.at > latest.at
  `);
}

/** Returns the newest stored position of each current entity of `groupId`. */
export async function listLatestPositions(
  database: Database,
  groupId: string
): Promise<PositionReport[]> {
  const rows = await database
    .select()
    .from(latestPositions)
    .where(eq(latestPositions.groupId, groupId));
  return convertToReports(rows, await readEntityLabels(database, groupId));
}

/** Omits the rows of entities that are not in `labels`. */
export function convertToReports(
  rows: readonly PositionRow[],
  labels: EntityLabels
): PositionReport[] {
  return rows.flatMap((row) => {
    const label = labels.get(row.entityId);
    if (label === undefined) return [];

    return {
      entityId: row.entityId,
      entityType: row.entityType,
      ...label,
      lat: row.lat,
      lon: row.lon,
      speed: row.speed,
      heading: row.heading,
      at: row.at.toISOString(),
      accuracyM: row.accuracyM ?? undefined,
      batteryPercent: row.batteryPercent ?? undefined,
      relayedBy: row.relayedBy ?? undefined,
    };
  });
}
