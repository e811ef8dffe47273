import type { PositionReport } from '@northing/protocol';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { users } from '../auth/auth-tables';
import { members } from '../groups/group-tables';
import { latestPositions, positions } from './position-tables';

export interface GroupPosition {
  readonly groupId: string;
  readonly report: PositionReport;
}

/** Stores `batch` in one statement. Idempotent on entity and fix time. */
export async function insertPositions(
  database: Database,
  batch: readonly GroupPosition[]
): Promise<void> {
  const groupIds = batch.map(({ groupId }) => groupId);
  const bindColumn = (field: keyof PositionReport): SQL =>
    sql`${sql.param(batch.map(({ report }) => report[field] ?? null))}`;

  await database.execute(sql`
    with inserted as (
      insert into ${positions} (
        group_id, entity_id, entity_type, at, lat, lon,
        speed, heading, accuracy_m, battery_percent
      )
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
        ${bindColumn('batteryPercent')}::float8[]
      )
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
      battery_percent = excluded.battery_percent
    where excluded.at > latest.at
  `);
}

/** Returns the newest stored position of each current member of `groupId`. */
export async function listLatestPositions(
  database: Database,
  groupId: string
): Promise<PositionReport[]> {
  const rows = await database
    .select({ position: latestPositions, name: users.name })
    .from(latestPositions)
    .innerJoin(members, eq(members.userId, latestPositions.entityId))
    .innerJoin(users, eq(users.id, members.userId))
    .where(
      and(eq(latestPositions.groupId, groupId), eq(members.groupId, groupId))
    );

  return rows.map(({ position, name }) => ({
    entityId: position.entityId,
    entityType: position.entityType,
    name,
    lat: position.lat,
    lon: position.lon,
    speed: position.speed,
    heading: position.heading,
    at: position.at.toISOString(),
    accuracyM: position.accuracyM ?? undefined,
    batteryPercent: position.batteryPercent ?? undefined,
  }));
}
