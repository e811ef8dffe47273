import { formatAge } from '@northing/client';
import { spacing } from '@northing/design';
import {
  formatCoordinate,
  formatShortLength,
  type LatLon,
} from '@northing/geo';
import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimeSelector } from '@/core/clock/use-time-selector';
import { IconButton } from '@/core/components/icon-button';
import { Text } from '@/core/components/text';
import { preventAngleWrapping } from '@/core/i18n/prevent-angle-wrapping';
import { t } from '@/core/i18n/translate';
import { useIsNarrowWindow } from '@/core/use-window-size';
import { type Fix, isFixFresh } from '@/features/location/domain/fix';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { useCameraState } from '../../map-context';
import { useDisplayedFix } from '../_use-displayed-fix';

export function CoordinateRow(): ReactNode {
  const fix = useDisplayedFix();
  return (
    <View style={styles.row}>
      {fix ? <FixReadout fix={fix} /> : <CenterReadout />}
      <IconButton
        icon={Send}
        label={t('sendPosition.title')}
        onPress={() => router.navigate('/send-position')}
      />
    </View>
  );
}

function CenterReadout(): ReactNode {
  const center = useCameraState((state) => state.camera.center);
  return (
    <CoordinateReadout
      caption={t('map.mapCenter').toUpperCase()}
      position={center}
    />
  );
}

function FixReadout({ fix }: { readonly fix: Fix }): ReactNode {
  const units = useSetting('units');
  const oldFixAge = useTimeSelector((nowMs) =>
    isFixFresh(fix, nowMs) ? null : formatAge(nowMs - fix.timeMs)
  );
  const captionParts = [
    oldFixAge === null
      ? t('map.myPosition').toUpperCase()
      : t('map.oldPosition', { age: oldFixAge }),
    fix.accuracyM !== null && `±${formatShortLength(fix.accuracyM, units)}`,
    fix.altitudeM !== null && formatShortLength(fix.altitudeM, units),
  ];

  return (
    <CoordinateReadout
      caption={captionParts.filter(Boolean).join(' · ')}
      position={fix}
      isOld={oldFixAge !== null}
    />
  );
}

interface CoordinateReadoutProps {
  readonly caption: string;
  readonly position: LatLon;
  readonly isOld?: boolean;
}

function CoordinateReadout({
  caption,
  position,
  isOld,
}: CoordinateReadoutProps): ReactNode {
  const coordFormat = useSetting('coordFormat');
  const isCompact = useIsNarrowWindow() || coordFormat === 'degrees-minutes';

  return (
    <View accessible style={styles.readout}>
      <Text
        variant="label"
        color={isOld ? 'warning' : 'secondaryText'}
        isTabular
      >
        {caption}
      </Text>
      <Text
        variant={isCompact ? 'heading' : 'readout'}
        color={isOld ? 'secondaryText' : 'text'}
        isTabular
      >
        {preventAngleWrapping(formatCoordinate(position, coordFormat))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  readout: { flex: 1 },
});
