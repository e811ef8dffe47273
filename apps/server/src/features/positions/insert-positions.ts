import type { PositionReport } from '@northing/protocol';

import type { DatabasePool } from '../../core/database/open-database';
import { BUS_CHANNEL } from '../../core/event-bus';

export interface GroupPosition {
  readonly groupId: string;
  readonly report: PositionReport;
}

const INSERT_STATEMENT = `
  with batch as (
    select *
    from json_to_recordset($1) as ("groupId" uuid, report json),
      json_to_record(report) as (
        "entityId" uuid, "entityType" text, at timestamptz,
        lat float8, lon float8, speed float8, heading float8,
        "accuracyM" float8, "batteryPercent" float8, "relayedBy" text
      )
  ), current_members as (
    select group_id, user_id from members
    where user_id = any(array(select "entityId" from batch))
    for key share
  ), current_trackers as (
    select group_id, id from trackers
    where id = any(array(select "entityId" from batch))
    for key share
  ), accepted as (
    select * from batch
    where ("groupId", "entityId") in (select * from current_members)
      or ("groupId", "entityId") in (select * from current_trackers)
  ), inserted as (
    insert into positions (
      group_id, entity_id, entity_type, at, lat, lon,
      speed, heading, accuracy_m, battery_percent, relayed_by
    )
    select "groupId", "entityId", "entityType", at, lat, lon,
      speed, heading, "accuracyM", "batteryPercent", "relayedBy"
    from accepted
    on conflict do nothing
    returning *
  ), updated as (
    insert into latest_positions as latest
    select distinct on (group_id, entity_id) * from inserted
    order by group_id, entity_id, at desc
    on conflict (group_id, entity_id) do update
    set at = excluded.at, lat = excluded.lat, lon = excluded.lon,
      speed = excluded.speed, heading = excluded.heading,
      accuracy_m = excluded.accuracy_m,
      battery_percent = excluded.battery_percent,
      relayed_by = excluded.relayed_by
    where excluded.at > latest.at
  ), newest as (
    select distinct on ("entityId") 'position-stored' as type, "groupId", report
    from accepted
    order by "entityId", at desc
  )
  select count(pg_notify($2, row_to_json(newest)::text)) from newest
`;

/**
 * Stores `batch` in one statement, and sends the newest position of each entity
 * to every server process. Idempotent on entity and fix time.
 *
 * It skips removed entities and locks current ones, so that a position that was
 * queued in any process neither outlives a deletion nor follows its bus event.
 */
export async function insertPositions(
  database: DatabasePool,
  batch: readonly GroupPosition[]
): Promise<void> {
  // Drizzle cannot prepare a raw statement.
  await database.$client.query({
    name: 'insert_positions',
    text: INSERT_STATEMENT,
    values: [JSON.stringify(batch), BUS_CHANNEL],
  });
}
