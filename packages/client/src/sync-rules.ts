import type { MapObject, PublishResult } from '@northing/protocol';

/** Eight frames of the maximum size fit the server's buffer for a socket. */
export const MAX_UNANSWERED_PUBLISH_COUNT = 8;

type Version = Pick<MapObject, 'updatedAt'>;

/**
 * What a client does with its row when a `publish-result` arrives:
 * - `ignore`: the result answers another version than the pending one
 * - `adopt`: replace the row with the result's `object`, no longer pending
 * - `restamp`: stamp the row again, persist it and resend it
 * - `retry`: keep the row pending and resend it later
 * - `detach`: keep the edit as a local object with a new id, tell the user,
 *   and let the old id follow the result's `object`
 */
export type PublishResolution =
  'ignore' | 'adopt' | 'restamp' | 'retry' | 'detach';

/**
 * Returns the `updatedAt` of an edit: the time on the server's clock, but
 * always later than `editedVersion`.
 */
export function stampEdit(
  editedVersion: Version | null,
  serverNowMs: number
): string {
  const minTimeMs = editedVersion ? Date.parse(editedVersion.updatedAt) + 1 : 0;
  return new Date(Math.max(serverNowMs, minTimeMs)).toISOString();
}

/** `pendingVersion` is `null` if the row is missing or not pending. */
export function resolvePublishResult(
  pendingVersion: Version | null,
  result: PublishResult
): PublishResolution {
  if (pendingVersion?.updatedAt !== result.updatedAt) return 'ignore';
  if (result.status !== 'rejected') return 'adopt';
  if (result.code === 'timestamp-in-future') return 'restamp';
  return result.code === 'rate-limited' ? 'retry' : 'detach';
}
