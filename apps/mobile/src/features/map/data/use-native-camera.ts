import { durationsMs } from '@northing/design';
import { type RefObject, useImperativeHandle, useRef, useState } from 'react';
import type MapView from 'react-native-maps';
import type { MapViewProps } from 'react-native-maps';

import type { Camera, MapCanvasProps } from '../map-engine';
import {
  convertFromNativeCamera,
  convertToNativeCamera,
} from './convert-coordinates';

/** Region events arrive once per frame, and each read is a native call. */
const MOVE_REPORT_INTERVAL_MS = 100;

interface NativeCameraBinding {
  readonly isReady: boolean;
  readonly mapViewRef: RefObject<MapView | null>;
  readonly cameraHandlers: MapViewProps;
}

/** Implements the camera part of {@link MapCanvasProps} for a `MapView`. */
export function useNativeCamera({
  ref,
  onGestureStart,
  onCameraMove,
  onCameraIdle,
}: MapCanvasProps): NativeCameraBinding {
  const mapViewRef = useRef<MapView>(null);
  const deferredCameraRef = useRef<Camera>(null);
  const lastReportTimeRef = useRef(0);
  const [isReady, setIsReady] = useState(false);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => {
      deferredCameraRef.current = isReady ? null : camera;
      if (!isReady) return;
      mapViewRef.current?.animateCamera(convertToNativeCamera(camera), {
        duration: durationsMs.camera,
      });
    },
  }));

  // An event's region is the middle of a bounding box, not the camera's target.
  async function reportCamera(
    listener: (camera: Camera) => void
  ): Promise<void> {
    // The read rejects while Android has detached the view.
    const [result] = await Promise.allSettled([
      mapViewRef.current?.getCamera(),
    ]);
    if (result.status === 'fulfilled' && result.value !== undefined) {
      listener(convertFromNativeCamera(result.value));
    }
  }

  return {
    isReady,
    mapViewRef,
    cameraHandlers: {
      onMapReady: () => {
        setIsReady(true);
        const camera = deferredCameraRef.current;
        if (camera)
          mapViewRef.current?.setCamera(convertToNativeCamera(camera));
        deferredCameraRef.current = null;
      },
      onRegionChangeStart: (_region, { isGesture }) => {
        if (isGesture) onGestureStart();
      },
      onRegionChange: () => {
        const nowMs = performance.now();
        if (nowMs - lastReportTimeRef.current < MOVE_REPORT_INTERVAL_MS) return;
        lastReportTimeRef.current = nowMs;
        void reportCamera(onCameraMove);
      },
      onRegionChangeComplete: () => void reportCamera(onCameraIdle),
    },
  };
}
