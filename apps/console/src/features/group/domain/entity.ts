import type { Group, Member, Tracker } from '@northing/protocol';

const ID_TAG_LENGTH = 4;

interface Identity {
  readonly id: string;
  /** The name, with the start of the id if another entity has that name too. */
  readonly label: string;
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
  const duplicateNames = findDuplicateNames([...members, ...trackers]);

  function buildIdentity(id: string, name: string): Identity {
    const tag = id.slice(0, ID_TAG_LENGTH);
    return { id, label: duplicateNames.has(name) ? `${name} #${tag}` : name };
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

function findDuplicateNames(items: readonly { name: string }[]): Set<string> {
  const names = new Set<string>();
  const duplicateNames = new Set<string>();
  for (const { name } of items) {
    if (names.has(name)) duplicateNames.add(name);
    names.add(name);
  }
  return duplicateNames;
}

const collator = new Intl.Collator(undefined, { numeric: true });

function compareLabels(a: Identity, b: Identity): number {
  return collator.compare(a.label, b.label);
}
