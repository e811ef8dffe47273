import type { MapObject } from '@northing/protocol';

import { formatCount, t } from '../../../core/i18n/translate';
import type { Toasts } from '../../../core/toasts/toasts';
import { exportObjects } from './export-objects';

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
