import type { StoreApi } from 'zustand/vanilla';

import type { GroupConnection } from './group-connection';
import type { GroupState } from './group-state';

/** `local` is a network on which the system has not confirmed the internet. */
export type NetworkAccess = 'none' | 'local' | 'internet';

/** `listener` may receive the same value repeatedly. */
export type SubscribeToNetwork = (
  listener: (access: NetworkAccess) => void
) => void;

interface RecoveryDependencies {
  readonly store: StoreApi<GroupState>;
  readonly connection: Pick<GroupConnection, 'reconnect'>;
  readonly subscribeToNetwork: SubscribeToNetwork;
}

/** Skips the backoff when a network appears, which may last only seconds. */
export function startNetworkRecovery({
  store,
  connection,
  subscribeToNetwork,
}: RecoveryDependencies): void {
  let previousAccess: NetworkAccess | null = null;

  subscribeToNetwork((access) => {
    const hasAppeared = access !== 'none' && access !== previousAccess;
    previousAccess = access;
    if (hasAppeared && store.getState().connection.status === 'disconnected') {
      connection.reconnect();
    }
  });
}
