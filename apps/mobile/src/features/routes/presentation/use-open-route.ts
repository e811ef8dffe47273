import { calculateBounds } from '@northing/geo';
import type { Route } from '@northing/protocol';

import { showOnMap } from '@/core/navigation/show-on-map';

import { useRoutesFeature } from './routes-context';

/** Returns a function that shows `route` on the map, in the planner. */
export function useOpenRoute(): (route: Route) => void {
  const { openRoute } = useRoutesFeature().planner;

  return (route) => {
    openRoute(route);
    const bounds = calculateBounds(route.waypoints);
    if (bounds !== null) showOnMap({ bounds });
  };
}
