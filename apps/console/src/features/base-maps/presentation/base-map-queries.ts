import type { GroupMap } from '@northing/protocol';
import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useCore, useSettings } from '../../../core/core-context';
import { unwrapApiResult } from '../../../core/server-calls/server-call-error';
import { useAccount } from '../../account/presentation/account-context';
import {
  createGoogleSession,
  type GoogleSession,
} from '../data/google-map-tiles';

export const GROUP_MAPS_QUERY_KEY = 'group-maps';

const REFETCH_INTERVAL_MS = 60_000;
const SESSION_RENEWAL_MARGIN_MS = 3_600_000;
const MAX_SESSION_AGE_MS = 7 * 24 * 3_600_000;

export function useGroupMapsQuery(): UseQueryResult<GroupMap[]> {
  const { api } = useCore();
  const { group, subscriptionActive } = useAccount();
  return useQuery({
    queryKey: [GROUP_MAPS_QUERY_KEY, group.id, subscriptionActive],
    queryFn: () =>
      subscriptionActive ? unwrapApiResult(api.listGroupMaps()) : [],
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** Returns the maps that are switched on, newest first. */
export function useShownGroupMaps(): GroupMap[] {
  const { hiddenMapIds } = useSettings();
  return (
    useGroupMapsQuery().data?.filter(({ id }) => !hiddenMapIds.includes(id)) ??
    []
  );
}

export function useGoogleKey(): string | null {
  const { api } = useCore();
  const { data } = useQuery({
    queryKey: ['console-config'],
    queryFn: () => unwrapApiResult(api.getConsoleConfig()),
    enabled: useAccount().subscriptionActive,
    staleTime: Infinity,
  });
  return data?.googleMapTilesApiKey ?? null;
}

/** Has no data without a key, or while the online map is switched off. */
export function useGoogleSessionQuery(): UseQueryResult<GoogleSession> {
  const key = useGoogleKey();
  const { baseLayer } = useSettings();
  return useQuery({
    queryKey: ['google-session', key, baseLayer],
    queryFn:
      key === null || baseLayer === 'none'
        ? skipToken
        : () => createGoogleSession(key, baseLayer),
    staleTime: Infinity,
    refetchInterval: ({ state: { data, dataUpdatedAt, error } }) => {
      if (data === undefined || error !== null) return REFETCH_INTERVAL_MS;
      const lifetimeMs = Math.min(
        MAX_SESSION_AGE_MS,
        data.expiresAtMs - dataUpdatedAt
      );
      return Math.max(
        REFETCH_INTERVAL_MS,
        lifetimeMs - SESSION_RENEWAL_MARGIN_MS
      );
    },
    refetchIntervalInBackground: true,
  });
}
