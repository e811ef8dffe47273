import { radius, sizes, spacing, typeScale } from '@northing/design';
import type { LatLon } from '@northing/geo';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/core/components/text';
import { usePalette } from '@/core/theme/theme-context';

import { useMapFeature } from '../map-context';

const LABEL_HEIGHT = typeScale.label.lineHeight + spacing.xs;
const MARKER_HEIGHT = sizes.marker + sizes.outline + LABEL_HEIGHT;

// A native marker needs its size before layout, so the width is an estimate.
const NAME_CHARACTER_WIDTH = 9;
const DETAIL_WIDTH = 44;
const MAX_MARKER_WIDTH = 168;

interface LabeledMarkerProps {
  readonly position: LatLon;
  readonly name: string;
  /** Follows the name, in at most six characters. */
  readonly detail?: string;
  readonly zIndex: number;
  readonly onPress?: () => void;
  readonly onDragEnd?: (position: LatLon) => void;
  /** A `marker` badge, which is centred on `position`. */
  readonly children: ReactNode;
}

export function LabeledMarker({
  name,
  detail,
  children,
  ...markerProps
}: LabeledMarkerProps): ReactNode {
  const { Marker } = useMapFeature().engine;
  const { card } = usePalette();
  const textWidth =
    name.length * NAME_CHARACTER_WIDTH + (detail ? DETAIL_WIDTH : 0);

  return (
    <Marker
      {...markerProps}
      label={detail ? `${name}, ${detail}` : name}
      width={Math.min(
        MAX_MARKER_WIDTH,
        Math.max(sizes.touchTarget, textWidth + spacing.xl)
      )}
      height={MARKER_HEIGHT}
      anchorY={sizes.marker / 2}
    >
      <View style={styles.marker}>
        {children}
        <View style={[styles.label, { backgroundColor: card }]}>
          <Text
            variant="label"
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.name}
          >
            {name}
          </Text>
          {detail !== undefined && (
            <Text
              variant="caption"
              color="secondaryText"
              allowFontScaling={false}
              isTabular
            >
              {detail}
            </Text>
          )}
        </View>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', gap: sizes.outline },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    height: LABEL_HEIGHT,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.round,
  },
  name: { flexShrink: 1 },
});
