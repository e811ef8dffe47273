import { stampEdit } from '@northing/client';
import type { MapObject } from '@northing/protocol';
import { shallow } from 'zustand/vanilla/shallow';

import { replaceGeneratedNote } from './emergency-note';
import type { OwnEmergency } from './emergency-state';
import {
  isBetterEstimate,
  isBetterThanManualPosition,
  isEstimateFinal,
  type PositionEstimate,
} from './position-estimate';

export interface ActiveEmergency {
  readonly object: MapObject;
  readonly ownEmergency: OwnEmergency;
}

export function hasOwnEstimate({
  object,
  ownEmergency,
}: ActiveEmergency): boolean {
  const { estimate } = ownEmergency;
  return estimate !== null && shallow(object.coords[0], estimate.position);
}

/** Whether the position is missing, or one that an estimate has replaced. */
export function isPositionObsolete(emergency: ActiveEmergency): boolean {
  const [position] = emergency.object.coords;
  if (position === undefined) return true;
  if (hasOwnEstimate(emergency)) return false;
  return emergency.ownEmergency.replacedPositions.some((replacedPosition) =>
    shallow(replacedPosition, position)
  );
}

export function isFixMissing(emergency: ActiveEmergency): boolean {
  return emergency.ownEmergency.isAwaitingFix || isPositionObsolete(emergency);
}

export function isImprovement(
  emergency: ActiveEmergency,
  candidate: PositionEstimate
): boolean {
  const [position] = emergency.object.coords;
  const { estimate } = emergency.ownEmergency;
  if (position === undefined || isPositionObsolete(emergency)) return true;

  return estimate && hasOwnEstimate(emergency)
    ? isBetterEstimate(candidate, estimate)
    : isBetterThanManualPosition(candidate, position);
}

export function applyEstimate(
  { object, ownEmergency }: ActiveEmergency,
  estimate: PositionEstimate
): ActiveEmergency {
  const { generatedNote, replacedNotes, replacedPositions } = ownEmergency;
  const earlierNotes = [...new Set([...replacedNotes, generatedNote])];
  return {
    object: {
      ...object,
      coords: [estimate.position],
      note: replaceGeneratedNote(object.note, {
        earlierNotes,
        nextNote: estimate.note,
      }),
      // The earliest possible stamp loses to a cancellation that this phone has
      // not received yet.
      updatedAt: stampEdit(object, 0),
    },
    ownEmergency: {
      ...ownEmergency,
      estimate,
      isAwaitingFix: !isEstimateFinal(estimate),
      generatedNote: estimate.note,
      replacedPositions: [...replacedPositions, ...object.coords],
      replacedNotes: earlierNotes,
    },
  };
}
