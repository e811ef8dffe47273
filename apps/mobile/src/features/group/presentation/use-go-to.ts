import type { LatLon } from '@northing/geo';
import { router } from 'expo-router';

import { useRoutesFeature } from '@/features/routes/presentation/routes-context';

export interface MapTarget {
  /** The id of an object or an entity. Guidance follows its moves. */
  readonly targetId: string;
  readonly name: string;
  readonly position: LatLon;
}

/** Returns a function that starts guidance and returns to the map. */
export function useGoTo(): (target: MapTarget) => Promise<void> {
  const { goTo } = useRoutesFeature().guidanceController;
  return async (target) => {
    if (await goTo(target)) router.dismissTo('/');
  };
}
