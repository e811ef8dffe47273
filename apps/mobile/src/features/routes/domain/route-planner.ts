import type { LatLon } from '@northing/geo';
import type { Route } from '@northing/protocol';
import { err, ok, type Result } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/core/clock/clock';
import type { AppError, AppResult } from '@/core/errors/app-error';
import { createLimitError } from '@/features/licence/domain/tier-limits';

import {
  applyCoordinateText,
  CLOSED_STATE,
  type PlannerPage,
  type PlannerState,
  setPage,
} from './planner-state';
import {
  appendWaypoint,
  buildDraft,
  buildEmptyRoute,
  convertToRoute,
  isDraftModified,
  type RouteDraft,
} from './route-draft';
import type { RoutesStore } from './routes-store';

export interface RoutePlanner {
  readonly store: StoreApi<PlannerState>;
  readonly openNewRoute: () => Result<void, AppError>;
  readonly openRoute: (route: Route) => void;
  readonly requestClose: () => void;
  readonly showOverview: () => void;
  readonly showDetails: () => void;
  readonly showWaypoint: (key: string) => void;
  readonly showNewWaypoint: () => void;
  readonly setCoordinateText: (text: string) => void;
  /** Applies the typed coordinate, or sets its error and returns `false`. */
  readonly commitCoordinateText: () => boolean;
  /** Replaces the draft without a question. `null` closes the planner. */
  readonly setDraft: (draft: RouteDraft | null) => void;
  readonly updateDraft: (update: (draft: RouteDraft) => RouteDraft) => void;
  readonly addWaypoint: (
    position: LatLon,
    name?: string
  ) => Result<void, AppError>;
  /** Stores `draft`, which stays open. */
  readonly saveDraft: (draft: RouteDraft) => AppResult<Route>;
}

export function createRoutePlanner(
  routes: RoutesStore,
  clock: Clock
): RoutePlanner {
  const store = createStore<PlannerState>(() => CLOSED_STATE);

  function setDraft(draft: RouteDraft | null): void {
    store.setState({ ...CLOSED_STATE, draft });
  }

  function requestDraft(nextDraft: RouteDraft | null): void {
    const { draft } = store.getState();
    if (draft === null || !isDraftModified(draft)) setDraft(nextDraft);
    else if (draft.original.id !== nextDraft?.original.id) {
      store.setState({ discardRequest: { nextDraft } });
    }
  }

  function updateDraft(update: (draft: RouteDraft) => RouteDraft): void {
    store.setState(({ draft }) => ({ draft: draft && update(draft) }));
  }

  function showPage(page: PlannerPage): void {
    store.setState((state) => setPage(state, page));
  }

  function openNewRoute(): Result<void, AppError> {
    if (routes.getRemainingCapacity() === 0) {
      return err(createLimitError('routeCount'));
    }
    const { routesById } = routes.store.getState();
    requestDraft(buildDraft(buildEmptyRoute(routesById.values(), clock.now())));
    return ok();
  }

  function addWaypoint(position: LatLon, name = ''): Result<void, AppError> {
    const { draft } = store.getState();
    if (draft === null) return ok();
    return appendWaypoint(draft, { ...position, name }).map((nextDraft) =>
      store.setState({ draft: nextDraft })
    );
  }

  async function saveDraft(draft: RouteDraft): AppResult<Route> {
    // An unchanged route can be navigated even when the storage is full.
    const isStored = routes.store.getState().routesById.has(draft.original.id);
    if (isStored && !isDraftModified(draft)) return ok(draft.original);

    const result = await routes.saveRoute(convertToRoute(draft));
    return result.andTee((original) =>
      updateDraft((current) =>
        current.original.id === original.id ? { ...current, original } : current
      )
    );
  }

  routes.store.subscribe(({ routesById }, previous) => {
    const id = store.getState().draft?.original.id;
    if (id && previous.routesById.has(id) && !routesById.has(id)) {
      setDraft(null);
    }
  });

  return {
    store,
    setDraft,
    updateDraft,
    openNewRoute,
    addWaypoint,
    saveDraft,
    openRoute: (route) => requestDraft(buildDraft(route)),
    requestClose: () => requestDraft(null),
    showOverview: () => showPage({ name: 'overview' }),
    showDetails: () => showPage({ name: 'details' }),
    showWaypoint: (key) => showPage({ name: 'waypoint', key }),
    showNewWaypoint: () => showPage({ name: 'newWaypoint' }),
    setCoordinateText: (coordinateText) =>
      store.setState({ coordinateText, coordinateError: null }),
    commitCoordinateText: () => {
      store.setState(applyCoordinateText);
      return store.getState().coordinateError === null;
    },
  };
}
