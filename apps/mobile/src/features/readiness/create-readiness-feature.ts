import { z } from 'zod';

import { type AppResult, catchAsError } from '@/core/errors/app-error';
import {
  createStoredValue,
  type KeyValueStorage,
} from '@/core/storage/stored-value';
import type { MapArchiveStorage } from '@/features/offline-maps/domain/map-archive-storage';

import type { PowerMonitor } from './domain/power-monitor';
import type { DeviceStatus } from './domain/readiness-checks';

export interface ReadinessFeature {
  readonly powerMonitor: PowerMonitor;
  readonly readDeviceStatus: () => AppResult<DeviceStatus>;
  /** Google's map can stay blank, local tiles included, until its first online load. */
  readonly recordOnlineMapLoad: () => AppResult;
}

interface ReadinessDependencies {
  readonly keyValueStorage: KeyValueStorage;
  readonly mapArchiveStorage: MapArchiveStorage;
  readonly powerMonitor: PowerMonitor;
}

export function createReadinessFeature({
  keyValueStorage,
  mapArchiveStorage,
  powerMonitor,
}: ReadinessDependencies): ReadinessFeature {
  const storedHasLoadedMapOnline = createStoredValue(keyValueStorage, {
    key: 'hasLoadedMapOnline.v1',
    schema: z.boolean(),
    defaultValue: false,
  });

  return {
    powerMonitor,
    readDeviceStatus: () =>
      catchAsError('readiness.error', async () => ({
        ...(await powerMonitor.readStatus()),
        hasLoadedMapOnline: await storedHasLoadedMapOnline.read(),
        freeBytes: await mapArchiveStorage.getFreeBytes(),
      })),
    recordOnlineMapLoad: () =>
      catchAsError('error.saveFailed', () =>
        storedHasLoadedMapOnline.write(true)
      ),
  };
}
