import { err, ok } from 'neverthrow';

import type { AppResult } from '@/core/errors/app-error';
import type { KeyValueStorage } from '@/core/storage/stored-value';
import type { LicenceStore } from '@/features/licence/domain/licence-store';

const STORAGE_KEY = 'fakeLicence';

/** Grants every purchase and key, or refuses them while `isRefusing` is set. */
export class FakeLicenceStore implements LicenceStore {
  isRefusing = false;

  constructor(private readonly storage: KeyValueStorage) {}

  async isFull(): Promise<boolean> {
    return (await this.storage.getItem(STORAGE_KEY)) === 'true';
  }

  setFull(isFull: boolean): Promise<void> {
    return this.storage.setItem(STORAGE_KEY, String(isFull));
  }

  async getPrice(): AppResult<string> {
    return ok('0 EUR');
  }

  async purchase(): AppResult<null> {
    if (this.isRefusing) return err({ textKey: 'licence.error.notForSale' });
    await this.setFull(true);
    return ok(null);
  }

  async restore(): AppResult {
    if (this.isRefusing) return err({ textKey: 'licence.error.invalidKey' });
    return ok(await this.setFull(true));
  }

  async resendKey(): AppResult {
    return ok();
  }
}
