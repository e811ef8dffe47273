import { getMapName } from '@northing/formats';
import { ok } from 'neverthrow';

import { createId } from '@/core/create-id';
import { type AppResult, catchAsError } from '@/core/errors/app-error';

import type { MapArchiveStorage } from './map-archive-storage';
import {
  MAPS_DIRECTORY,
  type OfflineMap,
  type OfflineMapRepository,
  STAGING_DIRECTORY,
} from './offline-map';
import { stageArchive, type StagingRequest } from './stage-archive';

export interface MapFileDependencies {
  readonly storage: MapArchiveStorage;
  readonly repository: OfflineMapRepository;
}

/**
 * Installs an archive as the active map, or resolves with `null` if `signal`
 * aborts first. A failed or aborted installation leaves no file behind.
 */
export async function installMap(
  dependencies: MapFileDependencies,
  request: StagingRequest
): AppResult<OfflineMap | null> {
  const outcome = await catchAsError('error.saveFailed', () =>
    stageAndRegisterMap(dependencies, request)
  );
  // The next start repeats a failed cleanup.
  await Promise.allSettled([
    'uri' in request.archive &&
      dependencies.storage.releaseArchive(request.archive),
    deleteUnregisteredFiles(dependencies),
  ]);

  const result = outcome.andThen((innerResult) => innerResult);
  return result.isErr() && request.signal.aborted ? ok(null) : result;
}

/** Deletes what an interrupted installation or deletion left behind. */
export async function deleteUnregisteredFiles({
  storage,
  repository,
}: MapFileDependencies): Promise<void> {
  await storage.deletePath(STAGING_DIRECTORY);

  const maps = await repository.listMaps();
  for (const name of await storage.listDirectory(MAPS_DIRECTORY)) {
    const path = `${MAPS_DIRECTORY}/${name}`;
    if (!maps.some((map) => map.path === path)) await storage.deletePath(path);
  }
}

async function stageAndRegisterMap(
  { storage, repository }: MapFileDependencies,
  request: StagingRequest
): AppResult<OfflineMap | null> {
  const staging = await stageArchive(storage, request);
  if (staging.isErr() || staging.value === null || request.signal.aborted) {
    return staging.map(() => null);
  }

  const { layout, tileDirectory } = staging.value;
  const { archive } = request;
  // A group map keeps its id, and the row order that the leader set.
  const { id, name, bounds, rowOrder } =
    'groupMap' in archive
      ? archive.groupMap
      : { ...layout, id: createId(), name: getMapName(layout, archive.name) };
  const map: OfflineMap = {
    id,
    name,
    path: `${MAPS_DIRECTORY}/${id}`,
    minZoom: layout.minZoom,
    maxZoom: layout.maxZoom,
    bounds,
    sizeBytes: layout.unpackedSizeBytes,
    active: true,
    attribution: layout.attribution,
    tileExtension: layout.tileExtension,
    tileSize: layout.tileSize,
    rowOrder,
    isRowOrderStated: layout.isRowOrderStated,
  };
  await storage.movePath(tileDirectory, map.path);
  await repository.saveMap(map);
  return ok(map);
}
