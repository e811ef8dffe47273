import { type CameraPosition, isInsideBounds } from '@northing/geo';

import type { OfflineMap } from '@/features/offline-maps/domain/offline-map';
import type { Settings } from '@/features/settings/domain/settings';

export type BlankMapCause = 'no-map' | 'no-network' | 'outside' | 'zoomed-out';

interface MapSources {
  readonly baseLayer: Settings['baseLayer'];
  readonly isOnline: boolean;
  readonly offlineMap: Pick<OfflineMap, 'bounds' | 'minZoom'> | null;
}

/** Returns why no source has tiles at `camera`, or `null` if one has. */
export function findBlankMapCause(
  camera: CameraPosition,
  { baseLayer, isOnline, offlineMap }: MapSources
): BlankMapCause | null {
  if (baseLayer !== 'none' && isOnline) return null;
  if (offlineMap === null)
    return baseLayer === 'none' ? 'no-map' : 'no-network';
  if (!isInsideBounds(camera.center, offlineMap.bounds)) return 'outside';
  return Math.ceil(camera.zoom) < offlineMap.minZoom ? 'zoomed-out' : null;
}
