import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '@/core/create-task-queue';
import { type AppResult, catchAsError } from '@/core/errors/app-error';
import {
  createStoredValue,
  type KeyValueStorage,
} from '@/core/storage/stored-value';

import { type Settings, settingsSchema } from './domain/settings';

export interface SettingsFeature {
  readonly store: StoreApi<Settings>;
  /** Applies `changes` once they are stored. */
  readonly updateSettings: (changes: Partial<Settings>) => AppResult;
}

interface SettingsDependencies {
  readonly keyValueStorage: KeyValueStorage;
}

export async function createSettingsFeature({
  keyValueStorage,
}: SettingsDependencies): Promise<SettingsFeature> {
  const storedSettings = createStoredValue(keyValueStorage, {
    key: 'settings.v1',
    schema: settingsSchema,
    defaultValue: settingsSchema.parse({}),
  });
  const initialSettings = await storedSettings.read();
  const store = createStore<Settings>(() => initialSettings);
  const enqueue = createTaskQueue();

  async function writeChanges(changes: Partial<Settings>): Promise<void> {
    await storedSettings.write({ ...store.getState(), ...changes });
    store.setState(changes);
  }

  return {
    store,
    updateSettings: (changes) =>
      catchAsError('error.saveFailed', () =>
        enqueue(() => writeChanges(changes))
      ),
  };
}
