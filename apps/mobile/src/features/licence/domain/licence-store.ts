import type { Order } from '@northing/protocol';

import type { AppResult } from '@/core/errors/app-error';

/** The only code that knows how a licence is bought and proven. */
export interface LicenceStore {
  isFull(): Promise<boolean>;
  /** Resolves with `null` if licences are not sold. */
  getPrice(): AppResult<string | null>;
  /** Resolves with the order to pay, or `null` if the licence is granted. */
  purchase(email: string): AppResult<Order | null>;
  /** Takes the licence key in `text`. It needs no network. */
  restore(text: string): AppResult;
  /** Has the key of an earlier purchase mailed again. */
  resendKey(email: string): AppResult;
}

export interface Licence {
  readonly full: boolean;
  readonly checkedAt: string;
}
