import type { OwnPosition } from '@northing/protocol';

import type { GroupScope } from './group-repository';

export interface LoggedPosition {
  /** Increases with each appended position. */
  readonly id: number;
  readonly position: OwnPosition;
}

/** The own reports that the server may not have. The backfill sends them all. */
export interface PositionLog {
  appendPosition(position: OwnPosition): Promise<void>;
  findNewest(): Promise<OwnPosition | null>;
  listOldest(maxCount: number): Promise<LoggedPosition[]>;
  deleteAll(): Promise<void>;
  deleteThroughId(id: number): Promise<void>;
  deleteBeforeTime(timeMs: number): Promise<void>;
}

export type OpenPositionLog = (scope: GroupScope) => PositionLog;
