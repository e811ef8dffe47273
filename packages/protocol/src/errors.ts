import { z } from 'zod';

/** Every error code of the server, with its HTTP status. */
export const ERROR_STATUS_BY_CODE = {
  'invalid-request': 400,
  'invalid-fix-time': 400,
  'invalid-code': 401,
  unauthorized: 401,
  'invalid-origin': 403,
  'leader-required': 403,
  'group-required': 403,
  'subscription-expired': 403,
  'invalid-invite': 404,
  'not-for-sale': 404,
  'not-found': 404,
  'already-in-group': 409,
  'group-full': 409,
  'imei-in-use': 409,
  'tracker-limit': 409,
  'last-leader': 409,
  'too-many-maps': 409,
  'request-too-large': 413,
  'map-too-large': 413,
  'invalid-map-archive': 422,
  'rate-limited': 429,
  'internal-error': 500,
  'mail-unavailable': 503,
} as const;

export type ServerErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

export function isServerErrorCode(code: string): code is ServerErrorCode {
  return Object.hasOwn(ERROR_STATUS_BY_CODE, code);
}

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
});
