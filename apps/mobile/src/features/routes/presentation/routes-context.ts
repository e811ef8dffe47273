import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/core/use-required-context';

import type { RoutesFeature } from '../create-routes-feature';
import type { GuidanceState } from '../domain/guidance-controller';
import type { PlannerState } from '../domain/planner-state';
import type { RoutesState } from '../domain/routes-store';

export const RoutesContext = createContext<RoutesFeature | null>(null);

export function useRoutesFeature(): RoutesFeature {
  return useRequiredContext(RoutesContext);
}

export function useRoutesState<T>(selector: (state: RoutesState) => T): T {
  return useStore(useRoutesFeature().store, selector);
}

export function usePlannerState<T>(selector: (state: PlannerState) => T): T {
  return useStore(useRoutesFeature().planner.store, selector);
}

export function useGuidanceState<T>(selector: (state: GuidanceState) => T): T {
  return useStore(useRoutesFeature().guidanceController.store, selector);
}
