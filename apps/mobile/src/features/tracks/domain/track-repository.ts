import type { TrackPoint } from '@northing/protocol';

import type { Transaction } from '@/core/database/database';

import type { TrackSummary } from './track';

export interface TrackUpdate {
  readonly track: TrackSummary;
  /** The points to append. `track.pointCount` includes them. */
  readonly newPoints?: readonly TrackPoint[];
}

export interface TrackRepository {
  /** Returns the tracks that are not deleted, oldest first. */
  listTracks(): Promise<TrackSummary[]>;
  /** Returns the points of a track in order, from `startIndex` on. */
  listPoints(trackId: string, startIndex?: number): Promise<TrackPoint[]>;
  saveTrack(transaction: Transaction, update: TrackUpdate): Promise<void>;
  /** A deleted track keeps its points until `purgeDeletedTracks`. */
  setDeleted(trackId: string, isDeleted: boolean): Promise<void>;
  purgeDeletedTracks(): Promise<void>;
}
