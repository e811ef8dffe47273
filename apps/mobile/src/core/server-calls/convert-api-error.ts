import type { ApiError } from '@northing/client';

import type { AppError } from '../errors/app-error';

const TRANSIENT_CODES: readonly ApiError['code'][] = [
  'timeout',
  'unreachable',
  'internal-error',
];

export function convertApiError({ code }: ApiError): AppError {
  return {
    textKey: `serverError.${code}`,
    isTransient: TRANSIENT_CODES.includes(code),
  };
}
