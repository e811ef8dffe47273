import { spacing } from '@northing/design';
import type { Route } from '@northing/protocol';
import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import RouteIcon from 'lucide-react-native/icons/route';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/core/components/badge';
import { Button } from '@/core/components/button';
import { ListRow } from '@/core/components/list-row';
import { t } from '@/core/i18n/translate';
import { openShareScreen } from '@/core/navigation/open-share-screen';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { isActiveSource } from '../../domain/guidance';
import { formatRouteSummary } from '../route-text';
import { useGuidanceState, useRoutesFeature } from '../routes-context';
import { useOpenRoute } from '../use-open-route';

export function RouteRow({ route }: { readonly route: Route }): ReactNode {
  const summary = formatRouteSummary(route.waypoints, useSetting('units'));
  const openRoute = useOpenRoute();
  const { followRoute } = useRoutesFeature().guidanceController;
  const isActive = useGuidanceState(({ guidance }) =>
    isActiveSource(guidance, route.id)
  );

  async function startNavigation(): Promise<void> {
    if (await followRoute(route)) router.dismissTo('/');
  }

  return (
    <>
      <ListRow
        leading={<IconBadge icon={RouteIcon} color="route" />}
        title={route.name}
        subtitle={isActive ? `${t('routes.navigating')} · ${summary}` : summary}
        onPress={() => openRoute(route)}
      />
      <View style={styles.actions}>
        <Button
          variant="plain"
          icon={Navigation}
          label={t(isActive ? 'routes.continue' : 'routes.navigate')}
          accessibleName={t(
            isActive ? 'routes.continueRoute' : 'routes.navigateRoute',
            { name: route.name }
          )}
          onPress={startNavigation}
          style={styles.action}
        />
        <Button
          variant="plain"
          icon={ShareIcon}
          label={t('share.title')}
          accessibleName={t('share.shareItem', { name: route.name })}
          onPress={() => openShareScreen(route.id)}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -spacing.xs },
  action: { flexGrow: 1 },
});
