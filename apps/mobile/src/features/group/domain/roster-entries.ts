import { isReporting } from '@northing/client';
import type { Group, PositionReport } from '@northing/protocol';
import { normalizeSearchText } from '@northing/text';

/** A member or a tracker. */
export interface RosterEntry extends Pick<
  PositionReport,
  'entityId' | 'entityType' | 'name' | 'icon'
> {
  readonly isLeader: boolean;
  readonly lastSeenAt: string | null;
  readonly searchText: string;
}

interface ReportingOptions {
  readonly reportsByEntityId: ReadonlyMap<string, PositionReport>;
  readonly serverNowMs: number;
}

/** Returns the members, then the trackers, each sorted by name. */
export function buildRosterEntries(roster: Group | null): RosterEntry[] {
  if (roster === null) return [];

  const members = roster.members.map(
    ({ userId, name, role, lastSeenAt }): RosterEntry => ({
      entityId: userId,
      entityType: 'member',
      name,
      isLeader: role === 'leader',
      lastSeenAt,
      searchText: normalizeSearchText(name),
    })
  );
  const trackers = roster.trackers.map(
    ({ id, name, icon, lastSeenAt }): RosterEntry => ({
      entityId: id,
      entityType: 'tracker',
      name,
      icon,
      isLeader: false,
      lastSeenAt,
      searchText: normalizeSearchText(name),
    })
  );
  return [...members.sort(compareNames), ...trackers.sort(compareNames)];
}

/** Keeps the `entries` that have no fresh position. */
export function filterNonReporting(
  entries: readonly RosterEntry[],
  { reportsByEntityId, serverNowMs }: ReportingOptions
): RosterEntry[] {
  return entries.filter(({ entityId, lastSeenAt }) => {
    const at = reportsByEntityId.get(entityId)?.at ?? lastSeenAt;
    return !isReporting(at === null ? null : Date.parse(at), serverNowMs);
  });
}

// On Android, each `localeCompare` call of Hermes crosses into Java.
function compareNames(a: RosterEntry, b: RosterEntry): number {
  if (a.searchText === b.searchText) return a.entityId < b.entityId ? -1 : 1;
  return a.searchText < b.searchText ? -1 : 1;
}
