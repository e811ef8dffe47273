import type { Guidance } from './guidance';

export type GuidanceSignal = 'reached' | 'overshot';

export interface GuidanceHaptics {
  /** Also works while the app is in the background. */
  playSignal(signal: GuidanceSignal): Promise<void>;
}

/** Returns the signal for a fix that turned `previous` into `next`. */
export function selectSignal(
  previous: Guidance,
  next: Guidance
): GuidanceSignal | null {
  if (next.targetIndex !== previous.targetIndex) return 'reached';
  if (next.status === previous.status) return null;
  if (next.status === 'arrived') return 'reached';
  return next.status === 'overshot' ? 'overshot' : null;
}
