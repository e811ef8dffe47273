import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/core/clock/clock';

import type { Licence, LicenceStore } from './domain/licence-store';
import { selectLimits, type TierLimits } from './domain/tier-limits';

export interface LicenceFeature {
  readonly store: StoreApi<Licence>;
  readonly getLimits: () => TierLimits;
  readonly refreshLicence: () => Promise<void>;
}

interface LicenceDependencies {
  readonly licenceStore: LicenceStore;
  readonly clock: Clock;
}

export async function createLicenceFeature({
  licenceStore,
  clock,
}: LicenceDependencies): Promise<LicenceFeature> {
  async function checkLicence(): Promise<Licence> {
    const full = await licenceStore.isFull();
    return { full, checkedAt: new Date(clock.now()).toISOString() };
  }

  const initialLicence = await checkLicence();
  const store = createStore(() => initialLicence);
  return {
    store,
    getLimits: () => selectLimits(store.getState()),
    refreshLicence: async () => store.setState(await checkLicence()),
  };
}
