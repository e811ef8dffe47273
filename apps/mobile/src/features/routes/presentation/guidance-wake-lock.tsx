import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

import { isGuiding } from '../domain/guidance';
import { useGuidanceState } from './routes-context';

/** Keeps the screen on, whichever screen is open, until guidance ends. */
export function GuidanceWakeLock(): ReactNode {
  const isActive = useGuidanceState(({ guidance }) => isGuiding(guidance));
  return isActive ? <WakeLock /> : null;
}

function WakeLock(): ReactNode {
  // Android rejects the release if its activity is already destroyed.
  useKeepAwake('guidance', { suppressDeactivateWarnings: true });
  return null;
}
