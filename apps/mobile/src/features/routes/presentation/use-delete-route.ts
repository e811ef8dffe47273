import type { Route } from '@northing/protocol';

import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';

import { useRoutesFeature } from './routes-context';

/** Returns a function that deletes `route` and offers Undo. */
export function useDeleteRoute(): (route: Route) => Promise<void> {
  const { toasts } = useCore();
  const { deleteRoute, saveRoute } = useRoutesFeature();

  return async (route) => {
    const result = await deleteRoute(route.id);
    result.match(
      () =>
        toasts.showMessage(t('routes.deleted', { name: route.name }), {
          label: t('common.undo'),
          onPress: () => toasts.reportFailure(saveRoute(route)),
        }),
      toasts.showError
    );
  };
}
