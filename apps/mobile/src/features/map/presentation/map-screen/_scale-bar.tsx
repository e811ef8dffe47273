import { sizes, spacing } from '@northing/design';
import { calculateScaleBar } from '@northing/geo';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/theme-context';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { useCameraState } from '../map-context';

const MAX_BAR_WIDTH_DP = 110;

/** In a smaller area, the bar would cover the controls above or beside it. */
const MIN_AREA_SIZE = { width: 56, height: 24 };

/** Takes the part of the map area that the buttons leave free. */
export function ScaleBar(): ReactNode {
  const [area, setArea] = useState({ width: Infinity, height: Infinity });

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
    >
      {area.width >= MIN_AREA_SIZE.width &&
        area.height >= MIN_AREA_SIZE.height && (
          <Bar
            maxWidthDp={Math.min(MAX_BAR_WIDTH_DP, area.width - spacing.lg)}
          />
        )}
    </View>
  );
}

function Bar({ maxWidthDp }: { readonly maxWidthDp: number }): ReactNode {
  const { mapLine, mapHalo } = usePalette();
  const units = useSetting('units');
  const camera = useCameraState((state) => state.camera);
  const { label, widthDp } = calculateScaleBar(camera, { maxWidthDp, units });

  return (
    <View
      accessible
      aria-label={t('map.scale', { length: label })}
      style={[styles.backing, { backgroundColor: mapHalo }]}
    >
      <Text variant="label" color="mapLine">
        {label}
      </Text>
      <View style={[styles.bar, { width: widthDp, borderColor: mapLine }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  backing: {
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
  },
  bar: {
    height: spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: spacing.xs,
    borderWidth: sizes.outline,
    borderTopWidth: 0,
  },
});
