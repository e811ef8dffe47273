import type { PositionReport } from '@northing/protocol';
import { eq } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { type EntityLabels, readEntityLabels } from './entity-labels';
import { latestPositions, type positions } from './position-tables';

export type PositionRow = typeof positions.$inferSelect;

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
      name: label.name,
      icon: label.icon,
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
