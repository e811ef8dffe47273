import type { StoreApi } from 'zustand/vanilla';

import type { AppResult } from '@/core/errors/app-error';
import type { Toasts } from '@/core/toasts/toasts';

import type { LocationController } from './location-controller';
import type { LocationAction, LocationState } from './location-state';

export interface AccessGuard {
  /**
   * Resolves to `true` if precise location is available for `action`. It gives
   * the reason before the system's dialog, and explains a refusal.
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
  function waitUntilPromptCloses(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(({ accessPrompt }) => {
        if (accessPrompt !== null) return;
        unsubscribe();
        resolve();
      });
    });
  }

  async function determineAccess(action: LocationAction): AppResult {
    const result = await controller.refreshAccess();
    if (store.getState().access !== 'undetermined') return result;

    store.setState({ accessPrompt: { type: 'reason', action } });
    await waitUntilPromptCloses();
    return controller.requestAccess();
  }

  return {
    ensureAccess: async (action) => {
      const result = await determineAccess(action);
      if (result.isErr()) toasts.showError(result.error);

      const isGranted = store.getState().access === 'granted';
      store.setState({
        accessPrompt: isGranted ? null : { type: 'refusal', action },
      });
      return isGranted;
    },
    dismissAccessPrompt: () => store.setState({ accessPrompt: null }),
  };
}
