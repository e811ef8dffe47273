import { fitCameraToBounds, type ViewportSize } from '@northing/geo';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MapFocus } from '@/core/navigation/show-on-map';
import type { LocationFeature } from '@/features/location/create-location-feature';

import type { Camera } from '../map-engine';
import { classifyGesture } from './classify-gesture';
import { createHeadingFollower } from './heading-follower';

/** About 1:25,000, the scale of a walking map. */
const DETAIL_ZOOM = 15;

/** Centring from a wider view than this also zooms in. */
const MIN_FOLLOW_ZOOM = 8;

/** Applies until the first layout. */
const INITIAL_VIEWPORT_SIZE: ViewportSize = { width: 390, height: 844 };

export const WORLD_CAMERA: Camera = {
  center: { lat: 30, lon: 0 },
  zoom: 2,
  headingDeg: 0,
};

export interface CameraState {
  /** The camera as the engine last reported it, also while it moves. */
  readonly camera: Camera;
  /** The camera when it last came to rest. */
  readonly idleCamera: Camera;
  /** The latest camera that the engine was asked to move to. */
  readonly requestedCamera: Camera | null;
  readonly isFollowing: boolean;
  /** While following, the map also turns with the user. */
  readonly isHeadingUp: boolean;
  readonly viewportSize: ViewportSize;
}

export interface CameraController {
  readonly store: StoreApi<CameraState>;
  readonly followPosition: () => void;
  readonly followHeading: () => void;
  /** Turns the map north-up, and ends heading-up. */
  readonly resetHeading: () => void;
  readonly fitFocus: (focus: MapFocus, viewport: ViewportSize) => void;
  readonly setViewportSize: (size: ViewportSize) => void;
  readonly handleGestureStart: () => void;
  readonly handleCameraMove: (camera: Camera) => void;
  readonly handleCameraIdle: (camera: Camera) => void;
}

/** Decides where the camera goes. The map engine only executes and reports. */
export function createCameraController(
  initialCamera: Camera,
  location: Pick<LocationFeature, 'store'>
): CameraController {
  const store = createStore<CameraState>(() => ({
    camera: initialCamera,
    idleCamera: initialCamera,
    requestedCamera: null,
    isFollowing: true,
    isHeadingUp: false,
    viewportSize: INITIAL_VIEWPORT_SIZE,
  }));
  /** Where the camera rests, or will rest after a running animation. */
  let targetCamera = initialCamera;
  let gestureOrigin: Camera | null = null;

  function requestCamera(changes: Partial<Camera>): void {
    targetCamera = { ...targetCamera, ...changes };
    gestureOrigin = null;
    store.setState({ requestedCamera: targetCamera });
  }

  function followPosition(): void {
    const { fix } = location.store.getState();
    store.setState({ isFollowing: true });
    if (fix === null) return;

    const { zoom } = targetCamera;
    requestCamera({
      center: fix,
      zoom: zoom < MIN_FOLLOW_ZOOM ? DETAIL_ZOOM : zoom,
    });
  }

  function handleCameraMove(camera: Camera): void {
    store.setState({ camera });
    if (gestureOrigin === null) return;

    targetCamera = camera;
    const { isPan, isRotation } = classifyGesture({
      startCamera: gestureOrigin,
      camera,
      ownPosition: location.store.getState().fix,
    });
    if (isPan) store.setState({ isFollowing: false });
    if (isRotation) store.setState({ isHeadingUp: false });
  }

  function canFollow(): boolean {
    return store.getState().isFollowing && gestureOrigin === null;
  }

  const updateHeading = createHeadingFollower({
    getTargetHeadingDeg: () => {
      if (!store.getState().isHeadingUp || !canFollow()) return null;
      const { headingDeg, fix } = location.store.getState();
      return headingDeg ?? fix?.courseDeg ?? null;
    },
    getCameraHeadingDeg: () => targetCamera.headingDeg,
    turnCamera: (headingDeg) => requestCamera({ headingDeg }),
  });
  location.store.subscribe(updateHeading);

  location.store.subscribe(({ fix }, previous) => {
    if (fix === null || fix === previous.fix || !canFollow()) return;

    if (previous.fix === null) followPosition();
    else requestCamera({ center: fix });
  });

  return {
    store,
    followPosition,
    handleCameraMove,
    setViewportSize: (viewportSize) => {
      // A covered screen can report an empty layout.
      if (viewportSize.width > 0) store.setState({ viewportSize });
    },
    followHeading: () => {
      store.setState({ isHeadingUp: true });
      followPosition();
      updateHeading();
    },
    resetHeading: () => {
      store.setState({ isHeadingUp: false });
      requestCamera({ headingDeg: 0 });
    },
    fitFocus: ({ bounds, minZoom = 0 }, viewport) => {
      const { center, zoom } = fitCameraToBounds(bounds, viewport);
      store.setState({ isFollowing: false });
      requestCamera({
        center,
        zoom: Math.max(minZoom, Math.min(zoom, DETAIL_ZOOM)),
        headingDeg: 0,
      });
    },
    handleGestureStart: () => {
      gestureOrigin ??= store.getState().camera;
    },
    handleCameraIdle: (camera) => {
      handleCameraMove(camera);
      gestureOrigin = null;
      store.setState({ idleCamera: camera });
    },
  };
}
