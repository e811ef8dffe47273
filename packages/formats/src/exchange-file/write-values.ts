import type { LatLon } from '@northing/geo';
import { escapeUTF8 } from 'entities';

import type { ShareObject } from '../content/exchange-content';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

/** XML 1.0 cannot hold these characters, even as references. */
const FORBIDDEN_CHARACTERS =
  /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uFFFE\uFFFF]/g;

/** Writes an element around escaped `value`, or nothing for an absent value. */
export function writeTextElement(
  name: string,
  value: string | number | null
): string {
  if (value === null || value === '') return '';
  const text =
    typeof value === 'number'
      ? formatDecimal(value)
      : escapeUTF8(value.replace(FORBIDDEN_CHARACTERS, ''));
  return `<${name}>${text}</${name}>`;
}

/** Writes an element around the XML of `children`, or nothing without any. */
export function writeElement(
  name: string,
  children: readonly string[]
): string {
  const xml = children.join('');
  return xml === '' ? '' : `<${name}>${xml}</${name}>`;
}

/** Keeps every digit, but writes no exponent, which `xsd:decimal` forbids. */
export function formatDecimal(value: number): string {
  const text = String(value);
  return text.includes('e') ? value.toFixed(12) : text;
}

/** Returns the vertices of `object`, as a closed ring if it is an area. */
export function getOutline({ kind, coords }: ShareObject): readonly LatLon[] {
  return kind === 'area' ? [...coords, ...coords.slice(0, 1)] : coords;
}

/** Repeats a single point, because a line string needs two. */
export function padSegment<T>(segment: readonly T[]): readonly T[] {
  return segment.length === 1 ? [...segment, ...segment] : segment;
}

/** Returns longitude, latitude and any altitude, as KML and GeoJSON order them. */
export function convertToTuple(
  vertex: LatLon & { readonly alt?: number | null }
): number[] {
  const { lat, lon, alt = null } = vertex;
  return alt === null ? [lon, lat] : [lon, lat, alt];
}
