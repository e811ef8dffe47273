import type { ServerEvent } from '@northing/protocol';

export function createHeartbeat(): ServerEvent {
  return { type: 'heartbeat', serverTime: new Date().toISOString() };
}
