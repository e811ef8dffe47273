import { createContext } from 'react';
import { useStore } from 'zustand';

import type { CoreServices } from './create-core';
import type { Settings } from './settings-store';
import { useRequiredContext } from './use-required-context';

export const CoreContext = createContext<CoreServices | null>(null);

export function useCore(): CoreServices {
  return useRequiredContext(CoreContext);
}

export function useSettings(): Settings {
  return useStore(useCore().settingsStore);
}
