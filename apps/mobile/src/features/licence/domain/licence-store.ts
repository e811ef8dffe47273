import type { AppResult } from '@/core/errors/app-error';

/** The only code that knows how a licence is bought and proven. */
export interface LicenceStore {
  isFull(): Promise<boolean>;
  purchase(): AppResult;
  restore(key: string): AppResult;
}

export interface Licence {
  readonly full: boolean;
  readonly checkedAt: string;
}
