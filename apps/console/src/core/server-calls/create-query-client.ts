import type { ApiError } from '@northing/client';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { ServerCallError } from './server-call-error';

/** The first element of the query keys of the account and the group. */
export const MEMBERSHIP_QUERY_KEY = 'membership';

const OUTDATED_ACCOUNT_CODES: readonly ApiError['code'][] = [
  'unauthorized',
  'leader-required',
  'subscription-expired',
];

export function createQueryClient(): QueryClient {
  function onError(error: Error): void {
    if (
      error instanceof ServerCallError &&
      OUTDATED_ACCOUNT_CODES.includes(error.code)
    ) {
      void invalidateMembership(queryClient);
    }
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => {
        if (queryKey[0] !== MEMBERSHIP_QUERY_KEY) onError(error);
      },
    }),
    mutationCache: new MutationCache({ onError }),
    // A browser reports "offline" on a network that has only the server.
    defaultOptions: {
      queries: { networkMode: 'always', retry: 1 },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}

export function invalidateMembership(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [MEMBERSHIP_QUERY_KEY] });
}
