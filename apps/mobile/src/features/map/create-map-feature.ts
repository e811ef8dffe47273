import { latLonSchema } from '@northing/protocol';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type AppResult, catchAsError } from '@/core/errors/app-error';
import type { MapSelection } from '@/core/navigation/show-on-map';
import {
  createStoredValue,
  type KeyValueStorage,
} from '@/core/storage/stored-value';
import type { LocationFeature } from '@/features/location/create-location-feature';
import type { RoutesFeature } from '@/features/routes/create-routes-feature';

import {
  type CameraController,
  createCameraController,
  WORLD_CAMERA,
} from './domain/camera-controller';
import type { MapEngine } from './map-engine';

export interface MapScreenState {
  readonly selection: MapSelection | null;
  readonly overlay: 'menu' | 'layers' | null;
}

export interface MapFeature {
  readonly engine: MapEngine;
  readonly cameraController: CameraController;
  readonly screenStore: StoreApi<MapScreenState>;
  readonly setSelection: (selection: MapSelection | null) => void;
  readonly setOverlay: (overlay: MapScreenState['overlay']) => void;
  /** Stores the camera for the next start. */
  readonly saveCamera: () => AppResult;
}

interface MapDependencies {
  readonly mapEngine: MapEngine;
  readonly keyValueStorage: KeyValueStorage;
  readonly location: LocationFeature;
  readonly routes: RoutesFeature;
}

export async function createMapFeature({
  mapEngine,
  keyValueStorage,
  location,
  routes,
}: MapDependencies): Promise<MapFeature> {
  const storedCamera = createStoredValue(keyValueStorage, {
    key: 'camera.v1',
    schema: z.object({
      center: latLonSchema,
      zoom: z.number(),
      headingDeg: z.number(),
    }),
    defaultValue: WORLD_CAMERA,
  });
  const cameraController = createCameraController(
    // A map that started rotated could be mistaken for heading-up.
    { ...(await storedCamera.read()), headingDeg: 0 },
    location
  );
  const screenStore = createStore<MapScreenState>(() => ({
    selection: null,
    overlay: null,
  }));

  routes.guidanceController.subscribeToStart(() => {
    // The selection's bearing could be mistaken for the one to steer.
    screenStore.setState({ selection: null });
    cameraController.followPosition();
  });

  return {
    engine: mapEngine,
    cameraController,
    screenStore,
    setSelection: (selection) => screenStore.setState({ selection }),
    setOverlay: (overlay) => screenStore.setState({ overlay }),
    saveCamera: () =>
      catchAsError('error.saveFailed', () =>
        storedCamera.write(cameraController.store.getState().idleCamera)
      ),
  };
}
