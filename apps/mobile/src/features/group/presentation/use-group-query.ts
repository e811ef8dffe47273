import type { Group } from '@northing/protocol';
import type { UseQueryResult } from '@tanstack/react-query';

import type { AppError } from '@/core/errors/app-error';
import { useResultQuery } from '@/core/server-calls/use-result-query';
import { useAccountFeature } from '@/features/account/presentation/account-context';

const REFETCH_INTERVAL_MS = 60_000;

export function useGroupQuery(
  groupId: string
): UseQueryResult<Group, AppError> {
  const { callServer } = useAccountFeature();
  return useResultQuery({
    queryKey: ['group', groupId],
    load: () => callServer((api) => api.getGroup()),
    refetchIntervalMs: REFETCH_INTERVAL_MS,
  });
}
