import type { ContentBuilder } from '../content/content-builder';
import type { ImportWarning } from '../content/exchange-content';
import { convertHtmlToText } from '../content/html-text';
import type { SourceVertex } from '../content/source-item';
import {
  convertFeature,
  type SourceFeature,
  type SourceGeometry,
} from './convert-feature';
import { indexKmlStyles, type KmlStyleIndex, readKmlStyle } from './kml-styles';
import { type ParseSteps, visitInSteps } from './parse-steps';
import { parseNumber, parseTime } from './parse-values';
import {
  findChild,
  findChildren,
  findDescendants,
  getChildText,
  type XmlElement,
} from './xml-tree';

const GEOMETRY_NAMES = [
  'Point',
  'LineString',
  'LinearRing',
  'Polygon',
  'Track',
];

const UNUSABLE_ELEMENTS = new Map<string, ImportWarning['code']>([
  ['GroundOverlay', 'image-overlay'],
  ['PhotoOverlay', 'image-overlay'],
  ['ScreenOverlay', 'image-overlay'],
  ['NetworkLink', 'network-link'],
  ['Model', 'model'],
  ['innerBoundaryIs', 'polygon-hole'],
]);

/** Adds the placemarks of a KML document, from folders of any depth. */
export function readKmlInSteps(
  root: XmlElement,
  builder: ContentBuilder
): ParseSteps<void> {
  countUnusableElements(root, builder);
  const styles = indexKmlStyles(root);
  return visitInSteps(findDescendants(root, ['Placemark']), (placemark) => {
    const items = convertFeature(readPlacemark(placemark, styles));
    for (const item of items) builder.addItem(item);
  });
}

function countUnusableElements(
  root: XmlElement,
  builder: ContentBuilder
): void {
  const unusable = findDescendants(root, [...UNUSABLE_ELEMENTS.keys()]);
  for (const [name, code] of UNUSABLE_ELEMENTS) {
    const matches = unusable.filter((element) => element.name === name);
    builder.addWarning(code, matches.length);
  }
}

function readPlacemark(
  placemark: XmlElement,
  styles: KmlStyleIndex
): SourceFeature {
  const style = readKmlStyle(placemark, styles);
  const timeStamp = findChild(placemark, 'TimeStamp');
  return {
    ...style,
    name: getChildText(placemark, 'name'),
    symbol: getDataValue(placemark, 'northing-symbol') || style.symbol,
    note: convertHtmlToText(getChildText(placemark, 'description')),
    createdAt: parseTime(getChildText(timeStamp, 'when')),
    geometries: findDescendants(placemark, GEOMETRY_NAMES).map(readGeometry),
    declaredKind: getDataValue(placemark, 'northing-kind').trim(),
    waypointNames: getDataValue(placemark, 'northing-waypoints').split('\n'),
  };
}

function getDataValue(placemark: XmlElement, name: string): string {
  const data = findChild(placemark, 'ExtendedData')?.children.find(
    ({ attributes }) => attributes.name === name
  );
  return findChild(data, 'value')?.text ?? '';
}

function readGeometry(element: XmlElement): SourceGeometry {
  switch (element.name) {
    case 'Point':
      return { kind: 'point', vertices: readCoordinates(element) };
    case 'LineString':
      return { kind: 'line', vertices: readCoordinates(element) };
    case 'Track':
      return { kind: 'track', vertices: readTrackVertices(element) };
    default: {
      const ring = findChild(
        findChild(element, 'outerBoundaryIs'),
        'LinearRing'
      );
      return { kind: 'area', vertices: readCoordinates(ring ?? element) };
    }
  }
}

function readCoordinates(geometry: XmlElement): SourceVertex[] {
  return getChildText(geometry, 'coordinates')
    .replace(/\s+/g, ' ')
    .replace(/ ?, ?/g, ',')
    .split(' ')
    .filter((tuple) => tuple !== '')
    .map((tuple) => parseTuple(tuple.split(',')));
}

function readTrackVertices(track: XmlElement): SourceVertex[] {
  const times = findChildren(track, 'when');
  return findChildren(track, 'coord').map((coord, index) => ({
    ...parseTuple(coord.text.trim().split(/\s+/)),
    t: parseTime(times[index]?.text ?? ''),
  }));
}

function parseTuple([lon, lat, alt, ...excess]: string[]): SourceVertex {
  // Excess values result from decimal commas, and have no reliable reading.
  if (excess.some((value) => value !== '')) return { lat: NaN, lon: NaN };
  return {
    lat: parseNumber(lat) ?? NaN,
    lon: parseNumber(lon) ?? NaN,
    alt: parseNumber(alt),
  };
}
