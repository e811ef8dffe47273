import type { ConnectionState } from '@northing/client';
import type { PositionReport } from '@northing/protocol';

export interface GroupState {
  readonly connection: ConnectionState;
  /** The server's clock minus the phone's. */
  readonly clockOffsetMs: number;
  /** The newest report of each member and tracker, including the user's own. */
  readonly reportsByEntityId: ReadonlyMap<string, PositionReport>;
  /** The group that the user agreed to share the own position with. */
  readonly sharingGroupId: string | null;
}
