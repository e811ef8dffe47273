import type { ApiError, ApiResult } from '@northing/client';

import { t } from '../i18n/translate';

/** A failed call, with a `message` in the user's words. */
export class ServerCallError extends Error {
  constructor(readonly code: ApiError['code']) {
    super(t(`serverError.${code}`));
  }
}

/** Converts `result` for React Query, which expects a failure to be thrown. */
export async function unwrapApiResult<T>(result: ApiResult<T>): Promise<T> {
  const outcome = await result;
  if (outcome.isErr()) throw new ServerCallError(outcome.error.code);
  return outcome.value;
}
