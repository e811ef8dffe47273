import type { Group, Member, Tracker } from '@northing/protocol';

/** A member or a tracker. */
export type Entity =
  | (Member & { readonly type: 'member'; readonly id: string })
  | (Tracker & { readonly type: 'tracker' });

/** Returns the members and then the trackers, each by name. */
export function listEntities({
  members,
  trackers,
}: Pick<Group, 'members' | 'trackers'>): Entity[] {
  return [
    ...members.toSorted(compareNames).map((member): Entity => ({
      ...member,
      type: 'member',
      id: member.userId,
    })),
    ...trackers
      .toSorted(compareNames)
      .map((tracker): Entity => ({ ...tracker, type: 'tracker' })),
  ];
}

const collator = new Intl.Collator(undefined, { numeric: true });

function compareNames(a: { name: string }, b: { name: string }): number {
  return collator.compare(a.name, b.name);
}
