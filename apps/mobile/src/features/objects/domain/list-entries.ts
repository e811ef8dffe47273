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
  readonly position: LatLon | null;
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

/**
 * Returns a function that lists each object, route and track, newest first. It
 * builds the entry of each version of an object once.
 */
export function createEntryBuilder(): (sources: ListSources) => ListEntry[] {
  const cache = new WeakMap<MapObject, ListEntry>();

  function getObjectEntry(object: MapObject): ListEntry {
    const entry = cache.get(object) ?? buildObjectEntry(object);
    cache.set(object, entry);
    return entry;
  }

  return ({ objects, routes, tracks }) =>
    [
      ...Array.from(objects, getObjectEntry),
      ...Array.from(routes, buildRouteEntry),
      ...Array.from(tracks, buildTrackEntry),
    ].sort((a, b) => b.createdAtMs - a.createdAtMs);
}

function buildObjectEntry(item: MapObject): ListEntry {
  return {
    type: item.kind,
    item,
    createdAtMs: Date.parse(item.createdAt),
    searchText: normalizeSearchText(
      `${item.name} ${item.note} ${getSymbolLabel(item.symbol)}`
    ),
    position: calculateAnchor(item),
  };
}

function buildRouteEntry(item: Route): ListEntry {
  return {
    type: 'route',
    item,
    createdAtMs: Date.parse(item.createdAt),
    searchText: normalizeSearchText(item.name),
    position: item.waypoints[0] ?? null,
  };
}

function buildTrackEntry(item: TrackSummary): ListEntry {
  return {
    type: 'track',
    item,
    createdAtMs: Date.parse(item.startedAt),
    searchText: normalizeSearchText(item.name),
    // The points of a track are not loaded.
    position: null,
  };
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
    .map((entry) => ({
      entry,
      distanceM: entry.position
        ? calculateDistanceM(origin, entry.position)
        : Number.MAX_VALUE,
    }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .map(({ entry }) => entry);
}
