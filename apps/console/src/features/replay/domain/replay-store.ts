import { createStore, type StoreApi } from 'zustand/vanilla';

export const PERIODS_HOURS = [1, 6, 24, 168, 720] as const;
export const REPLAY_SPEEDS = [1, 10, 60, 300] as const;
export type PeriodHours = (typeof PERIODS_HOURS)[number];

export interface Playback {
  readonly timeMs: number;
  /** The time at which the replay was opened. Reaching it returns to live. */
  readonly endMs: number;
  readonly isPlaying: boolean;
}

export interface ReplayState {
  /** `null` while the map is live. */
  readonly playback: Playback | null;
  readonly periodHours: PeriodHours;
  readonly speed: (typeof REPLAY_SPEEDS)[number];
  readonly seekTo: (timeMs: number) => void;
  readonly setPlaying: (isPlaying: boolean) => void;
}

export type ReplayStore = StoreApi<ReplayState>;

export function createReplayStore(getNowMs: () => number): ReplayStore {
  return createStore<ReplayState>((setState, getState) => ({
    playback: null,
    periodHours: 6,
    speed: 60,
    seekTo: (timeMs) => {
      const { endMs = getNowMs(), isPlaying = false } =
        getState().playback ?? {};
      setState({
        playback: timeMs < endMs ? { timeMs, endMs, isPlaying } : null,
      });
    },
    setPlaying: (isPlaying) =>
      setState(({ playback }) => ({
        playback: playback && { ...playback, isPlaying },
      })),
  }));
}
