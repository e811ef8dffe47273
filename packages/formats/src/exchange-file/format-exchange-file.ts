import type { ExchangeContent } from '../content/exchange-content';
import { writeGeoJson } from './write-geojson';
import { writeGpx } from './write-gpx';
import { writeKml } from './write-kml';

const WRITERS = {
  gpx: { write: writeGpx, mimeType: 'application/gpx+xml' },
  kml: { write: writeKml, mimeType: 'application/vnd.google-earth.kml+xml' },
  geojson: { write: writeGeoJson, mimeType: 'application/geo+json' },
};

export type ExportFormat = keyof typeof WRITERS;

export interface ExportedFile {
  readonly fileName: string;
  readonly mimeType: string;
  readonly text: string;
}

/** Writes `content` as a file, which takes the name of a single item. */
export function formatExchangeFile(
  content: ExchangeContent,
  format: ExportFormat
): ExportedFile {
  const { write, mimeType } = WRITERS[format];
  // An emergency without a position has no geometry to write.
  const objects = content.objects.filter(({ coords }) => coords.length > 0);
  return {
    fileName: `${getBaseName(content)}.${format}`,
    mimeType,
    text: write({ ...content, objects }),
  };
}

function getBaseName({ objects, routes, tracks }: ExchangeContent): string {
  const [item, ...others] = [...objects, ...routes, ...tracks];
  const name = item !== undefined && others.length === 0 ? item.name : '';
  // These characters are reserved in a file name or in a file URI.
  const safeName = name.replace(/[\s./\\:*?"<>|#%[\]^`{}]+/g, ' ').trim();
  return safeName || 'Northing';
}
