import type { Group, Member, Tracker } from '@northing/protocol';
import { buildEntityLabels, normalizeSearchText } from '@northing/text';

interface Identity {
  readonly id: string;
  /** The name, with the start of the id if another entity has that name too. */
  readonly label: string;
  readonly searchText: string;
}

export interface MemberEntity extends Member, Identity {
  readonly type: 'member';
}

export interface TrackerEntity extends Tracker, Identity {
  readonly type: 'tracker';
}

export type Entity = MemberEntity | TrackerEntity;

/** Returns the members and then the trackers, each by name. */
export function listEntities({
  members,
  trackers,
}: Pick<Group, 'members' | 'trackers'>): Entity[] {
  const labelsById = buildEntityLabels({ members, trackers });

  function buildIdentity(id: string, name: string): Identity {
    const label = labelsById.get(id) ?? name;
    return { id, label, searchText: normalizeSearchText(label) };
  }

  const memberEntities = members.map((member): Entity => ({
    ...member,
    ...buildIdentity(member.userId, member.name),
    type: 'member',
  }));
  const trackerEntities = trackers.map((tracker): Entity => ({
    ...tracker,
    ...buildIdentity(tracker.id, tracker.name),
    type: 'tracker',
  }));
  return [
    ...memberEntities.sort(compareLabels),
    ...trackerEntities.sort(compareLabels),
  ];
}

const collator = new Intl.Collator(undefined, { numeric: true });

function compareLabels(a: Identity, b: Identity): number {
  return collator.compare(a.label, b.label);
}
