import { formatAge } from '@northing/client';
import { spacing } from '@northing/design';
import { formatShortLength, type UnitSystem } from '@northing/geo';
import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimeSelector } from '@/core/clock/use-time-selector';
import { IconButton } from '@/core/components/icon-button';
import { t } from '@/core/i18n/translate';
import { type Fix, isFixFresh } from '@/features/location/domain/fix';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { useCameraState } from '../../map-context';
import { useDisplayedFix } from '../_use-displayed-fix';
import { CoordinateReadout } from './_coordinate-readout';

const NO_BREAK_SPACE = '\u00A0';

export function CoordinateRow(): ReactNode {
  const fix = useDisplayedFix();
  const position = useCameraState(({ camera }) => fix ?? camera.center);
  const units = useSetting('units');
  const oldFixAge = useTimeSelector((nowMs) =>
    fix === null || isFixFresh(fix, nowMs)
      ? null
      : formatAge(nowMs - fix.timeMs)
  );

  return (
    <View style={styles.row}>
      <CoordinateReadout
        caption={
          fix === null
            ? t('map.mapCenter').toUpperCase()
            : formatFixCaption(fix, { oldFixAge, units })
        }
        position={position}
        isOld={oldFixAge !== null}
      />
      <IconButton
        icon={Send}
        label={t('sendPosition.title')}
        onPress={() => router.navigate('/send-position')}
      />
    </View>
  );
}

function formatFixCaption(
  { accuracyM, altitudeM }: Fix,
  { oldFixAge, units }: { oldFixAge: string | null; units: UnitSystem }
): string {
  const formatLength = (lengthM: number): string =>
    formatShortLength(lengthM, units).replace(' ', NO_BREAK_SPACE);
  const parts = [
    oldFixAge === null
      ? t('map.myPosition').toUpperCase()
      : t('map.oldPosition', { age: oldFixAge }),
    accuracyM !== null && `±${formatLength(accuracyM)}`,
    altitudeM !== null && formatLength(altitudeM),
  ];
  return parts.filter(Boolean).join(' · ');
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
});
