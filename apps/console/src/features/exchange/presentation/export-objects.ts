import { type ExportFormat, formatExchangeFile } from '@northing/formats';
import type { MapObject } from '@northing/protocol';

import { downloadFile } from '../../../core/download-file';
import { formatCount, t } from '../../../core/i18n/translate';
import type { Toasts } from '../../../core/toasts/toasts';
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

/** The console has no local objects, so it offers refused edits as a file. */
export function reportRefusedEdits(
  toasts: Toasts,
  objects: readonly MapObject[]
): void {
  toasts.showError(formatCount('exchange.refused', objects.length), {
    label: t('exchange.keepCopy'),
    onClick: () => exportObjects(objects, 'geojson'),
  });
}
