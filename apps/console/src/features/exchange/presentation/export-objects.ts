import { type ExportFormat, formatExchangeFile } from '@northing/formats';
import type { MapObject } from '@northing/protocol';

import { downloadFile } from '../../../core/download-file';
import { getObjectType } from '../../objects/domain/object-type';

export function exportObjects(
  objects: readonly MapObject[],
  format: ExportFormat
): void {
  // Receivers navigate only a GPX route, which has no note.
  const isGpxRoute = (object: MapObject): boolean =>
    format === 'gpx' && getObjectType(object) === 'route' && object.note === '';

  const content = {
    objects: objects.filter((object) => !isGpxRoute(object)),
    routes: objects.filter(isGpxRoute).map(({ name, coords }) => ({
      name,
      waypoints: coords.map((position) => ({ ...position, name: '' })),
    })),
    tracks: [],
  };
  downloadFile(formatExchangeFile(content, format));
}
