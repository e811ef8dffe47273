import { radius, sizes } from '@northing/design';
import { calculateBearingDeg, normalizeAngleDeg } from '@northing/geo';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/theme-context';
import {
  useFreshFix,
  useLocationState,
} from '@/features/location/presentation/location-context';

import { getTarget, type Guidance } from '../../domain/guidance';

/** Points at the target. Without a heading or a course, it marks north as up. */
export function DirectionArrow({
  guidance,
}: {
  readonly guidance: Guidance;
}): ReactNode {
  const { route, stale } = usePalette();
  const fix = useFreshFix();
  const compassHeadingDeg = useLocationState((state) => state.headingDeg);
  if (fix === null) {
    return (
      <View style={[styles.circle, { backgroundColor: stale }]}>
        <Icon icon={Satellite} color="onStale" />
      </View>
    );
  }

  const headingDeg = compassHeadingDeg ?? fix.courseDeg;
  const isNorthUp = headingDeg === null;
  const bearingDeg = calculateBearingDeg(fix, getTarget(guidance));
  const turnDeg = normalizeAngleDeg(Math.round(bearingDeg - (headingDeg ?? 0)));

  return (
    <View
      accessible
      role="img"
      aria-label={isNorthUp ? t('guidance.arrow.northUp') : formatTurn(turnDeg)}
      style={[styles.circle, { backgroundColor: route }]}
    >
      {isNorthUp && (
        <Text variant="label" color="onAccent" allowFontScaling={false}>
          {t('guidance.arrow.north')}
        </Text>
      )}
      <View style={{ transform: [{ rotate: `${turnDeg}deg` }] }}>
        <Icon
          icon={ArrowUp}
          color="onAccent"
          size={isNorthUp ? sizes.icon : sizes.largeIcon}
        />
      </View>
    </View>
  );
}

function formatTurn(turnDeg: number): string {
  return turnDeg > 180
    ? t('guidance.arrow.left', { angle: 360 - turnDeg })
    : t('guidance.arrow.right', { angle: turnDeg });
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.mapButton,
    height: sizes.mapButton,
    borderRadius: radius.round,
  },
});
