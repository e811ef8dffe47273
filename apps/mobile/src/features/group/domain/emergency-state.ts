import type { MapObject } from '@northing/protocol';

export interface OwnEmergency {
  readonly id: string;
  /** Whether the emergency still lacks a fresh and precise fix. */
  readonly isAwaitingFix: boolean;
  /** Of the fresh fix that the emergency has, if any. */
  readonly accuracyM: number | null;
  /** The initial note about the position, which no user wrote. */
  readonly generatedNote: string;
  /** The notes that later fixes generated. A teammate's edit can restore any. */
  readonly accuracyNotes: readonly string[];
  /** Stays `true` until the user cancels the emergency or confirms its end. */
  readonly isAssumedActive: boolean;
}

export interface EmergencyState {
  /** The active emergencies of the current group, newest first. */
  readonly emergencies: readonly MapObject[];
  /** The latest emergency that the user raised on this phone. */
  readonly ownEmergency: OwnEmergency | null;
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

/** Whether a teammate, a removal or a sign-out ended the user's emergency. */
export function hasUnconfirmedEnd(state: EmergencyState): boolean {
  return (
    state.ownEmergency?.isAssumedActive === true &&
    selectOwnObject(state) === undefined
  );
}
