import type { ServerEvent } from '@northing/protocol';

import type { GroupState } from './group-state';

/** Returns the state after `event`, which arrived at the phone's `nowMs`. */
export function reduceServerEvent(
  state: GroupState,
  { event, nowMs }: { event: ServerEvent; nowMs: number }
): GroupState {
  switch (event.type) {
    case 'heartbeat':
      return { ...state, clockOffsetMs: Date.parse(event.serverTime) - nowMs };
    case 'position': {
      const latest = state.reportsByEntityId.get(event.entityId);
      if (latest && Date.parse(latest.at) >= Date.parse(event.at)) return state;

      const reportsByEntityId = new Map(state.reportsByEntityId);
      reportsByEntityId.set(event.entityId, event);
      return { ...state, reportsByEntityId };
    }
    default:
      return state;
  }
}
