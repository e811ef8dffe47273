import type { ConnectionState } from '@northing/client';
import type { Group, PositionReport } from '@northing/protocol';

export interface GroupState {
  readonly connection: ConnectionState;
  /** The latest `GET /group` response, which is kept for use without a network. */
  readonly roster: Group | null;
  /**
   * The newest report of each member and tracker, including the user's own.
   * It is updated in place, because a copy per report would cost O(group size):
   * select an entry, not the map.
   */
  readonly reportsByEntityId: ReadonlyMap<string, PositionReport>;
  /** The group that the user agreed to share the own position with. */
  readonly sharingGroupId: string | null;
}
