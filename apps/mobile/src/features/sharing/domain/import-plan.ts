import {
  type ExchangeContent,
  type ExchangeTrack,
  separateDuplicates,
} from '@northing/formats';
import { type Bounds, calculateBounds } from '@northing/geo';
import type { MapObject, Route } from '@northing/protocol';

export interface ImportPlan {
  readonly accepted: ExchangeContent;
  /** The new items for which the tier has no capacity. */
  readonly omitted: ExchangeContent;
  readonly duplicates: ExchangeContent;
}

interface StoredData {
  readonly objectsById: ReadonlyMap<string, MapObject>;
  readonly routesById: ReadonlyMap<string, Route>;
  /** The stored tracks that have the name of an imported one. */
  readonly sameNameTracks: readonly ExchangeTrack[];
  readonly objectCapacity: number;
  readonly routeCapacity: number;
}

/** Accepts the new items of `content` in order, until a capacity is reached. */
export function planImport(
  content: ExchangeContent,
  stored: StoredData
): ImportPlan {
  const { unique, duplicates } = separateDuplicates(content, {
    objects: [...stored.objectsById.values()],
    routes: [...stored.routesById.values()],
    tracks: stored.sameNameTracks,
  });

  return {
    duplicates,
    accepted: {
      objects: unique.objects.slice(0, stored.objectCapacity),
      routes: unique.routes.slice(0, stored.routeCapacity),
      tracks: unique.tracks,
    },
    omitted: {
      objects: unique.objects.slice(stored.objectCapacity),
      routes: unique.routes.slice(stored.routeCapacity),
      tracks: [],
    },
  };
}

export function countItems({
  objects,
  routes,
  tracks,
}: ExchangeContent): number {
  return objects.length + routes.length + tracks.length;
}

export function calculateContentBounds(
  content: ExchangeContent
): Bounds | null {
  return calculateBounds([
    ...content.objects.flatMap(({ coords }) => coords),
    ...content.routes.flatMap(({ waypoints }) => waypoints),
    ...content.tracks.flatMap(({ points }) => points),
  ]);
}
