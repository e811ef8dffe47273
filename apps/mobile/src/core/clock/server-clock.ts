import type { KeyValueStorage } from '../storage/stored-value';
import type { Clock } from './clock';
import { loadStoredOffset, type StoredOffset } from './stored-offset';

/** The phone's clock plus the offset, which is the server's minus the phone's. */
export interface ServerClock extends Clock, StoredOffset {}

export async function createServerClock(
  clock: Clock,
  keyValueStorage: KeyValueStorage
): Promise<ServerClock> {
  const offset = await loadStoredOffset(keyValueStorage, 'clockOffsetMs.v1');
  return { ...offset, now: () => clock.now() + offset.getOffsetMs() };
}
