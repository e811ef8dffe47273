import type { TrackPoint } from '@northing/protocol';

import type { Database, Transaction } from '@/core/database/database';
import { upsertRows } from '@/core/database/upsert-rows';

import type { TrackSummary } from '../domain/track';
import type { TrackRepository, TrackUpdate } from '../domain/track-repository';

const TRACK_COLUMNS = [
  'id',
  'name',
  'state',
  'startedAt',
  'durationSec',
  'distanceM',
  'pointCount',
  'resumedAtMs',
] as const;

const POINT_COLUMNS = 'lat, lon, alt, t, acc, segmentIndex';

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const POINT_BATCH_SIZE = 1000;

/** Between two pages, a new fix is written and the screen responds. */
const POINT_PAGE_SIZE = 5000;

export class SqliteTrackRepository implements TrackRepository {
  constructor(private readonly database: Database) {}

  listTracks(): Promise<TrackSummary[]> {
    return this.database.getAllAsync(
      `SELECT ${TRACK_COLUMNS.join()} FROM tracks
       WHERE deleted = 0 ORDER BY rowid`,
      []
    );
  }

  async listPoints(trackId: string, startIndex = 0): Promise<TrackPoint[]> {
    const page = await this.database.getAllAsync<TrackPoint>(
      `SELECT ${POINT_COLUMNS} FROM trackPoints
       WHERE trackId = ? AND pointIndex >= ? ORDER BY pointIndex LIMIT ?`,
      [trackId, startIndex, POINT_PAGE_SIZE]
    );
    if (page.length < POINT_PAGE_SIZE) return page;
    return page.concat(
      await this.listPoints(trackId, startIndex + page.length)
    );
  }

  async saveTrack(
    transaction: Transaction,
    { track, newPoints = [] }: TrackUpdate
  ): Promise<void> {
    await upsertRows(transaction, {
      table: 'tracks',
      columns: TRACK_COLUMNS,
      rows: [track],
    });

    const firstIndex = track.pointCount - newPoints.length;
    for (let start = 0; start < newPoints.length; start += POINT_BATCH_SIZE) {
      const batch = newPoints.slice(start, start + POINT_BATCH_SIZE);
      await transaction.runAsync(
        `INSERT INTO trackPoints (trackId, pointIndex, ${POINT_COLUMNS})
         VALUES ${batch.map(() => '(?,?,?,?,?,?,?,?)').join()}`,
        batch.flatMap(({ lat, lon, alt, t, acc, segmentIndex }, index) => {
          const pointIndex = firstIndex + start + index;
          return [track.id, pointIndex, lat, lon, alt, t, acc, segmentIndex];
        })
      );
    }
  }

  async setDeleted(trackId: string, isDeleted: boolean): Promise<void> {
    await this.database.runAsync('UPDATE tracks SET deleted = ? WHERE id = ?', [
      Number(isDeleted),
      trackId,
    ]);
  }

  async purgeDeletedTracks(): Promise<void> {
    await this.database.runAsync('DELETE FROM tracks WHERE deleted = 1', []);
  }
}
