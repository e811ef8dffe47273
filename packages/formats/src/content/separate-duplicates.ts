import { formatObjectLine } from '../share-text/format-share-text';
import type {
  ExchangeContent,
  ExchangeRoute,
  ExchangeTrack,
  ShareObject,
} from './exchange-content';
import { convertRouteToLine, convertTrackToLines } from './line-objects';
import { normalizeText } from './text-fields';

export interface SeparatedContent {
  readonly unique: ExchangeContent;
  readonly duplicates: ExchangeContent;
}

/**
 * Separates the items of `content` that equal an item of `existing`, or an
 * earlier item, in kind, name, symbol and coordinates. Coordinates are compared
 * at the precision of T1 text, so that an object equals its own message.
 */
export function separateDuplicates(
  content: ExchangeContent,
  existing: ExchangeContent
): SeparatedContent {
  // Only a track without times can be the simplified copy of a stored one.
  const hasUntimedTrack = content.tracks.some(({ points }) => !points[0]?.t);
  const keys = new Set([
    ...existing.objects.map(getObjectKey),
    ...existing.routes.map(getRouteKey),
    ...existing.tracks.map(getTrackKey),
    ...(hasUntimedTrack ? existing.tracks.map(getSimplifiedTrackKey) : []),
  ]);

  function partitionItems<T>(items: readonly T[], getKey: (item: T) => string) {
    const unique: T[] = [];
    const duplicates: T[] = [];
    for (const item of items) {
      const key = getKey(item);
      (keys.has(key) ? duplicates : unique).push(item);
      keys.add(key);
    }
    return { unique, duplicates };
  }

  const objects = partitionItems(content.objects, getObjectKey);
  const routes = partitionItems(content.routes, getRouteKey);
  const tracks = partitionItems(content.tracks, getTrackKey);
  return {
    unique: {
      objects: objects.unique,
      routes: routes.unique,
      tracks: tracks.unique,
    },
    duplicates: {
      objects: objects.duplicates,
      routes: routes.duplicates,
      tracks: tracks.duplicates,
    },
  };
}

function getObjectKey(object: ShareObject): string {
  return normalizeText(formatObjectLine(object));
}

function getRouteKey(route: ExchangeRoute): string {
  return `route ${getObjectKey(convertRouteToLine(route))}`;
}

function getTrackKey(track: {
  readonly name: string;
  readonly points: ShareObject['coords'];
}): string {
  const { name, points: coords } = track;
  return `track ${getObjectKey({ kind: 'line', name, symbol: 'track', coords })}`;
}

function getSimplifiedTrackKey(track: ExchangeTrack): string {
  const points = convertTrackToLines(track).flatMap(({ coords }) => coords);
  return getTrackKey({ name: track.name, points });
}
