import { createContext } from 'react';
import { useStore } from 'zustand';

import { useCore } from '@/core/core-context';
import { useRequiredContext } from '@/core/use-required-context';

import type { SettingsFeature } from '../create-settings-feature';
import type { Settings } from '../domain/settings';

export const SettingsContext = createContext<SettingsFeature | null>(null);

export function useSetting<Name extends keyof Settings>(
  name: Name
): Settings[Name] {
  const { store } = useRequiredContext(SettingsContext);
  return useStore(store, (settings) => settings[name]);
}

/** Returns a function that stores changes and reports a failure as a toast. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { updateSettings } = useRequiredContext(SettingsContext);
  const { toasts } = useCore();
  return (changes) => toasts.reportFailure(updateSettings(changes));
}
