import { MAX_OVERLAY_FONT_SCALE, sizes, spacing } from '@northing/design';
import { formatDistance, formatShortLength } from '@northing/geo';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Polygon, Polyline, Svg } from 'react-native-svg';

import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { MaxFontScaleContext } from '@/core/theme/font-scale';
import { usePalette } from '@/core/theme/theme-context';
import { useSetting } from '@/features/settings/presentation/settings-context';

import type { AltitudeProfile } from '../../domain/altitude-profile';

const CHART_HEIGHT_DP = 140;
const TOP_Y = sizes.outline;
/** The lowest altitude, which leaves room for its label below. */
const BASELINE_Y = CHART_HEIGHT_DP - spacing.xl;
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
      <MaxFontScaleContext value={MAX_OVERLAY_FONT_SCALE}>
        <Text variant="caption" color="secondaryText">
          {formatShortLength(getTopAltitudeM(profile), units)}
        </Text>
        <View>
          <Svg width="100%" height={CHART_HEIGHT_DP}>
            {[TOP_Y, BASELINE_Y].map((y) => (
              <Line
                key={y}
                x1={0}
                x2={width}
                y1={y}
                y2={y}
                stroke={palette.divider}
              />
            ))}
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
          <Text
            variant="caption"
            color="secondaryText"
            style={styles.baselineLabel}
          >
            {formatShortLength(profile.minAltitudeM, units)}
          </Text>
        </View>
        <View style={styles.axis}>
          {AXIS_FRACTIONS.map((fraction) => (
            <Text key={fraction} variant="caption" color="secondaryText">
              {formatDistance(profile.distanceM * fraction, units)}
            </Text>
          ))}
        </View>
      </MaxFontScaleContext>
    </View>
  );
}

function getTopAltitudeM({
  minAltitudeM,
  maxAltitudeM,
}: AltitudeProfile): number {
  return Math.max(maxAltitudeM, minAltitudeM + MIN_ALTITUDE_RANGE_M);
}

/** Returns the samples as the `points` attribute of an SVG shape. */
function projectSamples(profile: AltitudeProfile, width: number): string {
  const { samples, minAltitudeM } = profile;
  const rangeM = getTopAltitudeM(profile) - minAltitudeM;

  return samples
    .map(({ distanceM, altitudeM }) => {
      const x = (distanceM / profile.distanceM) * width;
      const heightFraction = (altitudeM - minAltitudeM) / rangeM;
      const y = BASELINE_Y - heightFraction * (BASELINE_Y - TOP_Y);
      return `${x.toFixed(1)},${y.toFixed(1)}`;
    })
    .join(' ');
}

const styles = StyleSheet.create({
  baselineLabel: {
    position: 'absolute',
    top: BASELINE_Y + sizes.outline,
    left: spacing.xs,
  },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
});
