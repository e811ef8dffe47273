import type { LatLon } from '@northing/geo';
import { MAX_WAYPOINT_COUNT, type Route } from '@northing/protocol';
import { err, ok, type Result } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/core/clock/clock';
import { createId } from '@/core/create-id';
import type { AppError, AppResult } from '@/core/errors/app-error';
import { createLimitError } from '@/features/licence/domain/tier-limits';

import {
  buildDraft,
  buildEmptyRoute,
  convertToRoute,
  isDraftModified,
  type RouteDraft,
  setWaypoints,
} from './route-draft';
import type { RoutesStore } from './routes-store';

type PlannerPage =
  | { readonly name: 'overview' | 'details' }
  | { readonly name: 'waypoint'; readonly key: string };

const OVERVIEW_PAGE: PlannerPage = { name: 'overview' };

export interface PlannerState {
  readonly page: PlannerPage;
  /** The planner is open while it has a draft. */
  readonly draft: RouteDraft | null;
  /** Set while the user is asked whether to discard the changes to `draft`. */
  readonly discardRequest: { readonly nextDraft: RouteDraft | null } | null;
}

export interface RoutePlanner {
  readonly store: StoreApi<PlannerState>;
  readonly openNewRoute: () => Result<void, AppError>;
  readonly openRoute: (route: Route) => void;
  readonly requestClose: () => void;
  readonly showOverview: () => void;
  readonly showDetails: () => void;
  readonly showWaypoint: (key: string) => void;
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
  const store = createStore<PlannerState>(() => ({
    page: OVERVIEW_PAGE,
    draft: null,
    discardRequest: null,
  }));

  function setDraft(draft: RouteDraft | null): void {
    store.setState({ page: OVERVIEW_PAGE, draft, discardRequest: null });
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
    openRoute: (route) => requestDraft(buildDraft(route)),
    requestClose: () => requestDraft(null),
    showOverview: () => store.setState({ page: OVERVIEW_PAGE }),
    showDetails: () => store.setState({ page: { name: 'details' } }),
    showWaypoint: (key) => store.setState({ page: { name: 'waypoint', key } }),
    openNewRoute: () => {
      if (routes.getRemainingCapacity() === 0) {
        return err(createLimitError('routeCount'));
      }
      const { routesById } = routes.store.getState();
      requestDraft(
        buildDraft(buildEmptyRoute(routesById.values(), clock.now()))
      );
      return ok();
    },
    addWaypoint: ({ lat, lon }, name = '') => {
      if (store.getState().draft?.waypoints.length === MAX_WAYPOINT_COUNT) {
        return err({ textKey: 'routes.error.tooManyWaypoints' });
      }
      const waypoint = { key: createId(), lat, lon, name };
      updateDraft((draft) =>
        setWaypoints(draft, [...draft.waypoints, waypoint])
      );
      return ok();
    },
    saveDraft: async (draft) => {
      // An unchanged route can be navigated even when the storage is full.
      const isStored = routes.store
        .getState()
        .routesById.has(draft.original.id);
      if (isStored && !isDraftModified(draft)) return ok(draft.original);

      const result = await routes.saveRoute(convertToRoute(draft));
      if (result.isOk()) {
        const original = result.value;
        updateDraft((current) =>
          current.original.id === original.id
            ? { ...current, original }
            : current
        );
      }
      return result;
    },
  };
}
