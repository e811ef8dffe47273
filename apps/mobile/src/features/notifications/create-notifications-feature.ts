import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type AppResult, catchAsError } from '@/core/errors/app-error';
import {
  createStoredValue,
  type KeyValueStorage,
} from '@/core/storage/stored-value';

import type {
  NotificationPermission,
  NotificationStatus,
} from './domain/notification-permission';

export interface NotificationsState {
  /** `null` until the first check. */
  readonly status: NotificationStatus | null;
  readonly isPromptAnswered: boolean;
}

export interface NotificationsFeature {
  readonly store: StoreApi<NotificationsState>;
  readonly refreshStatus: () => AppResult;
  /** Shows the system's dialog, or the settings if that dialog is blocked. */
  readonly requestPermission: () => AppResult;
  /** The prompt then never opens again. */
  readonly dismissPrompt: () => AppResult;
}

interface NotificationsDependencies {
  readonly keyValueStorage: KeyValueStorage;
  readonly notificationPermission: NotificationPermission;
}

export async function createNotificationsFeature({
  keyValueStorage,
  notificationPermission: permission,
}: NotificationsDependencies): Promise<NotificationsFeature> {
  const storedIsPromptAnswered = createStoredValue(keyValueStorage, {
    key: 'isNotificationPromptAnswered.v1',
    schema: z.boolean(),
    defaultValue: false,
  });
  const isPromptAnswered = await storedIsPromptAnswered.read();
  const store = createStore<NotificationsState>(() => ({
    status: null,
    isPromptAnswered,
  }));

  async function loadStatus(): Promise<void> {
    store.setState({ status: await permission.getStatus() });
  }

  async function requestPermission(): Promise<void> {
    if (store.getState().status === 'blocked') await permission.openSettings();
    else await permission.showSystemDialog();
    await loadStatus();
  }

  return {
    store,
    refreshStatus: () => catchAsError('error.unexpected', loadStatus),
    requestPermission: () =>
      catchAsError('error.unexpected', requestPermission),
    dismissPrompt: () => {
      store.setState({ isPromptAnswered: true });
      return catchAsError('error.saveFailed', () =>
        storedIsPromptAnswered.write(true)
      );
    },
  };
}
