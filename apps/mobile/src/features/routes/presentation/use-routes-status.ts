import { formatCount, t } from '@/core/i18n/translate';

import { hasRoute, isGuiding } from '../domain/guidance';
import { useGuidanceState, useRoutesState } from './routes-context';

/** Returns the status line of the menu's Routes item. */
export function useRoutesStatus(): string {
  const routeCount = useRoutesState((state) => state.routesById.size);
  const isNavigating = useGuidanceState(
    ({ guidance }) =>
      guidance !== null && isGuiding(guidance) && hasRoute(guidance)
  );

  if (isNavigating) return t('routes.navigating');
  if (routeCount === 0) return t('routes.none');
  return formatCount('routes.count', routeCount);
}
