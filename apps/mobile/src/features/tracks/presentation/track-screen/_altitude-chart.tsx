import { sizes, spacing } from '@northing/design';
import { formatDistance } from '@northing/geo';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Polygon, Polyline, Svg } from 'react-native-svg';

import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/theme-context';
import { useSetting } from '@/features/settings/presentation/settings-context';

import type { AltitudeProfile } from '../../domain/altitude-profile';

const CHART_HEIGHT_DP = 140;
const FILL_OPACITY = 0.14;
const AXIS_FRACTIONS = [0, 0.5, 1];

/** Keeps GPS noise on level ground from filling the chart's height. */
const MIN_ALTITUDE_RANGE_M = 50;

export function AltitudeChart({
  profile,
}: {
  readonly profile: AltitudeProfile;
}): ReactNode {
  const palette = usePalette();
  const units = useSetting('units');
  const [width, setWidth] = useState(0);
  const linePoints = projectSamples(profile, width);

  return (
    <View
      accessible
      role="img"
      aria-label={t('tracks.altitude.chart')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={CHART_HEIGHT_DP}>
        <Polygon
          points={`0,${CHART_HEIGHT_DP} ${linePoints} ${width},${CHART_HEIGHT_DP}`}
          fill={palette.track}
          fillOpacity={FILL_OPACITY}
        />
        <Polyline
          points={linePoints}
          fill="none"
          stroke={palette.track}
          strokeWidth={sizes.outline}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.axis}>
        {AXIS_FRACTIONS.map((fraction) => (
          <Text key={fraction} variant="caption" color="secondaryText">
            {formatDistance(profile.distanceM * fraction, units)}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** Returns the samples as the `points` attribute of an SVG shape. */
function projectSamples(profile: AltitudeProfile, width: number): string {
  const { samples, minAltitudeM, maxAltitudeM } = profile;
  const rangeM = Math.max(maxAltitudeM - minAltitudeM, MIN_ALTITUDE_RANGE_M);
  const baselineY = CHART_HEIGHT_DP - spacing.lg;

  return samples
    .map(({ distanceM, altitudeM }) => {
      const x = (distanceM / profile.distanceM) * width;
      const heightFraction = (altitudeM - minAltitudeM) / rangeM;
      const y = baselineY - heightFraction * (baselineY - spacing.xs);
      return `${x.toFixed(1)},${y.toFixed(1)}`;
    })
    .join(' ');
}

const styles = StyleSheet.create({
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
});
