import { spacing } from '@northing/design';
import {
  formatBearing,
  formatDistance,
  formatSpeed,
  type NorthReference,
  type UnitSystem,
} from '@northing/geo';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabeledValue } from '@/core/components/labeled-value';
import { t } from '@/core/i18n/translate';
import { useIsNarrowWindow } from '@/core/use-window-size';
import type { Fix } from '@/features/location/domain/fix';
import { useFreshFix } from '@/features/location/presentation/location-context';
import { useSetting } from '@/features/settings/presentation/settings-context';

import {
  calculateRemainingDistanceM,
  estimateArrivalTimeMs,
} from '../../domain/arrival-estimate';
import { calculateCrossTrackM, type Guidance } from '../../domain/guidance';
import { useGuidanceState } from '../routes-context';

export function GuidanceFigures({
  guidance,
}: {
  readonly guidance: Guidance;
}): ReactNode {
  const fix = useFreshFix();
  const units = useSetting('units');
  const northReference = useSetting('northReference');
  const averageSpeed = useGuidanceState((state) => state.averageSpeed);
  const isCompact = useIsNarrowWindow();
  if (fix === null) return null;

  const crossTrackM = calculateCrossTrackM(guidance, fix);
  const arrivalTimeMs = estimateArrivalTimeMs(
    calculateRemainingDistanceM(guidance, fix),
    averageSpeed
  );
  const figures = [
    { label: t('guidance.speed'), value: formatGroundSpeed(fix, units) },
    { label: t('guidance.course'), value: formatCourse(fix, northReference) },
    {
      label: t('guidance.crossTrack'),
      value: formatCrossTrack(crossTrackM, units),
    },
    {
      label: t('guidance.arrival'),
      value: formatArrival(arrivalTimeMs, fix.timeMs),
    },
  ];
  return (
    <View style={styles.figures}>
      {figures.map((figure) => (
        <LabeledValue key={figure.label} isCompact={isCompact} {...figure} />
      ))}
    </View>
  );
}

function formatGroundSpeed({ speedMps }: Fix, units: UnitSystem): string {
  if (speedMps === null) return t('guidance.unknownValue');
  return formatSpeed(speedMps, units);
}

function formatCourse(fix: Fix, northReference: NorthReference): string {
  const { courseDeg, timeMs } = fix;
  if (courseDeg === null) return t('guidance.unknownValue');
  return formatBearing(courseDeg, { northReference, position: fix, timeMs });
}

function formatCrossTrack(
  crossTrackM: number | null,
  units: UnitSystem
): string {
  if (crossTrackM === null) return t('guidance.unknownValue');
  if (Math.abs(crossTrackM) < 1) return formatDistance(0, units);

  return t(`guidance.crossTrack.${crossTrackM > 0 ? 'right' : 'left'}`, {
    distance: formatDistance(Math.abs(crossTrackM), units),
  });
}

function formatArrival(timeMs: number | null, nowMs: number): string {
  if (timeMs === null) return t('guidance.unknownValue');
  return format(timeMs, isSameDay(timeMs, nowMs) ? 'HH:mm' : 'd MMM HH:mm');
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
