import { durationsMs } from '@northing/design';
import {
  type RefObject,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Platform } from 'react-native';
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
  padding,
  onGestureStart,
  onCameraMove,
  onCameraIdle,
}: MapCanvasProps): NativeCameraBinding {
  const mapViewRef = useRef<MapView>(null);
  /** The latest request, until a gesture supersedes it. */
  const requestedCameraRef = useRef<Camera>(null);
  const isAnimationCancelledRef = useRef(false);
  const lastReportTimeRef = useRef(0);
  const [isReady, setIsReady] = useState(false);

  function animateCamera(camera: Camera): void {
    mapViewRef.current?.animateCamera(convertToNativeCamera(camera), {
      duration: durationsMs.camera,
    });
  }

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => {
      requestedCameraRef.current = camera;
      if (isReady) animateCamera(camera);
    },
  }));

  // Android applies padding with a camera move, which ends a running animation.
  useEffect(() => {
    isAnimationCancelledRef.current = Platform.OS === 'android';
  }, [padding.top, padding.bottom]);

  function resumeCancelledAnimation(): void {
    if (!isAnimationCancelledRef.current) return;
    isAnimationCancelledRef.current = false;
    if (requestedCameraRef.current) animateCamera(requestedCameraRef.current);
  }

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
      // Android repeats this when it restores a covered map to its old camera.
      onMapReady: () => {
        setIsReady(true);
        const camera = requestedCameraRef.current;
        if (camera)
          mapViewRef.current?.setCamera(convertToNativeCamera(camera));
      },
      onRegionChangeStart: (_region, { isGesture }) => {
        if (!isGesture) return;
        requestedCameraRef.current = null;
        onGestureStart();
      },
      onRegionChange: () => {
        const nowMs = performance.now();
        if (nowMs - lastReportTimeRef.current < MOVE_REPORT_INTERVAL_MS) return;
        lastReportTimeRef.current = nowMs;
        void reportCamera(onCameraMove);
      },
      onRegionChangeComplete: () => {
        void reportCamera(onCameraIdle);
        resumeCancelledAnimation();
      },
    },
  };
}
