import { spacing } from '@northing/design';
import { formatCoordinate, type LatLon } from '@northing/geo';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { Divider } from '@/core/components/divider';
import { LabeledValue } from '@/core/components/labeled-value';
import { Notice } from '@/core/components/notice';
import { useCore } from '@/core/core-context';
import { preventAngleWrapping } from '@/core/i18n/prevent-angle-wrapping';
import { t } from '@/core/i18n/translate';
import { showOnMap } from '@/core/navigation/show-on-map';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';
import { useSetting } from '@/features/settings/presentation/settings-context';

import type { OfflineMap } from '../../domain/offline-map';
import { OfflineMapSwitch } from '../offline-map-switch';
import { useOfflineMapsFeature } from '../offline-maps-context';
import { DeleteMapButton } from './_delete-map-button';

export function OfflineMapCard({
  map,
}: {
  readonly map: OfflineMap;
}): ReactNode {
  const { toasts } = useCore();
  const { saveMap, flipRows } = useOfflineMapsFeature();
  const coordFormat = useSetting('coordFormat');
  const formatCorner = (corner: LatLon) =>
    preventAngleWrapping(formatCoordinate(corner, coordFormat));
  const { n, s, e, w } = map.bounds;
  const { submit: activateAndShow } = useResultMutation({
    run: () => saveMap({ ...map, active: true }),
    onSuccess: () => showOnMap({ bounds: map.bounds, minZoom: map.minZoom }),
  });

  return (
    <Card>
      <OfflineMapSwitch map={map} />
      <Divider />
      <View style={styles.details}>
        <View style={styles.corners}>
          <LabeledValue
            label={t('offlineMaps.northWest')}
            value={formatCorner({ lat: n, lon: w })}
          />
          <LabeledValue
            label={t('offlineMaps.southEast')}
            value={formatCorner({ lat: s, lon: e })}
          />
        </View>
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={t('offlineMaps.show')}
            onPress={activateAndShow}
            style={styles.showButton}
          />
          <DeleteMapButton map={map} />
        </View>
      </View>
      {!map.isRowOrderStated && (
        <>
          <Divider />
          <Notice
            icon={ArrowDownUp}
            color="secondaryText"
            message={t('offlineMaps.flipRowsHint')}
            action={{
              label: t('offlineMaps.flipRows'),
              onPress: () => toasts.reportFailure(flipRows(map)),
            }}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, padding: spacing.lg },
  corners: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    rowGap: spacing.sm,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  showButton: { flex: 1 },
});
