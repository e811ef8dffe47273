import { isReporting } from '@northing/client';
import type { Group, PositionReport } from '@northing/protocol';
import { buildEntityLabels, normalizeSearchText } from '@northing/text';

/** A member or a tracker. */
export interface RosterEntry extends Pick<
  PositionReport,
  'entityId' | 'entityType' | 'name' | 'icon'
> {
  /** The name, with a tag if another entry has the same. */
  readonly label: string;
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

  const labelsByEntityId = buildEntityLabels(roster);
  function addLabel(
    entry: Omit<RosterEntry, 'label' | 'searchText'>
  ): RosterEntry {
    const label = labelsByEntityId.get(entry.entityId) ?? entry.name;
    return { ...entry, label, searchText: normalizeSearchText(label) };
  }

  const members = roster.members.map(({ userId, name, role, lastSeenAt }) =>
    addLabel({
      entityId: userId,
      entityType: 'member',
      name,
      isLeader: role === 'leader',
      lastSeenAt,
    })
  );
  const trackers = roster.trackers.map(({ id, name, icon, lastSeenAt }) =>
    addLabel({
      entityId: id,
      entityType: 'tracker',
      name,
      icon,
      isLeader: false,
      lastSeenAt,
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
