import { spacing } from '@northing/design';
import MenuIcon from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/core/components/icon-button';
import { Panel } from '@/core/components/panel';
import { t } from '@/core/i18n/translate';
import { ConnectionChip } from '@/features/group/presentation/connection-chip';
import { EmergencyButton } from '@/features/group/presentation/emergency-controls';

import { useMapFeature } from '../map-context';
import { LayersButton, useIsLayersButtonInTopBar } from './_layers-button';

export function TopBar(): ReactNode {
  const { setOverlay } = useMapFeature();
  const hasLayersButton = useIsLayersButtonInTopBar();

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
      <View style={[styles.bar, styles.trailing]}>
        {hasLayersButton && (
          <Panel>
            <LayersButton />
          </Panel>
        )}
        <EmergencyButton />
      </View>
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
