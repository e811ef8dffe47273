import { spacing, typeScale } from '@northing/design';
import type { MgrsGridLabel } from '@northing/geo';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/theme-context';

import { useMapFeature } from '../map-context';
import { MARKER_Z_INDEX } from './marker-order';

const HEIGHT = typeScale.label.lineHeight + 2;

/** A native marker needs its size before layout, so the width is an estimate. */
const CHARACTER_WIDTH = 8;

export function GridLabelMarker({
  kind,
  text,
  position,
}: MgrsGridLabel): ReactNode {
  const { Marker } = useMapFeature().engine;
  const { panel } = usePalette();
  const isLineLabel = kind === 'easting' || kind === 'northing';
  const visibleText = isLineLabel
    ? t(`map.grid.${kind}.short`, { text })
    : text;
  // A new element would redraw the native marker on every camera move.
  const content = useMemo(
    () => (
      <View style={[styles.label, { backgroundColor: panel }]}>
        <Text
          variant="label"
          allowFontScaling={false}
          numberOfLines={1}
          isTabular
        >
          {visibleText}
        </Text>
      </View>
    ),
    [panel, visibleText]
  );

  return (
    <Marker
      position={position}
      label={t(`map.grid.${kind}`, { text })}
      width={visibleText.length * CHARACTER_WIDTH + spacing.md}
      height={HEIGHT}
      anchorY={HEIGHT / 2}
      zIndex={MARKER_Z_INDEX.gridLabel}
    >
      {content}
    </Marker>
  );
}

const styles = StyleSheet.create({
  label: {
    alignItems: 'center',
    justifyContent: 'center',
    height: HEIGHT,
    borderRadius: spacing.xs,
  },
});
