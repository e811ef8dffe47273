import type { Account } from '@northing/protocol';
import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/core/use-required-context';

import type { AccountFeature } from '../create-account-feature';
import { type AccountState, selectAccount } from '../domain/session';

export const AccountContext = createContext<AccountFeature | null>(null);

export function useAccountFeature(): AccountFeature {
  return useRequiredContext(AccountContext);
}

export function useAccountState<T>(selector: (state: AccountState) => T): T {
  return useStore(useAccountFeature().store, selector);
}

/** Returns `null` while the user is signed out. */
export function useAccount(): Account | null {
  return useAccountState(selectAccount);
}

/** Whether the server, not the user, ended the latest session. */
export function useWasSessionRevoked(): boolean {
  return useAccountState(
    ({ session }) => session.status === 'signed-out' && session.wasRevoked
  );
}
