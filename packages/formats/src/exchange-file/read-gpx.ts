import type { ContentBuilder } from '../content/content-builder';
import type {
  SourceItem,
  SourceProperties,
  SourceVertex,
} from '../content/source-item';
import { parseColour, parseNumber, parseTime } from './parse-values';
import {
  type ElementConsumer,
  findChild,
  findChildren,
  findDescendants,
  getChildText,
  type XmlElement,
} from './xml-tree';

const ITEM_NAMES = ['wpt', 'rte', 'trk'];

type VertexIndex = WeakMap<XmlElement, SourceVertex[]>;

/**
 * Adds the waypoints, routes and tracks of GPX 1.0 or 1.1 while the document is
 * parsed, so that the tree never holds the elements of a long track.
 */
export function createGpxConsumer(builder: ContentBuilder): ElementConsumer {
  const verticesByParent: VertexIndex = new WeakMap();

  function addVertex(parent: XmlElement, vertex: SourceVertex): void {
    const vertices = verticesByParent.get(parent);
    if (vertices === undefined) verticesByParent.set(parent, [vertex]);
    else vertices.push(vertex);
  }

  return (element, parent) => {
    if (element.name === 'trkpt') {
      addVertex(parent, readVertex(element));
    } else if (element.name === 'rtept') {
      const { name, note } = readProperties(element);
      addVertex(parent, { ...readVertex(element), name, note });
      // Garmin lists the road between two route points as `gpxx:rpt`.
      const shapingPoints = findDescendants(element, ['rpt']);
      builder.addWarning('route-shaping-point', shapingPoints.length);
    } else if (ITEM_NAMES.includes(element.name)) {
      builder.addItem({
        ...readProperties(element),
        ...readGeometry(element, verticesByParent),
      });
    } else {
      return false;
    }
    return true;
  };
}

function readGeometry(
  element: XmlElement,
  verticesByParent: VertexIndex
): Pick<SourceItem, 'kind' | 'segments'> {
  if (element.name === 'wpt') {
    return { kind: 'point', segments: [[readVertex(element)]] };
  }

  // A route has no segments, and some loggers write none for a track.
  const segments = [element, ...findChildren(element, 'trkseg')]
    .map((parent) => verticesByParent.get(parent))
    .filter((vertices) => vertices !== undefined);
  if (element.name === 'rte') return { kind: 'route', segments };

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
  };
}
