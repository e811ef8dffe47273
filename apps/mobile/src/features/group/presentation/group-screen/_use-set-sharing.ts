import { useCore } from '@/core/core-context';
import { useLocationFeature } from '@/features/location/presentation/location-context';

import { useGroupFeature } from '../group-context';

/** Turning sharing on first asks for location access. */
export function useSetSharing(): (isSharing: boolean) => Promise<void> {
  const { toasts } = useCore();
  const { setSharing } = useGroupFeature();
  const { ensureAccess } = useLocationFeature();

  return async (isSharing) => {
    if (isSharing && !(await ensureAccess('position-sharing'))) return;
    toasts.reportFailure(setSharing(isSharing));
  };
}
