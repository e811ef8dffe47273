import { type LatLon, simplifyLine } from '@northing/geo';
import { MAX_VERTEX_COUNT, type TrackPoint } from '@northing/protocol';

import { ContentBuilder } from './content-builder';
import type {
  ExchangeContent,
  ExchangeRoute,
  ExchangeTrack,
  ImportedContent,
  ParsedShareObject,
  ShareObject,
} from './exchange-content';
import type { SourceItem } from './source-item';

/** About the error of a phone's GPS under trees. */
const TRACK_TOLERANCE_M = 10;

export function convertRouteToLine(route: ExchangeRoute): ShareObject {
  return {
    kind: 'line',
    name: route.name,
    symbol: 'route',
    coords: route.waypoints.map(({ lat, lon }) => ({ lat, lon })),
  };
}

/** Returns one simplified line for each segment of `track`. */
export function convertTrackToLines(track: ExchangeTrack): ShareObject[] {
  return splitSegments(track.points).map((segment) => {
    const coords = simplifySegment(segment, TRACK_TOLERANCE_M);
    return {
      kind: 'line',
      name: track.name,
      symbol: 'track',
      // A line needs two vertices.
      coords: coords.length === 1 ? [...coords, ...coords] : coords,
    };
  });
}

/** Returns `content` as the objects that T1 text and a group carry. */
export function convertContentToObjects(
  content: ExchangeContent
): ShareObject[] {
  return [
    ...content.objects,
    ...content.routes.map(convertRouteToLine),
    ...content.tracks.flatMap(convertTrackToLines),
  ];
}

/**
 * The inverse of `convertContentToObjects`. Adjacent `track` lines of one name
 * become the segments of one track.
 */
export function convertObjectsToContent(
  objects: readonly ParsedShareObject[]
): ImportedContent {
  const items: (SourceItem & { segments: (readonly LatLon[])[] })[] = [];
  for (const object of objects) {
    const { name, symbol, coords } = object;
    const kind = getItemKind(object);
    const previous = items.at(-1);

    if (kind === 'track' && previous?.kind === kind && previous.name === name) {
      previous.segments.push(coords);
    } else {
      items.push({ kind, name, symbol, segments: [coords] });
    }
  }

  const builder = new ContentBuilder('Imported');
  for (const item of items) builder.addItem(item);
  const shortened = objects.filter(({ isNameShortened }) => isNameShortened);
  builder.addWarning('name-shortened', shortened.length);
  return builder.buildContent();
}

export function splitSegments(points: readonly TrackPoint[]): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  for (const point of points) {
    const segment = segments.at(-1);
    if (segment?.[0]?.segmentIndex === point.segmentIndex) segment.push(point);
    else segments.push([point]);
  }
  return segments;
}

function getItemKind({ kind, symbol }: ShareObject): SourceItem['kind'] {
  return kind === 'line' && (symbol === 'route' || symbol === 'track')
    ? symbol
    : kind;
}

function simplifySegment(
  segment: readonly LatLon[],
  toleranceM: number
): LatLon[] {
  const vertices = simplifyLine(segment, toleranceM);
  return vertices.length > MAX_VERTEX_COUNT
    ? simplifySegment(vertices, toleranceM * 2)
    : vertices.map(({ lat, lon }) => ({ lat, lon }));
}
