import { type Account, SOCKET_CLOSE_CODES } from '@northing/protocol';

import type { ApiResult } from './http-request';

export type DisconnectReason =
  'unreachable' | 'signed-out' | 'subscription-expired' | 'no-group';

export const REASONS_BY_CLOSE_CODE: Partial<Record<number, DisconnectReason>> =
  {
    [SOCKET_CLOSE_CODES.signedOut]: 'signed-out',
    [SOCKET_CLOSE_CODES.subscriptionExpired]: 'subscription-expired',
    [SOCKET_CLOSE_CODES.removedFromGroup]: 'no-group',
  };

/** Returns `null` if `result` shows no reason for a refused socket. */
export function findDisconnectReason(
  result: Awaited<ApiResult<Account>>
): DisconnectReason | null {
  if (result.isErr()) {
    return result.error.code === 'unauthorized' ? 'signed-out' : 'unreachable';
  }
  if (result.value.group === null) return 'no-group';
  return result.value.subscriptionActive ? null : 'subscription-expired';
}
