import type { GroupMap } from '@northing/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { ok } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import { useResultQuery } from '@/core/server-calls/use-result-query';
import {
  useAccount,
  useAccountFeature,
} from '@/features/account/presentation/account-context';

const REFETCH_INTERVAL_MS = 30_000;

/** Lists the maps of the user's group, or none without a subscription. */
export function useGroupMapsQuery(): UseQueryResult<GroupMap[], AppError> {
  const { callServer } = useAccountFeature();
  const account = useAccount();
  const groupId = account?.subscriptionActive ? account.group?.id : undefined;

  return useResultQuery({
    queryKey: ['group-maps', groupId],
    load: async () =>
      groupId === undefined ? ok([]) : callServer((api) => api.listGroupMaps()),
    refetchIntervalMs: REFETCH_INTERVAL_MS,
  });
}
