import { formatAge } from '@northing/client';
import { formatCoordinate } from '@northing/geo';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTimeSelector } from '@/core/clock/use-time-selector';
import { LabeledValue } from '@/core/components/labeled-value';
import { Text } from '@/core/components/text';
import { preventAngleWrapping } from '@/core/i18n/prevent-angle-wrapping';
import { t } from '@/core/i18n/translate';
import { useLocationState } from '@/features/location/presentation/location-context';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { locateTarget } from '../../domain/locate-target';
import type { RawReading } from '../../domain/reading';

/** Shows the position that `reading` would mark, or why it is unknown. */
export function TargetPreview({
  reading,
}: {
  readonly reading: RawReading;
}): ReactNode {
  const coordFormat = useSetting('coordFormat');
  const units = useSetting('units');
  const fix = useLocationState((state) => state.fix);
  const hasAccess = useLocationState((state) => state.access === 'granted');
  const nowMs = useTimeSelector((timeMs) => timeMs);
  const target = locateTarget(reading, { fix, timeMs: nowMs, units });

  if (target.isErr()) {
    return (
      <Text role="status" variant="secondary" color="warning">
        {hasAccess
          ? t(target.error.textKey, target.error.values)
          : t('rangeFinder.error.noLocationAccess')}
      </Text>
    );
  }

  const age = formatAge(nowMs - Date.parse(reading.at));
  const ageTextKey = reading.isLowQuality
    ? 'rangeFinder.reading.lowQuality'
    : 'rangeFinder.reading.age';
  return (
    <View>
      <LabeledValue
        label={t('rangeFinder.target')}
        value={preventAngleWrapping(
          formatCoordinate(target.value, coordFormat)
        )}
      />
      <Text variant="secondary" color="secondaryText" isTabular>
        {t(ageTextKey, { age })}
      </Text>
    </View>
  );
}
