import { spacing } from '@northing/design';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/core/components/button';
import { SectionLabel } from '@/core/components/section-label';
import { SegmentedControl } from '@/core/components/segmented-control';
import { Sheet } from '@/core/components/sheet';
import { t } from '@/core/i18n/translate';
import { OfflineMapSwitch } from '@/features/offline-maps/presentation/offline-map-switch';
import { useOfflineMapsState } from '@/features/offline-maps/presentation/offline-maps-context';
import { BASE_LAYERS } from '@/features/settings/domain/settings';
import {
  useSetting,
  useUpdateSettings,
} from '@/features/settings/presentation/settings-context';

import { LayerToggles } from './_layer-toggles';

export function LayersSheet({
  onClose,
}: {
  readonly onClose: () => void;
}): ReactNode {
  const baseLayer = useSetting('baseLayer');
  const updateSettings = useUpdateSettings();
  const maps = useOfflineMapsState((state) => state.maps);

  return (
    <Sheet title={t('map.layers')} onClose={onClose}>
      <SectionLabel text={t('map.overlays')} />
      <LayerToggles />
      <SectionLabel text={t('map.onlineMap')} />
      <SegmentedControl
        label={t('map.onlineMap')}
        values={BASE_LAYERS}
        selectedValue={baseLayer}
        getLabel={(value) => t(`map.baseLayer.${value}`)}
        onChange={(value) => updateSettings({ baseLayer: value })}
      />
      <SectionLabel text={t('map.offlineMap')} />
      {maps.length > 0 && (
        <View style={{ marginHorizontal: -spacing.lg }}>
          {maps.map((map) => (
            <OfflineMapSwitch key={map.id} map={map} />
          ))}
        </View>
      )}
      <Button
        variant="secondary"
        label={t(maps.length > 0 ? 'map.manageOfflineMaps' : 'offlineMaps.add')}
        onPress={() => {
          onClose();
          router.navigate('/offline-maps');
        }}
      />
    </Sheet>
  );
}
