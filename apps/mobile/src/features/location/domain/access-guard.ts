import type { StoreApi } from 'zustand/vanilla';

import type { AppResult } from '@/core/errors/app-error';
import type { Toasts } from '@/core/toasts/toasts';

import type { LocationController } from './location-controller';
import type { LocationAction, LocationState } from './location-state';

export interface AccessGuard {
  /**
   * Resolves to `true` if precise location is available for `action`. It asks
   * for an undetermined permission, and opens the access prompt on a refusal.
   */
  readonly ensureAccess: (action: LocationAction) => Promise<boolean>;
  readonly dismissAccessPrompt: () => void;
}

interface GuardDependencies {
  readonly store: StoreApi<LocationState>;
  readonly controller: LocationController;
  readonly toasts: Toasts;
}

export function createAccessGuard({
  store,
  controller,
  toasts,
}: GuardDependencies): AccessGuard {
  async function determineAccess(): AppResult {
    const result = await controller.refreshAccess();
    return store.getState().access === 'undetermined'
      ? controller.requestAccess()
      : result;
  }

  return {
    ensureAccess: async (action) => {
      const result = await determineAccess();
      if (result.isErr()) toasts.showError(result.error);

      const isGranted = store.getState().access === 'granted';
      store.setState({ blockedAction: isGranted ? null : action });
      return isGranted;
    },
    dismissAccessPrompt: () => store.setState({ blockedAction: null }),
  };
}
