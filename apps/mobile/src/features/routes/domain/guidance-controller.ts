import type { LatLon } from '@northing/geo';
import type { Route } from '@northing/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/core/clock/clock';
import { type AppResult, catchAsError } from '@/core/errors/app-error';
import type { StoredValue } from '@/core/storage/stored-value';
import type { Toasts } from '@/core/toasts/toasts';
import type { LocationFeature } from '@/features/location/create-location-feature';
import { type Fix, isFixFresh } from '@/features/location/domain/fix';

import { type AverageSpeed, updateAverageSpeed } from './arrival-estimate';
import {
  buildRouteGuidance,
  buildTargetGuidance,
  type GuidanceTarget,
} from './build-guidance';
import { type Guidance, isActiveSource, isGuiding } from './guidance';
import { type GuidanceHaptics, selectSignal } from './guidance-haptics';
import { reduceFix } from './reduce-fix';
import type { RoutesState } from './routes-store';
import { synchronizeWithRoutes } from './synchronize-with-routes';

export interface GuidanceState {
  readonly guidance: Guidance | null;
  readonly averageSpeed: AverageSpeed | null;
}

interface TargetMove {
  readonly targetId: string;
  readonly position: LatLon;
  readonly timeMs?: number;
  /** The default keeps the current name. */
  readonly name?: string;
}

export interface GuidanceController {
  readonly store: StoreApi<GuidanceState>;
  /** Without location access, opens its prompt and resolves to `false`. */
  readonly startGuidance: (guidance: Guidance) => Promise<boolean>;
  /** A route that is already being followed keeps its progress. */
  readonly followRoute: (route: Route) => Promise<boolean>;
  /** Guides to one position. It takes no route slot. */
  readonly goTo: (target: GuidanceTarget) => Promise<boolean>;
  /** Does nothing unless `targetId` is the target of the running `goTo`. */
  readonly moveTarget: (move: TargetMove) => void;
  readonly updateGuidance: (
    update: (guidance: Guidance) => Guidance | null
  ) => void;
  readonly stopGuidance: () => void;
  /** Calls `listener` whenever the user starts or continues guidance. */
  readonly subscribeToStart: (listener: () => void) => void;
}

interface ControllerDependencies {
  readonly storedGuidance: StoredValue<Guidance | null>;
  readonly routesStore: StoreApi<RoutesState>;
  readonly location: LocationFeature;
  readonly guidanceHaptics: GuidanceHaptics;
  readonly toasts: Toasts;
  readonly clock: Clock;
}

/** Runs guidance on the fix stream, so it needs no screen. */
export async function createGuidanceController({
  storedGuidance,
  routesStore,
  location,
  guidanceHaptics,
  toasts,
  clock,
}: ControllerDependencies): Promise<GuidanceController> {
  const restoredGuidance = await storedGuidance.read();
  const store = createStore<GuidanceState>(() => ({
    guidance: restoredGuidance && applyStoredRoute(restoredGuidance),
    averageSpeed: null,
  }));

  const startListeners = new Set<() => void>();

  function applyStoredRoute(guidance: Guidance): Guidance | null {
    return synchronizeWithRoutes(guidance, routesStore.getState().routesById);
  }

  function synchronizeBackgroundHold(): AppResult {
    return isGuiding(store.getState().guidance)
      ? location.holdBackgroundUpdates('guidance')
      : location.releaseBackgroundUpdates('guidance');
  }

  /** Guidance goes on in memory if storing it fails. */
  async function setGuidance(guidance: Guidance | null): Promise<void> {
    if (guidance === store.getState().guidance) return;
    store.setState({ guidance });
    const result = await catchAsError('guidance.error.notStored', () =>
      storedGuidance.write(guidance)
    );
    if (result.isErr()) toasts.showError(result.error);
    // The system may suspend the app once the hold ends, so the write is first.
    toasts.reportFailure(synchronizeBackgroundHold());
  }

  function updateGuidance(
    update: (guidance: Guidance) => Guidance | null
  ): void {
    const { guidance } = store.getState();
    if (guidance !== null) void setGuidance(update(guidance));
  }

  async function handleFix(fix: Fix): Promise<void> {
    const { guidance, averageSpeed } = store.getState();
    if (guidance === null || !isFixFresh(fix, clock.now())) return;

    store.setState({ averageSpeed: updateAverageSpeed(averageSpeed, fix) });
    const nextGuidance = reduceFix(guidance, fix);
    const signal = selectSignal(guidance, nextGuidance);
    // A device that cannot vibrate is still guided.
    await Promise.allSettled([
      setGuidance(nextGuidance),
      signal && guidanceHaptics.playSignal(signal),
    ]);
  }

  async function startGuidance(guidance: Guidance): Promise<boolean> {
    if (!(await location.ensureAccess('guidance'))) return false;

    for (const listener of startListeners) listener();
    await setGuidance(applyStoredRoute(guidance));
    const { fix } = location.store.getState();
    if (fix !== null) await handleFix(fix);
    return true;
  }

  location.fixStream.subscribe(handleFix);
  routesStore.subscribe(() => updateGuidance(applyStoredRoute));
  toasts.reportFailure(synchronizeBackgroundHold());

  return {
    store,
    startGuidance,
    updateGuidance,
    followRoute: (route) => {
      const { guidance } = store.getState();
      return startGuidance(
        guidance && isActiveSource(guidance, route.id)
          ? guidance
          : buildRouteGuidance(route)
      );
    },
    goTo: (target) => startGuidance(buildTargetGuidance(target)),
    stopGuidance: () => void setGuidance(null),
    subscribeToStart: (listener) => startListeners.add(listener),
    moveTarget: (move) =>
      updateGuidance((guidance) =>
        isActiveSource(guidance, move.targetId)
          ? buildTargetGuidance({ name: guidance.name, ...move })
          : guidance
      ),
  };
}
