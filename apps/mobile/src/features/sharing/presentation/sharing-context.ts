import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/core/use-required-context';

import type { SharingFeature, SharingState } from '../create-sharing-feature';
import type { ImportState } from '../domain/import-state';

export const SharingContext = createContext<SharingFeature | null>(null);

export function useSharingFeature(): SharingFeature {
  return useRequiredContext(SharingContext);
}

export function useSharingState<T>(selector: (state: SharingState) => T): T {
  return useStore(useSharingFeature().store, selector);
}

export function useImportState<T>(selector: (state: ImportState) => T): T {
  return useStore(useSharingFeature().importer.store, selector);
}
