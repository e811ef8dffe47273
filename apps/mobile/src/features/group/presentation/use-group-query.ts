import type { Group } from '@northing/protocol';

import { useResultQuery } from '@/core/server-calls/use-result-query';

import { useGroupFeature, useGroupState } from './group-context';
import type { QueryState } from './query-status';

const REFETCH_INTERVAL_MS = 60_000;

/** `data` is the latest response, which may be from before a restart. */
export function useGroupQuery(
  groupId: string,
  refetchIntervalMs = REFETCH_INTERVAL_MS
): QueryState<Group> {
  const { rosterLoader } = useGroupFeature();
  const data = useGroupState((state) => state.roster);
  const { error, refetch } = useResultQuery({
    queryKey: ['group', groupId],
    load: () => rosterLoader.loadRoster(),
    refetchIntervalMs,
  });
  return { data, error, refetch };
}
