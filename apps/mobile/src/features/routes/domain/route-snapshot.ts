import { latLonSchema, type Route } from '@northing/protocol';
import { z } from 'zod';

import {
  buildDraft,
  buildEmptyRoute,
  isDraftModified,
  type RouteDraft,
} from './route-draft';

/** A draft as it is stored. Unlike a route, it may have any waypoint count. */
export const routeSnapshotSchema = z.object({
  id: z.string(),
  name: z.string(),
  waypoints: z.array(latLonSchema.extend({ name: z.string() })).readonly(),
  createdAt: z.iso.datetime(),
});
type RouteSnapshot = z.infer<typeof routeSnapshotSchema>;

export function buildRouteSnapshot(draft: RouteDraft): RouteSnapshot | null {
  const { original, name, waypoints } = draft;
  return isDraftModified(draft) ? { ...original, name, waypoints } : null;
}

export function restoreRouteDraft(
  snapshot: RouteSnapshot,
  routesById: ReadonlyMap<string, Route>
): RouteDraft {
  const original =
    routesById.get(snapshot.id) ??
    buildEmptyRoute(routesById.values(), Date.parse(snapshot.createdAt));
  return { ...buildDraft(snapshot), original };
}
