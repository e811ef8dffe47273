import { normalizeLongitude, toDegrees, toRadians } from './angles';
import { type Bounds, calculateLongitudeSpanDeg } from './bounds';
import type { LatLon } from './lat-lon';
import { EARTH_RADIUS_M } from './sphere';

/** Width of the world at zoom 0, as Google Maps and XYZ tiles define zoom. */
const WORLD_SIZE_DP = 256;
const MAX_MERCATOR_LAT = 85.051_128_78;

/** Web Mercator coordinates in [0, 1], measured from the north-west corner. */
export interface MercatorPoint {
  readonly x: number;
  readonly y: number;
}

export interface ViewportSize {
  readonly width: number;
  readonly height: number;
}

export interface CameraPosition {
  readonly center: LatLon;
  readonly zoom: number;
}

export function projectToMercator({ lat, lon }: LatLon): MercatorPoint {
  const clampedLat = Math.max(
    -MAX_MERCATOR_LAT,
    Math.min(MAX_MERCATOR_LAT, lat)
  );
  return {
    x: (lon + 180) / 360,
    y: (1 - Math.asinh(Math.tan(toRadians(clampedLat))) / Math.PI) / 2,
  };
}

/** Inverts {@link projectToMercator}. The longitude is not wrapped. */
export function unprojectFromMercator({ x, y }: MercatorPoint): LatLon {
  return {
    lat: toDegrees(Math.atan(Math.sinh(Math.PI * (1 - 2 * y)))),
    lon: x * 360 - 180,
  };
}

/** Returns the length of the equator on the screen at `zoom`. */
export function calculateWorldSizeDp(zoom: number): number {
  return WORLD_SIZE_DP * 2 ** zoom;
}

/** Returns the ground distance of one dp at the centre of `camera`. */
export function calculateMetersPerDp({ center, zoom }: CameraPosition): number {
  const parallelLengthM =
    2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRadians(center.lat));
  return parallelLengthM / calculateWorldSizeDp(zoom);
}

/**
 * Returns the north-up camera that fits `bounds` into `viewport`. The zoom is
 * `Infinity` for bounds without extent.
 */
export function fitCameraToBounds(
  bounds: Bounds,
  viewport: ViewportSize
): CameraPosition {
  const northWest = projectToMercator({ lat: bounds.n, lon: bounds.w });
  const southWest = projectToMercator({ lat: bounds.s, lon: bounds.w });
  const spanX = calculateLongitudeSpanDeg(bounds) / 360;
  const spanY = southWest.y - northWest.y;

  const { lat, lon } = unprojectFromMercator({
    x: northWest.x + spanX / 2,
    y: northWest.y + spanY / 2,
  });
  const worldSizeDp = Math.min(viewport.width / spanX, viewport.height / spanY);
  return {
    center: { lat, lon: normalizeLongitude(lon) },
    zoom: Math.log2(worldSizeDp / WORLD_SIZE_DP),
  };
}

/** Returns a box that contains `viewport` at every heading of `camera`. */
export function calculateViewportBounds(
  { center, zoom }: CameraPosition,
  { width, height }: ViewportSize
): Bounds {
  const { x, y } = projectToMercator(center);
  const radius = Math.hypot(width, height) / 2 / calculateWorldSizeDp(zoom);
  const northWest = unprojectFromMercator({ x: x - radius, y: y - radius });
  const southEast = unprojectFromMercator({ x: x + radius, y: y + radius });
  const spansWorld = radius >= 0.5;

  return {
    n: northWest.lat,
    s: southEast.lat,
    e: spansWorld ? 180 : normalizeLongitude(southEast.lon),
    w: spansWorld ? -180 : normalizeLongitude(northWest.lon),
  };
}
