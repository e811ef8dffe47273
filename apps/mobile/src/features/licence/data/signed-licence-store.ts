import { ApiClient, type HttpTransport } from '@northing/client';
import {
  findLicenceKey,
  type Order,
  verifyLicenceKey,
} from '@northing/protocol';
import { err, ok } from 'neverthrow';

import {
  type AppError,
  type AppResult,
  catchAsError,
} from '@/core/errors/app-error';
import { convertApiError } from '@/core/server-calls/convert-api-error';
import type { KeyValueStorage } from '@/core/storage/stored-value';

import type { LicenceStore } from '../domain/licence-store';

export const LICENCE_STORAGE_KEY = 'licenceKey.v1';

const NOT_FOR_SALE: AppError = { textKey: 'licence.error.notForSale' };

interface SignedLicenceOptions {
  readonly keyValueStorage: KeyValueStorage;
  readonly fetch: HttpTransport['fetch'];
  readonly defaultServerUrl: string | null;
  readonly licencePublicKey: string | null;
}

/**
 * Holds a signed licence key, and verifies it offline on every check. Orders go
 * to the build's default server, whichever server the user signs in to.
 */
export class SignedLicenceStore implements LicenceStore {
  private readonly storage: KeyValueStorage;
  private readonly publicKey: string | null;
  /** `null` in a build that has no server, or could not verify a sold key. */
  private readonly api: ApiClient | null;

  constructor({
    keyValueStorage,
    fetch,
    defaultServerUrl,
    licencePublicKey,
  }: SignedLicenceOptions) {
    this.storage = keyValueStorage;
    this.publicKey = licencePublicKey;
    this.api =
      defaultServerUrl === null || licencePublicKey === null
        ? null
        : new ApiClient({ baseUrl: defaultServerUrl, token: null, fetch });
  }

  async isFull(): Promise<boolean> {
    const key = await this.storage.getItem(LICENCE_STORAGE_KEY);
    if (key === null || this.publicKey === null) return false;
    return verifyLicenceKey(key, this.publicKey);
  }

  async getPrice(): AppResult<string | null> {
    if (this.api === null) return ok(null);
    const prices = await this.api.getPrices();
    return prices.map(({ licence }) => licence).mapErr(convertApiError);
  }

  async purchase(email: string): AppResult<Order> {
    if (this.api === null) return err(NOT_FOR_SALE);
    return (await this.api.orderLicence(email)).mapErr(convertApiError);
  }

  async resendKey(email: string): AppResult {
    if (this.api === null) return err(NOT_FOR_SALE);
    return (await this.api.resendLicence(email)).mapErr(convertApiError);
  }

  async restore(text: string): AppResult {
    if (this.publicKey === null)
      return err({ textKey: 'licence.error.noPublicKey' });

    const key = findLicenceKey(text);
    if (key === null) return err({ textKey: 'licence.error.incompleteKey' });
    if (!verifyLicenceKey(key, this.publicKey)) {
      return err({ textKey: 'licence.error.invalidKey' });
    }
    return catchAsError('error.saveFailed', () =>
      this.storage.setItem(LICENCE_STORAGE_KEY, key)
    );
  }
}
