import type { Group } from '@northing/protocol';

import type { AppError } from '@/core/errors/app-error';
import { useResultQuery } from '@/core/server-calls/use-result-query';

import { useGroupFeature, useGroupState } from './group-context';

const REFETCH_INTERVAL_MS = 60_000;

export interface GroupQuery {
  /** The latest response, which may be from before a restart. */
  readonly data: Group | null;
  readonly error: AppError | null;
  readonly refetch: () => Promise<unknown>;
}

export function useGroupQuery(
  groupId: string,
  refetchIntervalMs = REFETCH_INTERVAL_MS
): GroupQuery {
  const { rosterLoader } = useGroupFeature();
  const data = useGroupState((state) => state.roster);
  const { error, refetch } = useResultQuery({
    queryKey: ['group', groupId],
    load: () => rosterLoader.loadRoster(),
    refetchIntervalMs,
  });
  return { data, error, refetch };
}
