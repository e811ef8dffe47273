import type { Account, GroupSummary } from '@northing/protocol';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';

import { useCore } from '../../../core/core-context';
import { MEMBERSHIP_QUERY_KEY } from '../../../core/server-calls/create-query-client';
import { ServerCallError } from '../../../core/server-calls/server-call-error';
import { useRequiredContext } from '../../../core/use-required-context';

/** The account of a user who is in a group. */
export interface MemberAccount extends Account {
  readonly group: GroupSummary;
}

export const AccountContext = createContext<MemberAccount | null>(null);

export function useAccount(): MemberAccount {
  return useRequiredContext(AccountContext);
}

/** The data is `null` while the user is signed out. */
export function useAccountQuery(): UseQueryResult<Account | null> {
  const { api } = useCore();
  return useQuery({
    queryKey: [MEMBERSHIP_QUERY_KEY, 'account'],
    queryFn: async () => {
      const result = await api.getAccount();
      if (result.isOk()) return result.value;
      if (result.error.code === 'unauthorized') return null;
      throw new ServerCallError(result.error.code);
    },
  });
}
