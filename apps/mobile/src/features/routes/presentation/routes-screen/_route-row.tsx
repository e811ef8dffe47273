import { spacing } from '@northing/design';
import type { Route } from '@northing/protocol';
import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import RouteIcon from 'lucide-react-native/icons/route';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/core/components/badge';
import { IconButton } from '@/core/components/icon-button';
import { ListRow } from '@/core/components/list-row';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { openShareScreen } from '@/core/navigation/open-share-screen';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { isGuiding } from '../../domain/guidance';
import { formatRouteSummary } from '../route-text';
import { useGuidanceState, useRoutesFeature } from '../routes-context';
import { useOpenRoute } from '../use-open-route';

export function RouteRow({ route }: { readonly route: Route }): ReactNode {
  const units = useSetting('units');
  const openRoute = useOpenRoute();
  const { followRoute } = useRoutesFeature().guidanceController;
  const isActive = useGuidanceState(
    ({ guidance }) => isGuiding(guidance) && guidance?.sourceId === route.id
  );

  async function startNavigation(): Promise<void> {
    if (await followRoute(route)) router.dismissTo('/');
  }

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          leading={<IconBadge icon={RouteIcon} color="route" />}
          title={route.name}
          subtitle={formatRouteSummary(route.waypoints, units)}
          trailing={null}
          onPress={() => openRoute(route)}
        />
      </View>
      <IconButton
        variant="plain"
        icon={ShareIcon}
        color="secondaryText"
        label={t('share.shareItem', { name: route.name })}
        onPress={() => openShareScreen(route.id)}
      />
      {isActive ? (
        <Text variant="label" color="route">
          {t('routes.navigating')}
        </Text>
      ) : (
        <IconButton
          icon={Navigation}
          color="primary"
          label={t('routes.navigateRoute', { name: route.name })}
          onPress={startNavigation}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  summary: { flex: 1, marginRight: -spacing.md },
});
