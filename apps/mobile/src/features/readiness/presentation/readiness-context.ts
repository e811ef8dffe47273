import { createContext } from 'react';

import { useRequiredContext } from '@/core/use-required-context';

import type { ReadinessFeature } from '../create-readiness-feature';

export const ReadinessContext = createContext<ReadinessFeature | null>(null);

export function useReadinessFeature(): ReadinessFeature {
  return useRequiredContext(ReadinessContext);
}
