import { verifyLicenceKey } from '@northing/protocol';
import { err } from 'neverthrow';

import { type AppResult, catchAsError } from '@/core/errors/app-error';
import type { KeyValueStorage } from '@/core/storage/stored-value';

import type { LicenceStore } from '../domain/licence-store';

const STORAGE_KEY = 'licenceKey.v1';

/** Holds a signed licence key, and verifies it offline on every check. */
export class SignedLicenceStore implements LicenceStore {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly publicKey: string | null
  ) {}

  async isFull(): Promise<boolean> {
    return this.isValidKey((await this.storage.getItem(STORAGE_KEY)) ?? '');
  }

  async purchase(): AppResult {
    return err({ textKey: 'licence.error.notForSale' });
  }

  async restore(text: string): AppResult {
    const key = text.replace(/\s/g, '');
    if (!this.isValidKey(key)) {
      return err({ textKey: 'licence.error.invalidKey' });
    }
    return catchAsError('error.saveFailed', () =>
      this.storage.setItem(STORAGE_KEY, key)
    );
  }

  private isValidKey(key: string): boolean {
    return this.publicKey !== null && verifyLicenceKey(key, this.publicKey);
  }
}
