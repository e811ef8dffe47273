import { getSymbolLabel } from '@northing/design';
import {
  calculateAnchor,
  calculateDistanceM,
  type LatLon,
} from '@northing/geo';
import type { MapObject, Route } from '@northing/protocol';
import { filterBySearchText, normalizeSearchText } from '@northing/text';

import type { TrackSummary } from '@/features/tracks/domain/track';

export const TYPE_FILTERS = [
  'all',
  'point',
  'line',
  'area',
  'route',
  'track',
] as const;
export type TypeFilter = (typeof TYPE_FILTERS)[number];

export type ListEntry = {
  readonly createdAtMs: number;
  readonly searchText: string;
} & (
  | { readonly type: MapObject['kind']; readonly item: MapObject }
  | { readonly type: 'route'; readonly item: Route }
  | { readonly type: 'track'; readonly item: TrackSummary }
);

export interface ListQuery {
  readonly text: string;
  readonly type: TypeFilter;
}

interface ListSources {
  readonly objects: Iterable<MapObject>;
  readonly routes: Iterable<Route>;
  readonly tracks: Iterable<TrackSummary>;
}

/** Returns one entry for each object, route and track, newest first. */
export function buildListEntries({
  objects,
  routes,
  tracks,
}: ListSources): ListEntry[] {
  return [
    ...Array.from(objects, (item): ListEntry => ({
      type: item.kind,
      item,
      createdAtMs: Date.parse(item.createdAt),
      searchText: normalizeSearchText(
        `${item.name} ${item.note} ${getSymbolLabel(item.symbol)}`
      ),
    })),
    ...Array.from(routes, (item): ListEntry => ({
      type: 'route',
      item,
      createdAtMs: Date.parse(item.createdAt),
      searchText: normalizeSearchText(item.name),
    })),
    ...Array.from(tracks, (item): ListEntry => ({
      type: 'track',
      item,
      createdAtMs: Date.parse(item.startedAt),
      searchText: normalizeSearchText(item.name),
    })),
  ].sort((a, b) => b.createdAtMs - a.createdAtMs);
}

/** Keeps the entries of `type` that contain every word of `text`. */
export function filterListEntries(
  entries: readonly ListEntry[],
  { text, type }: ListQuery
): readonly ListEntry[] {
  return filterBySearchText(
    type === 'all' ? entries : entries.filter((entry) => entry.type === type),
    text
  );
}

/** Sorts nearest to `origin` first. Entries without a position come last. */
export function sortByDistance(
  entries: readonly ListEntry[],
  origin: LatLon
): ListEntry[] {
  return entries
    .map((entry) => {
      const position = getEntryPosition(entry);
      const distanceM = position
        ? calculateDistanceM(origin, position)
        : Number.MAX_VALUE;
      return { entry, distanceM };
    })
    .sort((a, b) => a.distanceM - b.distanceM)
    .map(({ entry }) => entry);
}

/** A track has none, because its points are not loaded. */
function getEntryPosition(entry: ListEntry): LatLon | null {
  if (entry.type === 'track') return null;
  if (entry.type === 'route') return entry.item.waypoints[0] ?? null;
  return calculateAnchor(entry.item);
}
