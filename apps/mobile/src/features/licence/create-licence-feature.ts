import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/core/clock/clock';
import {
  createStoredValue,
  type KeyValueStorage,
} from '@/core/storage/stored-value';

import {
  type Checkout,
  createCheckout,
  pendingOrderSchema,
} from './domain/checkout';
import type { Licence, LicenceStore } from './domain/licence-store';
import { selectLimits, type TierLimits } from './domain/tier-limits';

export interface LicenceFeature extends Checkout {
  readonly store: StoreApi<Licence>;
  readonly getLimits: () => TierLimits;
  readonly getPrice: LicenceStore['getPrice'];
  readonly refreshLicence: () => Promise<void>;
}

interface LicenceDependencies {
  readonly licenceStore: LicenceStore;
  readonly keyValueStorage: KeyValueStorage;
  readonly clock: Clock;
}

export async function createLicenceFeature({
  licenceStore,
  keyValueStorage,
  clock,
}: LicenceDependencies): Promise<LicenceFeature> {
  async function checkLicence(): Promise<Licence> {
    const full = await licenceStore.isFull();
    return { full, checkedAt: new Date(clock.now()).toISOString() };
  }

  const initialLicence = await checkLicence();
  const store = createStore(() => initialLicence);
  const refreshLicence = async (): Promise<void> =>
    store.setState(await checkLicence());
  const storedOrder = createStoredValue(keyValueStorage, {
    key: 'pendingOrder.v1',
    schema: pendingOrderSchema.nullable(),
    defaultValue: null,
  });

  return {
    ...(await createCheckout({ licenceStore, storedOrder, refreshLicence })),
    store,
    refreshLicence,
    getLimits: () => selectLimits(store.getState()),
    getPrice: () => licenceStore.getPrice(),
  };
}
