import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/core/use-required-context';

import type { RangeFinderFeature } from '../create-range-finder-feature';
import type { RangeFinderState } from '../domain/range-finder-state';

export const RangeFinderContext = createContext<RangeFinderFeature | null>(
  null
);

export function useRangeFinderFeature(): RangeFinderFeature {
  return useRequiredContext(RangeFinderContext);
}

export function useRangeFinderState<T>(
  selector: (state: RangeFinderState) => T
): T {
  return useStore(useRangeFinderFeature().store, selector);
}
