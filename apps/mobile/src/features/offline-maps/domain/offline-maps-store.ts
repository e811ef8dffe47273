import { flipBoundsRows } from '@northing/formats';
import { err, ok } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type AppResult, catchAsError } from '@/core/errors/app-error';

import type { ArchiveSource } from './archive-source';
import {
  deleteUnregisteredFiles,
  installMap,
  type MapFileDependencies,
} from './install-map';
import type { OfflineMap } from './offline-map';
import type { ImportPhase } from './stage-archive';

export interface RunningImport {
  readonly status: ImportPhase | 'cancelling';
  readonly fileName: string;
  readonly percent: number;
}

export interface OfflineMapsState {
  readonly maps: readonly OfflineMap[];
  readonly mapImport: { readonly status: 'idle' } | RunningImport;
}

export interface OfflineMapsStore {
  readonly store: StoreApi<OfflineMapsState>;
  /** Resolves with `null` if the import is cancelled or another one runs. */
  readonly importArchive: (
    archive: ArchiveSource
  ) => AppResult<OfflineMap | null>;
  readonly pickAndImportArchive: () => AppResult<OfflineMap | null>;
  readonly cancelImport: () => void;
  readonly saveMap: (map: OfflineMap) => AppResult;
  readonly flipRows: (map: OfflineMap) => AppResult;
  readonly deleteMap: (map: OfflineMap) => AppResult;
}

export async function createOfflineMapsStore(
  dependencies: MapFileDependencies
): Promise<OfflineMapsStore> {
  const { storage, repository } = dependencies;
  const initialMaps = await repository.listMaps();
  const store = createStore<OfflineMapsState>(() => ({
    maps: initialMaps,
    mapImport: { status: 'idle' },
  }));
  // Deleting many tiles is slow, so only an import waits for it.
  const initialCleanup = Promise.allSettled([
    deleteUnregisteredFiles(dependencies),
  ]);
  let importController: AbortController | null = null;

  async function reloadMaps(): Promise<void> {
    store.setState({ maps: await repository.listMaps() });
  }

  function writeAndReload(write: () => Promise<void>): AppResult {
    return catchAsError('error.saveFailed', async () => {
      await write();
      await reloadMaps();
    });
  }

  function setProgress(status: ImportPhase, fraction: number): void {
    const { mapImport } = store.getState();
    const percent = Math.floor(fraction * 100);
    if (mapImport.status === 'idle' || mapImport.status === 'cancelling')
      return;
    if (status !== mapImport.status || percent > mapImport.percent) {
      store.setState({
        mapImport: { ...mapImport, status, percent },
      });
    }
  }

  async function importArchive(
    archive: ArchiveSource
  ): AppResult<OfflineMap | null> {
    if (importController !== null) return ok(null);
    importController = new AbortController();
    store.setState({
      mapImport: { status: 'checking', fileName: archive.name, percent: 0 },
    });

    await initialCleanup;
    const result = await installMap(dependencies, {
      archive,
      signal: importController.signal,
      onProgress: setProgress,
    });
    const reloadResult = await catchAsError('error.saveFailed', reloadMaps);

    importController = null;
    store.setState({ mapImport: { status: 'idle' } });
    return reloadResult.andThen(() => result);
  }

  function saveMap(map: OfflineMap): AppResult {
    return writeAndReload(() => repository.saveMap(map));
  }

  return {
    store,
    importArchive,
    saveMap,
    pickAndImportArchive: async () => {
      const archive = await catchAsError(
        'offlineMaps.error.unreadableFile',
        () => storage.pickArchive()
      );
      if (archive.isErr()) return err(archive.error);
      return archive.value === null ? ok(null) : importArchive(archive.value);
    },
    cancelImport: () => {
      const { mapImport } = store.getState();
      if (mapImport.status === 'idle') return;
      store.setState({ mapImport: { ...mapImport, status: 'cancelling' } });
      importController?.abort();
    },
    flipRows: (map) =>
      saveMap({
        ...map,
        rowOrder: map.rowOrder === 'xyz' ? 'tms' : 'xyz',
        bounds: flipBoundsRows(map.bounds),
      }),
    deleteMap: async (map) => {
      const result = await writeAndReload(() => repository.deleteMap(map.id));
      if (result.isErr()) return result;
      return catchAsError('error.unexpected', () =>
        storage.deletePath(map.path)
      );
    },
  };
}
