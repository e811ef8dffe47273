import type { ContentBuilder } from '../content/content-builder';
import type {
  SourceItem,
  SourceProperties,
  SourceVertex,
} from '../content/source-item';
import { parseColour, parseNumber, parseTime } from './parse-values';
import {
  findChild,
  findChildren,
  findDescendants,
  getChildText,
  type XmlElement,
} from './xml-tree';

/** Adds the waypoints, routes and tracks of a GPX 1.0 or 1.1 document. */
export function readGpx(root: XmlElement, builder: ContentBuilder): void {
  for (const element of findDescendants(root, ['wpt', 'rte', 'trk'])) {
    builder.addItem({ ...readProperties(element), ...readGeometry(element) });

    if (element.name === 'rte') {
      // Garmin lists the road between two route points as `gpxx:rpt`.
      const shapingPoints = findDescendants(element, ['rpt']);
      builder.addWarning('route-shaping-point', shapingPoints.length);
    }
  }
}

function readGeometry(
  element: XmlElement
): Pick<SourceItem, 'kind' | 'segments'> {
  if (element.name === 'wpt') {
    return { kind: 'point', segments: [[readVertex(element)]] };
  }
  if (element.name === 'rte') {
    const vertices = findChildren(element, 'rtept').map(readVertex);
    return { kind: 'route', segments: [vertices] };
  }

  // Some loggers write their points directly under `trk`.
  const segments = [element, ...findChildren(element, 'trkseg')]
    .map((segment) => findChildren(segment, 'trkpt').map(readVertex))
    .filter((vertices) => vertices.length > 0);
  const kind = getChildText(findChild(element, 'extensions'), 'kind');
  return (kind === 'line' || kind === 'area') && segments.length === 1
    ? { kind, segments }
    : { kind: 'track', segments };
}

function readProperties(element: XmlElement): SourceProperties {
  const extensions = findChild(element, 'extensions');
  const symbol =
    getChildText(element, 'sym') || getChildText(extensions, 'icon');
  const [colour] = findDescendants(extensions, ['color', 'DisplayColor']);
  // Garmin states the colour of a waypoint in its symbol: "Flag, Blue".
  const [, symbolColour = ''] = symbol.split(',');
  const notes = new Set([
    getChildText(element, 'desc'),
    getChildText(element, 'cmt'),
  ]);

  return {
    name: getChildText(element, 'name'),
    symbol,
    colour: parseColour(colour?.text ?? symbolColour),
    note: [...notes].join('\n').trim(),
    createdAt: parseTime(
      getChildText(element, 'time') || getChildText(extensions, 'time')
    ),
  };
}

function readVertex(element: XmlElement): SourceVertex {
  const extensions = findChild(element, 'extensions');
  return {
    lat: parseNumber(element.attributes.lat) ?? NaN,
    lon: parseNumber(element.attributes.lon) ?? NaN,
    alt: parseNumber(getChildText(element, 'ele')),
    t: parseTime(getChildText(element, 'time')),
    acc: parseNumber(getChildText(extensions, 'hAcc')),
    name: getChildText(element, 'name'),
  };
}
