import { emailSchema, orderSchema } from '@northing/protocol';
import { err } from 'neverthrow';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type AppError,
  type AppResult,
  catchAsError,
} from '@/core/errors/app-error';
import type { StoredValue } from '@/core/storage/stored-value';

import type { LicenceStore } from './licence-store';

export const pendingOrderSchema = orderSchema.extend({ email: z.string() });
export type PendingOrder = Readonly<z.infer<typeof pendingOrderSchema>>;

const INVALID_EMAIL: AppError = { textKey: 'account.error.invalidEmail' };

/** Buys and restores the licence. Each operation takes text as it was typed. */
export interface Checkout {
  readonly orderStore: StoreApi<{ readonly pendingOrder: PendingOrder | null }>;
  readonly purchaseLicence: (emailText: string) => AppResult;
  readonly restoreLicence: (keyText: string) => AppResult;
  readonly resendKey: (emailText: string) => AppResult;
  /** Removes the order from this phone only. It can still be paid. */
  readonly discardOrder: () => AppResult;
}

interface CheckoutDependencies {
  readonly licenceStore: LicenceStore;
  readonly storedOrder: StoredValue<PendingOrder | null>;
  readonly refreshLicence: () => Promise<void>;
}

export async function createCheckout({
  licenceStore,
  storedOrder,
  refreshLicence,
}: CheckoutDependencies): Promise<Checkout> {
  const initialOrder = await storedOrder.read();
  const orderStore = createStore(() => ({ pendingOrder: initialOrder }));

  function applyOutcome(pendingOrder: PendingOrder | null): AppResult {
    return catchAsError('error.saveFailed', async () => {
      await refreshLicence();
      // The server has the order, so it is shown even if the write fails.
      orderStore.setState({ pendingOrder });
      await storedOrder.write(pendingOrder);
    });
  }

  return {
    orderStore,
    discardOrder: () => applyOutcome(null),
    purchaseLicence: async (emailText) => {
      const email = emailSchema.safeParse(emailText).data;
      if (email === undefined) return err(INVALID_EMAIL);

      const order = await licenceStore.purchase(email);
      if (order.isErr()) return err(order.error);
      return applyOutcome(order.value && { ...order.value, email });
    },
    restoreLicence: async (keyText) => {
      const result = await licenceStore.restore(keyText);
      return result.isOk() ? applyOutcome(null) : result;
    },
    resendKey: async (emailText) => {
      const email = emailSchema.safeParse(emailText).data;
      return email === undefined
        ? err(INVALID_EMAIL)
        : licenceStore.resendKey(email);
    },
  };
}
