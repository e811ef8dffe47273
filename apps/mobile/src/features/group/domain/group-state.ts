import type { ConnectionState } from '@northing/client';
import type { Account, Group, PositionReport } from '@northing/protocol';
import { buildEntityLabels } from '@northing/text';

/** The agreement of one user to share the own position with one group. */
export interface SharingConsent {
  readonly userId: string;
  readonly groupId: string;
}

export interface GroupState {
  readonly connection: ConnectionState;
  /** The latest `GET /group` response, which is kept for use without a network. */
  readonly roster: Group | null;
  /** The names in `roster`, with a tag after each one that occurs twice. */
  readonly labelsByEntityId: ReadonlyMap<string, string>;
  /**
   * The newest report of each member and tracker, including the user's own.
   * It is updated in place, because a copy per report would cost O(group size):
   * select an entry, not the map.
   */
  readonly reportsByEntityId: ReadonlyMap<string, PositionReport>;
  readonly sharingConsent: SharingConsent | null;
}

export function buildRosterState(
  roster: Group | null
): Pick<GroupState, 'roster' | 'labelsByEntityId'> {
  return {
    roster,
    labelsByEntityId: roster ? buildEntityLabels(roster) : new Map(),
  };
}

export function hasSharingConsent(
  { sharingConsent }: GroupState,
  account: Account | null
): boolean {
  return (
    sharingConsent !== null &&
    sharingConsent.userId === account?.userId &&
    sharingConsent.groupId === account.group?.id
  );
}
