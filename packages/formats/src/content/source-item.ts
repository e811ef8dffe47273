import type { LatLon } from '@northing/geo';

import type { ShareObject } from './exchange-content';

/** A vertex as a source states it. An unreadable `lat` or `lon` is `NaN`. */
export interface SourceVertex extends LatLon {
  readonly alt?: number | null;
  readonly t?: string | null;
  readonly acc?: number | null;
  readonly name?: string;
  readonly note?: string;
}

export interface SourceProperties {
  readonly name?: string;
  readonly symbol?: string;
  readonly note?: string;
  readonly colour?: string | null;
  readonly createdAt?: string | null;
}

/** An item as a source states it, before validation and limits. */
export interface SourceItem extends SourceProperties {
  readonly kind: ShareObject['kind'] | 'route' | 'track';
  /** Only a track has more than one segment. */
  readonly segments: readonly (readonly SourceVertex[])[];
}

export function isValidPosition({ lat, lon }: LatLon): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}
