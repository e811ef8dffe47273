import type { Role } from '@northing/protocol';

import { RequestError } from '../../core/errors/request-error';

export interface CallerGroup {
  readonly id: string;
  readonly name: string;
  readonly subscriptionEndsAt: Date | null;
}

/** The signed-in user of a request or a socket. */
export interface Caller {
  readonly tokenHash: string;
  readonly userId: string;
  readonly email: string;
  readonly name: string;
  readonly group: CallerGroup | null;
  readonly role: Role | null;
}

export function hasActiveSubscription({ group }: Caller): boolean {
  return (group?.subscriptionEndsAt?.getTime() ?? 0) > Date.now();
}

export function requireGroup({ group }: Caller): CallerGroup {
  if (group === null) {
    throw new RequestError('group-required', 'the caller is in no group');
  }
  return group;
}

export function requireLeader(caller: Caller): CallerGroup {
  const group = requireGroup(caller);
  if (caller.role !== 'leader') {
    throw new RequestError('leader-required', 'role must be leader');
  }
  return group;
}

export function requireSubscription(caller: Caller): CallerGroup {
  const group = requireGroup(caller);
  if (!hasActiveSubscription(caller)) {
    throw new RequestError('subscription-expired', 'subscription expired');
  }
  return group;
}
