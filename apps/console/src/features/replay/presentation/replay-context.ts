import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../../../core/use-required-context';
import type { Playback, ReplayStore } from '../domain/replay-store';

export const ReplayContext = createContext<ReplayStore | null>(null);

export function useReplayStore(): ReplayStore {
  return useRequiredContext(ReplayContext);
}

export function usePlayback(): Playback | null {
  return useStore(useReplayStore(), ({ playback }) => playback);
}
