import type { ShareObject } from '../content/exchange-content';
import type {
  SourceItem,
  SourceProperties,
  SourceVertex,
} from '../content/source-item';

export interface SourceGeometry {
  readonly kind: ShareObject['kind'] | 'track';
  readonly vertices: readonly SourceVertex[];
}

/** A KML placemark or a GeoJSON feature. */
export interface SourceFeature extends Omit<SourceProperties, 'colour'> {
  readonly geometries: readonly SourceGeometry[];
  readonly pointColour: string | null;
  readonly lineColour: string | null;
  /** `route` or `track` in our exports, since neither format has such types. */
  readonly declaredKind: string;
  readonly waypointNames: readonly string[];
}

/** Returns an item for each geometry, but one track for all track segments. */
export function convertFeature(feature: SourceFeature): SourceItem[] {
  const { name, symbol, note, createdAt, declaredKind } = feature;
  const lineProperties = { name, note, colour: feature.lineColour };
  const items: SourceItem[] = [];
  const trackSegments: SourceGeometry['vertices'][] = [];

  for (const { kind, vertices } of feature.geometries) {
    if (kind === 'track' || declaredKind === 'track') {
      trackSegments.push(removePadding(vertices));
    } else if (kind === 'line' && declaredKind === 'route') {
      const waypoints = vertices.map((vertex, index) => ({
        ...vertex,
        name: feature.waypointNames[index],
      }));
      items.push({ ...lineProperties, kind: 'route', segments: [waypoints] });
    } else {
      const colour =
        kind === 'point' ? feature.pointColour : feature.lineColour;
      const segments = [vertices];
      items.push({ kind, name, symbol, note, createdAt, colour, segments });
    }
  }

  // The builder reports a feature without geometry as an empty track.
  if (trackSegments.length > 0 || items.length === 0) {
    items.push({ ...lineProperties, kind: 'track', segments: trackSegments });
  }
  return items;
}

/** The inverse of `padSegment`, which repeats a single point. */
function removePadding(
  vertices: readonly SourceVertex[]
): readonly SourceVertex[] {
  const [first, second] = vertices;
  const isPadded =
    vertices.length === 2 &&
    first?.lat === second?.lat &&
    first?.lon === second?.lon &&
    first?.t === second?.t;
  return isPadded ? vertices.slice(1) : vertices;
}
