import type { Fix } from '@/features/location/domain/fix';
import { useLocationState } from '@/features/location/presentation/location-context';

import { useCameraState } from '../map-context';

/** Returns the fix that the bottom bar shows, or `null` for the map centre. */
export function useDisplayedFix(): Fix | null {
  const isFollowing = useCameraState((state) => state.isFollowing);
  return useLocationState(({ fix }) => (isFollowing ? fix : null));
}
