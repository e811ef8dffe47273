import { calculateViewportBounds } from '@northing/geo';
import { useMemo } from 'react';

import type { Viewport } from '../../domain/viewport';
import { useCameraState } from '../map-context';

/** Returns the viewport as of the last time that the camera came to rest. */
export function useViewport(): Viewport {
  const camera = useCameraState((state) => state.idleCamera);
  const size = useCameraState((state) => state.viewportSize);

  return useMemo(
    () => ({
      bounds: calculateViewportBounds(camera, size),
      zoom: Math.round(camera.zoom),
    }),
    [camera, size]
  );
}
