import {
  type Bounds,
  calculateAnchor,
  calculateLineBounds,
  calculateLongitudeSpanDeg,
  type LatLon,
  type MercatorPoint,
  projectToMercator,
} from '@northing/geo';
import type { MapObject } from '@northing/protocol';

/** An object with the projected position of its marker. */
export interface IndexedObject extends MercatorPoint {
  readonly object: MapObject;
  readonly position: LatLon;
  readonly shape: IndexedShape | null;
}

interface IndexedShape {
  readonly object: MapObject;
  readonly bounds: Bounds;
  readonly sizeDeg: number;
}

/**
 * A scan reads the typed arrays, which are parallel to `markers` and `shapes`.
 * Following a reference for each object would cost a cache miss.
 */
export interface ObjectIndex {
  readonly markers: readonly IndexedObject[];
  readonly markerLats: Float64Array;
  readonly markerLons: Float64Array;
  /** The lines and areas, largest first. */
  readonly shapes: readonly IndexedShape[];
  readonly shapeNorthLats: Float64Array;
  readonly shapeSouthLats: Float64Array;
}

/** Returns an index builder that measures each version of an object once. */
export function createObjectIndexer(): (
  objects: Iterable<MapObject>
) => ObjectIndex {
  const cache = new WeakMap<MapObject, IndexedObject | null>();

  return (objects) => {
    const markers: IndexedObject[] = [];
    const shapes: IndexedShape[] = [];
    for (const object of objects) {
      if (!cache.has(object)) cache.set(object, indexObject(object));
      const entry = cache.get(object);
      if (entry) markers.push(entry);
      if (entry?.shape) shapes.push(entry.shape);
    }
    shapes.sort((a, b) => b.sizeDeg - a.sizeDeg);
    return {
      markers,
      markerLats: new Float64Array(markers.map(({ position }) => position.lat)),
      markerLons: new Float64Array(markers.map(({ position }) => position.lon)),
      shapes,
      shapeNorthLats: new Float64Array(shapes.map(({ bounds }) => bounds.n)),
      shapeSouthLats: new Float64Array(shapes.map(({ bounds }) => bounds.s)),
    };
  };
}

function indexObject(object: MapObject): IndexedObject | null {
  const position = calculateAnchor(object);
  if (position === null) return null;

  const { x, y } = projectToMercator(position);
  const shape = object.kind === 'point' ? null : indexShape(object);
  return { object, position, x, y, shape };
}

function indexShape(object: MapObject): IndexedShape | null {
  const bounds = calculateLineBounds(object.coords);
  if (bounds === null) return null;

  const sizeDeg = bounds.n - bounds.s + calculateLongitudeSpanDeg(bounds);
  return { object, bounds, sizeDeg };
}
