import { spacing } from '@northing/design';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import RouteIcon from 'lucide-react-native/icons/route';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/core/components/button';
import { CardSegment } from '@/core/components/card';
import { EmptyState } from '@/core/components/empty-state';
import { Screen, ScrollScreen } from '@/core/components/screen';
import { SwipeToDelete } from '@/core/components/swipe-to-delete';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';

import { useRoutesFeature, useRoutesState } from '../routes-context';
import { useDeleteRoute } from '../use-delete-route';
import { RouteRow } from './_route-row';

export function RoutesScreen(): ReactNode {
  const { toasts } = useCore();
  const { openNewRoute } = useRoutesFeature().planner;
  const deleteRoute = useDeleteRoute();
  const routesById = useRoutesState((state) => state.routesById);
  const routes = useMemo(
    () =>
      [...routesById.values()].sort(
        (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)
      ),
    [routesById]
  );
  const newRouteAction = {
    label: t('routes.new'),
    onPress: () =>
      openNewRoute().match(() => router.dismissTo('/'), toasts.showError),
  };

  if (routes.length === 0) {
    return (
      <ScrollScreen title={t('routes.title')}>
        <EmptyState
          icon={RouteIcon}
          title={t('routes.empty.title')}
          message={t('routes.empty.message')}
          action={newRouteAction}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen title={t('routes.title')}>
      <Button icon={Plus} {...newRouteAction} />
      <FlashList
        data={routes}
        keyExtractor={({ id }) => id}
        // The default would keep a restored first route out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <CardSegment index={index} rowCount={routes.length}>
            <SwipeToDelete item={item} onDelete={() => deleteRoute(item)}>
              <RouteRow route={item} />
            </SwipeToDelete>
          </CardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.md, paddingBottom: spacing.xl },
});
