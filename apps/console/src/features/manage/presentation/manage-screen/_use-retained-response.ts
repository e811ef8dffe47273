import { skipToken, useQuery } from '@tanstack/react-query';

import { useCore } from '../../../../core/core-context';
import { useAccount } from '../../../account/presentation/account-context';

/**
 * Holds a response that the server gives only once. Unlike component state, it
 * survives a visit to another page.
 */
export function useRetainedResponse<T>(
  key: readonly unknown[]
): [T | null, (response: T | null) => void] {
  const { queryClient } = useCore();
  const { userId, group } = useAccount();
  const queryKey = [...key, userId, group.id];
  const { data = null } = useQuery<T | null>({
    queryKey,
    queryFn: skipToken,
    gcTime: Infinity,
  });
  return [
    data,
    (response) => void queryClient.setQueryData(queryKey, response),
  ];
}
