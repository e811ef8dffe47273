import type { Route } from '@northing/protocol';

import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';

import { type Guidance, isActiveSource } from '../domain/guidance';
import { useRoutesFeature } from './routes-context';

/** Returns a function that deletes `route` and offers Undo. */
export function useDeleteRoute(): (route: Route) => Promise<void> {
  const { toasts } = useCore();
  const { deleteRoute, saveRoute, guidanceController } = useRoutesFeature();

  async function restoreRoute(
    route: Route,
    guidance: Guidance | null
  ): Promise<void> {
    const result = await saveRoute(route);
    if (result.isErr()) toasts.showError(result.error);
    else if (guidance) await guidanceController.startGuidance(guidance);
  }

  return async (route) => {
    const { guidance } = guidanceController.store.getState();
    const endedGuidance = isActiveSource(guidance, route.id) ? guidance : null;
    const textKey = endedGuidance
      ? 'routes.deletedWhileGuiding'
      : 'routes.deleted';

    const result = await deleteRoute(route.id);
    result.match(
      () =>
        toasts.showMessage(t(textKey, { name: route.name }), {
          label: t('common.undo'),
          onPress: () => void restoreRoute(route, endedGuidance),
        }),
      toasts.showError
    );
  };
}
