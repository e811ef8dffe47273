import { ok } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import { parseCoordinateText } from '@/core/parse-coordinate-text';

import { appendWaypoint, moveWaypoint, type RouteDraft } from './route-draft';

export type PlannerPage =
  | { readonly name: 'overview' | 'details' | 'newWaypoint' }
  | { readonly name: 'waypoint'; readonly key: string };

export interface PlannerState {
  readonly page: PlannerPage;
  /** The planner is open while it has a draft. */
  readonly draft: RouteDraft | null;
  /** Text typed on `page` that is not yet applied to `draft`. */
  readonly coordinateText: string | null;
  readonly coordinateError: AppError | null;
  /** Set while the user is asked whether to discard the changes to `draft`. */
  readonly discardRequest: { readonly nextDraft: RouteDraft | null } | null;
}

const EMPTY_INPUT = { coordinateText: null, coordinateError: null };

export const CLOSED_STATE: PlannerState = {
  ...EMPTY_INPUT,
  page: { name: 'overview' },
  draft: null,
  discardRequest: null,
};

/** Moves the page's waypoint to `coordinateText`, or appends one there. */
export function applyCoordinateText(state: PlannerState): PlannerState {
  const { page, draft, coordinateText } = state;
  if (draft === null || !coordinateText?.trim()) {
    return { ...state, ...EMPTY_INPUT };
  }

  const result = parseCoordinateText(coordinateText).andThen((position) =>
    page.name === 'waypoint'
      ? ok(moveWaypoint(draft, { ...position, key: page.key }))
      : appendWaypoint(draft, { ...position, name: '' })
  );
  return result.isOk()
    ? { ...state, ...EMPTY_INPUT, draft: result.value }
    : { ...state, coordinateError: result.error };
}

/** Applies a valid `coordinateText` first, and drops an invalid one. */
export function setPage(state: PlannerState, page: PlannerPage): PlannerState {
  return { ...applyCoordinateText(state), ...EMPTY_INPUT, page };
}
