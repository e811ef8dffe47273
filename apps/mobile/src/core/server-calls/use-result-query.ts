import {
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { AppError, AppResult } from '../errors/app-error';

interface ResultQueryOptions<T> {
  readonly queryKey: QueryKey;
  readonly load: () => AppResult<T>;
  readonly refetchIntervalMs?: number;
}

/** Loads server data for a screen. A failed refetch keeps the earlier data. */
export function useResultQuery<T>({
  queryKey,
  load,
  refetchIntervalMs,
}: ResultQueryOptions<T>): UseQueryResult<T, AppError> {
  return useQuery<T, AppError>({
    queryKey,
    refetchInterval: refetchIntervalMs,
    queryFn: async () => {
      const result = await load();
      if (result.isErr()) throw result.error;
      return result.value;
    },
  });
}
