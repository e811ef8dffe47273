import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_VERTEX_COUNT,
  MAX_WAYPOINT_COUNT,
  MIN_WAYPOINT_COUNT,
} from '@northing/protocol';

import {
  DEFAULT_IMPORT_SYMBOL,
  type ExchangeObject,
  type ExchangeRoute,
  type ExchangeTrack,
  type ImportedContent,
  type ImportWarning,
} from './exchange-content';
import {
  isValidPosition,
  type SourceItem,
  type SourceVertex,
} from './source-item';
import { convertToSingleLine, truncateText } from './text-fields';

/**
 * Fits the items of any source to the data model, and counts a warning for
 * whatever does not fit.
 */
export class ContentBuilder {
  private readonly objects: ExchangeObject[] = [];
  private readonly routes: ExchangeRoute[] = [];
  private readonly tracks: ExchangeTrack[] = [];
  private readonly warningCounts = new Map<ImportWarning['code'], number>();

  constructor(private readonly defaultName: string) {}

  addWarning(code: ImportWarning['code'], count = 1): void {
    if (count === 0) return;
    this.warningCounts.set(code, (this.warningCounts.get(code) ?? 0) + count);
  }

  addItem(sourceItem: SourceItem): void {
    const segments = sourceItem.segments
      .map((vertices) => this.removeInvalidVertices(vertices))
      .filter((vertices) => vertices.length > 0);
    const item = { ...sourceItem, segments };
    const [vertices] = segments;

    if (vertices === undefined) this.addWarning('no-geometry');
    else if (item.kind === 'track') this.addTrack(item);
    else if (item.kind === 'route') this.addRoute(item, vertices);
    else if (item.kind === 'area') this.addObject(item, openRing(vertices));
    else this.addObject(item, vertices);
  }

  buildContent(): ImportedContent {
    return {
      objects: this.objects,
      routes: this.routes,
      tracks: this.tracks,
      warnings: Array.from(this.warningCounts, ([code, count]) => ({
        code,
        count,
      })),
    };
  }

  private addObject(item: SourceItem, vertices: readonly SourceVertex[]): void {
    if (vertices.length > MAX_VERTEX_COUNT) {
      this.addWarning('object-as-track');
      this.addTrack(item);
      return;
    }

    const note = (item.note ?? '').replace(/\r\n?/g, '\n').trim();
    const symbol = convertToSingleLine(item.symbol ?? '');
    if (note.length > MAX_NOTE_LENGTH) this.addWarning('note-shortened');
    // Most programs write an altitude of 0 for a vertex on the ground.
    if (vertices.some(({ alt }) => alt)) this.addWarning('altitude-omitted');

    this.objects.push({
      kind: getObjectKind(item, vertices.length),
      name: this.fitName(item.name) || this.defaultName,
      symbol: truncateText(symbol, MAX_NAME_LENGTH) || DEFAULT_IMPORT_SYMBOL,
      colour: item.colour ?? null,
      note: truncateText(note, MAX_NOTE_LENGTH),
      createdAt: item.createdAt ?? null,
      coords: vertices.map(({ lat, lon }) => ({ lat, lon })),
    });
  }

  private addRoute(item: SourceItem, vertices: readonly SourceVertex[]): void {
    if (vertices.length < MIN_WAYPOINT_COUNT) {
      this.addObject(item, vertices);
      return;
    }
    if (vertices.length > MAX_WAYPOINT_COUNT) {
      this.addWarning('route-as-line');
      this.addObject({ ...item, symbol: 'route' }, vertices);
      return;
    }

    this.countOmittedProperties(item);
    const detailed = vertices.filter(({ alt, note }) => alt || note);
    this.addWarning('waypoint-detail-omitted', detailed.length);
    this.routes.push({
      name: this.fitName(item.name) || this.defaultName,
      waypoints: vertices.map(({ lat, lon, name }) => ({
        lat,
        lon,
        name: this.fitName(name),
      })),
    });
  }

  private addTrack(item: SourceItem): void {
    this.countOmittedProperties(item);
    this.tracks.push({
      name: this.fitName(item.name) || this.defaultName,
      points: item.segments.flatMap((vertices, segmentIndex) =>
        vertices.map(({ lat, lon, alt = null, t = null, acc = null }) => ({
          lat,
          lon,
          alt,
          t,
          acc,
          segmentIndex,
        }))
      ),
    });
  }

  /** Routes and tracks have neither a note nor a colour. */
  private countOmittedProperties({ note, colour }: SourceItem): void {
    if (note) this.addWarning('note-omitted');
    if (colour) this.addWarning('colour-omitted');
  }

  private removeInvalidVertices(
    vertices: readonly SourceVertex[]
  ): SourceVertex[] {
    const valid = vertices.filter(isValidPosition);
    this.addWarning('invalid-coordinate', vertices.length - valid.length);
    return valid;
  }

  private fitName(text = ''): string {
    const name = convertToSingleLine(text);
    if (name.length > MAX_NAME_LENGTH) this.addWarning('name-shortened');
    return truncateText(name, MAX_NAME_LENGTH);
  }
}

/** An item with too few vertices for its kind becomes the next simpler kind. */
function getObjectKind(
  { kind }: SourceItem,
  vertexCount: number
): ExchangeObject['kind'] {
  if (vertexCount === 1) return 'point';
  return kind === 'area' && vertexCount > 2 ? 'area' : 'line';
}

/** Files repeat the first vertex of a ring at its end; an area does not. */
function openRing(ring: readonly SourceVertex[]): readonly SourceVertex[] {
  const first = ring.at(0);
  const last = ring.at(-1);
  const isClosed =
    ring.length > 1 && first?.lat === last?.lat && first?.lon === last?.lon;
  return isClosed ? ring.slice(0, -1) : ring;
}
