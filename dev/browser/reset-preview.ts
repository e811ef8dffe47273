import { deleteDatabaseAsync } from 'expo-sqlite';
import { clear as clearFiles } from 'idb-keyval';

import { DATABASE_NAME } from '@/core/database/open-sqlite-connection';

import { simulatorStore } from './simulator-store';

const PENDING_RESET_KEY = 'pendingReset';

/** Reloads first, because an open database cannot be deleted. */
export function resetPreview(target: 'demo' | 'fresh-install'): void {
  localStorage.setItem(PENDING_RESET_KEY, target);
  location.assign('/');
}

export async function applyPendingReset(): Promise<void> {
  const target = localStorage.getItem(PENDING_RESET_KEY);
  if (target === null) return;

  localStorage.clear();
  await clearFiles();
  await deleteDatabaseAsync(DATABASE_NAME);
  simulatorStore.setState(simulatorStore.getInitialState());
  if (target === 'fresh-install') {
    simulatorStore.setState({
      access: 'undetermined',
      isDemoMapPending: false,
    });
  }
}
