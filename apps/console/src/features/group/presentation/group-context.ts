import type { MapObject } from '@northing/protocol';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';
import { useStore } from 'zustand';

import { useCore } from '../../../core/core-context';
import { MEMBERSHIP_QUERY_KEY } from '../../../core/server-calls/create-query-client';
import { unwrapApiResult } from '../../../core/server-calls/server-call-error';
import { useRequiredContext } from '../../../core/use-required-context';
import { useAccount } from '../../account/presentation/account-context';
import { type Entity, listEntities } from '../domain/entity';
import type { GroupObject } from '../domain/group-objects';
import type { GroupSession, SessionStatus } from '../domain/group-session';

/** No event announces a tracker's contact without a fix. */
const GROUP_REFETCH_INTERVAL_MS = 60_000;

export const GroupContext = createContext<GroupSession | null>(null);

export function useGroupSession(): GroupSession {
  return useRequiredContext(GroupContext);
}

export function useSessionStatus<Key extends keyof SessionStatus>(
  key: Key
): SessionStatus[Key] {
  return useStore(useGroupSession().statusStore, (status) => status[key]);
}

export function useGroupObjects(): ReadonlyMap<string, GroupObject> {
  return useStore(useGroupSession().objects.store);
}

export function useEmergencies(): MapObject[] {
  return [...useStore(useGroupSession().objects.emergencies.store).values()];
}

export function useEntitiesQuery(): UseQueryResult<Entity[]> {
  const { api } = useCore();
  const { userId, group } = useAccount();
  return useQuery({
    queryKey: [MEMBERSHIP_QUERY_KEY, 'group', group.id, userId],
    queryFn: async () => listEntities(await unwrapApiResult(api.getGroup())),
    refetchInterval: GROUP_REFETCH_INTERVAL_MS,
  });
}
