import type { MapObject } from '@northing/protocol';

import { t } from '@/core/i18n/translate';

import { useObjectsState } from './objects-context';
import { useGeometrySummary } from './use-geometry-summary';

/** Returns "Waiting to send" or the last editor; `null` for a local object. */
export function useSyncStatus(id: string | undefined): string | null {
  return useObjectsState(({ pendingById, editorNamesById }) => {
    if (id === undefined) return null;
    if (pendingById.has(id)) return t('publish.waiting');

    const name = editorNamesById.get(id);
    return name === undefined ? null : t('publish.changedBy', { name });
  });
}

/** Returns the geometry and, on a second line, a group object's sync status. */
export function useObjectSummary(object: MapObject): string {
  const lines = [useGeometrySummary(object), useSyncStatus(object.id)];
  return lines.filter(Boolean).join('\n');
}
