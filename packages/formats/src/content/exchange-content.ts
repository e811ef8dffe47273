import type { MapObject, Route, Track } from '@northing/protocol';

export const DEFAULT_IMPORT_SYMBOL = 'pin';

/** The fields of an object that T1 text carries. */
export type ShareObject = Pick<
  MapObject,
  'kind' | 'name' | 'symbol' | 'coords'
>;

export interface ParsedShareObject extends ShareObject {
  readonly isNameShortened?: true;
}

/** `colour` and `createdAt` are `null` where the source does not state them. */
export interface ExchangeObject extends ShareObject {
  readonly colour: string | null;
  readonly note: string;
  readonly createdAt: string | null;
}

export type ExchangeRoute = Pick<Route, 'name' | 'waypoints'>;
export type ExchangeTrack = Pick<Track, 'name' | 'points'>;

export interface ExchangeContent {
  readonly objects: readonly ExchangeObject[];
  readonly routes: readonly ExchangeRoute[];
  readonly tracks: readonly ExchangeTrack[];
}

/** Something that an import omitted or changed, `count` times. */
export interface ImportWarning {
  readonly code:
    | 'image-overlay'
    | 'network-link'
    | 'model'
    | 'polygon-hole'
    | 'route-shaping-point'
    | 'invalid-coordinate'
    | 'no-geometry'
    | 'altitude-omitted'
    | 'note-omitted'
    | 'colour-omitted'
    | 'waypoint-detail-omitted'
    | 'name-shortened'
    | 'note-shortened'
    | 'route-as-line'
    | 'object-as-track';
  readonly count: number;
}

export interface ImportedContent extends ExchangeContent {
  readonly warnings: readonly ImportWarning[];
}
