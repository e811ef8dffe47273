import type { LatLon } from '@northing/geo';
import type { MapObject } from '@northing/protocol';

import type { PositionEstimate } from './position-estimate';

export interface OwnEmergency {
  readonly id: string;
  /** `null` in the first stored format, which belongs to whoever is signed in. */
  readonly userId: string | null;
  /** `null` in the first stored format. */
  readonly groupId: string | null;
  /** The best position that this phone gave the emergency. */
  readonly estimate: PositionEstimate | null;
  /** Whether the emergency still lacks a final estimate. */
  readonly isAwaitingFix: boolean;
  /** The latest note about the position that no person wrote. */
  readonly generatedNote: string;
  /** An edit of an earlier version brings these positions and notes back. */
  readonly replacedPositions: readonly LatLon[];
  readonly replacedNotes: readonly string[];
  /** Stays `true` until the user cancels it or confirms an interruption. */
  readonly isAssumedActive: boolean;
}

/** Only `cancelled` ends an emergency. Otherwise the group may still have it. */
export type Interruption = 'cancelled' | 'signed-out' | 'no-group';

export interface EmergencyState {
  /** The active emergencies of the current group, newest first. */
  readonly emergencies: readonly MapObject[];
  /** The latest emergency that the user raised on this phone. */
  readonly ownEmergency: OwnEmergency | null;
  /** Why `emergencies` lacks the own one, until the user confirms that. */
  readonly interruption: Interruption | null;
}

/** Returns the object of the user's emergency while it is active. */
export function selectOwnObject({
  emergencies,
  ownEmergency,
}: EmergencyState): MapObject | undefined {
  return emergencies.find(({ id }) => id === ownEmergency?.id);
}

export function selectOtherEmergencies({
  emergencies,
  ownEmergency,
}: EmergencyState): MapObject[] {
  return emergencies.filter(({ id }) => id !== ownEmergency?.id);
}
