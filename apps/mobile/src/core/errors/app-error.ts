import type { TextValues } from '@northing/text';
import { err, ok, type Result } from 'neverthrow';

import type { TextKey } from '../i18n/translate';

/** A handled failure. `textKey` identifies it and selects the user's message. */
export interface AppError {
  readonly textKey: TextKey;
  readonly values?: TextValues;
  /** `true` if the same call may succeed later. */
  readonly isTransient?: boolean;
  /** `true` for a limit of the free tier, which is shown as a prompt. */
  readonly isUpgradeRequired?: boolean;
  readonly cause?: unknown;
}

export type AppResult<T = void> = Promise<Result<T, AppError>>;

/** Converts an exception of `operation` to the error `textKey`. */
export async function catchAsError<T>(
  textKey: TextKey,
  operation: () => Promise<T>
): AppResult<T> {
  try {
    return ok(await operation());
  } catch (cause) {
    return err({ textKey, cause });
  }
}
