import { formatAge } from '@northing/client';
import { formatCoordinate } from '@northing/geo';
import Compass from 'lucide-react-native/icons/compass';
import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactNode } from 'react';

import { useTimeSelector } from '@/core/clock/use-time-selector';
import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { Divider } from '@/core/components/divider';
import { LabeledValue } from '@/core/components/labeled-value';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { useLocationState } from '@/features/location/presentation/location-context';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { locateTarget } from '../../domain/locate-target';
import type { LrfReading } from '../../domain/reading';
import {
  useRangeFinderFeature,
  useRangeFinderState,
} from '../range-finder-context';
import { ReadingValues } from './_reading-values';
import { useMarkTarget } from './_use-mark-target';

export function ReadingCard(): ReactNode {
  const reading = useRangeFinderState((state) => state.reading);
  const hasError = useRangeFinderState((state) => state.hasMeasurementError);
  const { submit, isPending } = useMarkTarget();

  return (
    <Card isPadded>
      <ReadingValues reading={reading} />
      <Divider />
      {reading ? (
        <TargetPreview reading={reading} />
      ) : (
        <Text
          role="status"
          variant="secondary"
          color={hasError ? 'warning' : 'secondaryText'}
        >
          {t(
            hasError
              ? 'rangeFinder.error.measurement'
              : 'rangeFinder.reading.none'
          )}
        </Text>
      )}
      {(reading?.azimuthDeg === null || reading?.isAzimuthFromPhone) && (
        <CompassButton />
      )}
      <Button
        icon={Crosshair}
        label={t('rangeFinder.markTarget')}
        isPending={isPending}
        onPress={() => submit(reading)}
      />
    </Card>
  );
}

function TargetPreview({
  reading,
}: {
  readonly reading: LrfReading;
}): ReactNode {
  const coordFormat = useSetting('coordFormat');
  const units = useSetting('units');
  const fix = useLocationState((state) => state.fix);
  const nowMs = useTimeSelector((timeMs) => timeMs);
  const target = locateTarget(reading, { fix, timeMs: nowMs, units });

  if (target.isErr()) {
    return (
      <Text role="status" variant="secondary" color="warning">
        {t(target.error.textKey, target.error.values)}
      </Text>
    );
  }
  return (
    <>
      <LabeledValue
        label={t('rangeFinder.target')}
        value={formatCoordinate(target.value, coordFormat)}
      />
      <Text variant="secondary" color="secondaryText" isTabular>
        {t(
          reading.isLowQuality
            ? 'rangeFinder.reading.lowQuality'
            : 'rangeFinder.reading.age',
          {
            age: formatAge(nowMs - Date.parse(reading.at)),
          }
        )}
      </Text>
    </>
  );
}

function CompassButton(): ReactNode {
  const { applyPhoneHeading } = useRangeFinderFeature();
  const headingDeg = useLocationState((state) => state.headingDeg);
  if (headingDeg === null) return null;

  return (
    <Button
      variant="secondary"
      icon={Compass}
      label={t('rangeFinder.usePhoneCompass')}
      onPress={() => applyPhoneHeading(headingDeg)}
    />
  );
}
