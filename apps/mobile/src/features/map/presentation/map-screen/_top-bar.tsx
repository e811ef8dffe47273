import { spacing } from '@northing/design';
import Layers from 'lucide-react-native/icons/layers';
import MenuIcon from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/core/components/icon-button';
import { Panel } from '@/core/components/panel';
import { t } from '@/core/i18n/translate';
import { ConnectionChip } from '@/features/group/presentation/connection-chip';

import { useMapFeature } from '../map-context';

export function TopBar(): ReactNode {
  const { setOverlay } = useMapFeature();
  return (
    <View style={styles.bar}>
      <Panel>
        <IconButton
          variant="map"
          icon={MenuIcon}
          label={t('menu.title')}
          onPress={() => setOverlay('menu')}
        />
      </Panel>
      <ConnectionChip />
      <Panel style={styles.trailing}>
        <IconButton
          variant="map"
          icon={Layers}
          label={t('map.layers')}
          onPress={() => setOverlay('layers')}
        />
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  trailing: { marginLeft: 'auto' },
});
