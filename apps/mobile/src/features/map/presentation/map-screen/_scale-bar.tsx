import { sizes, spacing } from '@northing/design';
import { calculateScaleBar } from '@northing/geo';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/theme-context';
import { useActiveOfflineMap } from '@/features/offline-maps/presentation/offline-maps-context';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { useCameraState } from '../map-context';

const MAX_BAR_WIDTH_DP = 110;

/** The scale bar, above the offline map's attribution. */
export function ScaleBar(): ReactNode {
  const { mapLine, mapHalo } = usePalette();
  const units = useSetting('units');
  const attribution = useActiveOfflineMap()?.attribution;
  const camera = useCameraState((state) => state.camera);
  const { label, widthDp } = calculateScaleBar(camera, {
    maxWidthDp: MAX_BAR_WIDTH_DP,
    units,
  });
  const backing = [styles.backing, { backgroundColor: mapHalo }];

  return (
    <View style={styles.container}>
      <View
        accessible
        aria-label={t('map.scale', { length: label })}
        style={backing}
      >
        <Text variant="label" color="mapLine">
          {label}
        </Text>
        <View style={[styles.bar, { width: widthDp, borderColor: mapLine }]} />
      </View>
      {attribution ? (
        <Text variant="fine" color="mapLine" numberOfLines={2} style={backing}>
          {attribution}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // The bottom margin keeps Google's logo uncovered.
  container: {
    flex: 1,
    alignItems: 'flex-start',
    gap: spacing.xs,
    marginBottom: spacing.xl,
    pointerEvents: 'none',
  },
  backing: { paddingHorizontal: spacing.xs, borderRadius: spacing.xs },
  bar: {
    height: spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: spacing.xs,
    borderWidth: sizes.outline,
    borderTopWidth: 0,
  },
});
