import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/core/use-required-context';

import type { LicenceFeature } from '../create-licence-feature';
import { selectLimits, type TierLimits } from '../domain/tier-limits';

export const LicenceContext = createContext<LicenceFeature | null>(null);

export function useLicenceFeature(): LicenceFeature {
  return useRequiredContext(LicenceContext);
}

export function useLimits(): TierLimits {
  return useStore(useLicenceFeature().store, selectLimits);
}

export function useIsLicensed(): boolean {
  return useStore(useLicenceFeature().store, ({ full }) => full);
}
