import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type AppResult, catchAsError } from '@/core/errors/app-error';
import {
  createStoredValue,
  type KeyValueStorage,
} from '@/core/storage/stored-value';

import type { ImportReader } from './domain/import-reader';
import {
  createImportSources,
  type ImportSources,
} from './domain/import-sources';
import { createImportStore, type ImportStore } from './domain/import-store';
import type { MessageComposer } from './domain/message-composer';
import type { ImportTargets } from './domain/write-import';

export interface SharingState {
  /** The objects, routes and tracks that are selected on the Share screen. */
  readonly selectedIds: ReadonlySet<string>;
  /** The name in a position message. Empty until the user enters one. */
  readonly senderName: string;
}

export interface SharingFeature {
  readonly store: StoreApi<SharingState>;
  readonly composer: MessageComposer;
  readonly importer: ImportStore & ImportSources;
  readonly selectItems: (ids: Iterable<string>) => void;
  readonly setSenderName: (name: string) => AppResult;
}

interface SharingDependencies extends ImportTargets {
  readonly importReader: ImportReader;
  readonly keyValueStorage: KeyValueStorage;
  readonly messageComposer: MessageComposer;
}

export async function createSharingFeature(
  dependencies: SharingDependencies
): Promise<SharingFeature> {
  const { importReader, keyValueStorage, messageComposer } = dependencies;
  const storedName = createStoredValue(keyValueStorage, {
    key: 'senderName.v1',
    schema: z.string(),
    defaultValue: '',
  });
  const initialName = await storedName.read();
  const store = createStore<SharingState>(() => ({
    selectedIds: new Set(),
    senderName: initialName,
  }));
  const importStore = createImportStore(dependencies);

  return {
    store,
    composer: messageComposer,
    importer: {
      ...importStore,
      ...createImportSources(importReader, importStore),
    },
    selectItems: (ids) => store.setState({ selectedIds: new Set(ids) }),
    setSenderName: (senderName) => {
      store.setState({ senderName });
      return catchAsError('error.saveFailed', () =>
        storedName.write(senderName)
      );
    },
  };
}
