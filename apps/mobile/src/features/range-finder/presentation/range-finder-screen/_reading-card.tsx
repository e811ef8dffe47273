import Check from 'lucide-react-native/icons/check';
import Compass from 'lucide-react-native/icons/compass';
import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { Divider } from '@/core/components/divider';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { useLocationState } from '@/features/location/presentation/location-context';
import { useObjectsState } from '@/features/objects/presentation/objects-context';

import type { RawReading } from '../../domain/reading';
import {
  useRangeFinderFeature,
  useRangeFinderState,
} from '../range-finder-context';
import { ReadingValues } from './_reading-values';
import { TargetPreview } from './_target-preview';
import { showTarget, useMarkTarget } from './_use-mark-target';

export function ReadingCard(): ReactNode {
  const reading = useRangeFinderState((state) => state.reading);
  const hasError = useRangeFinderState((state) => state.hasMeasurementError);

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
      <MarkButton reading={reading} />
    </Card>
  );
}

/** Marks a reading once, so that a shot that never arrived is noticed. */
function MarkButton({
  reading,
}: {
  readonly reading: RawReading | null;
}): ReactNode {
  const { submit, isPending } = useMarkTarget();
  const lastTarget = useRangeFinderState((state) => state.lastMarkedTarget);
  const markedPoint = useObjectsState(({ objectsById }) =>
    lastTarget?.reading === reading
      ? objectsById.get(lastTarget.objectId)
      : undefined
  );

  if (markedPoint !== undefined) {
    return (
      <Button
        variant="secondary"
        icon={Check}
        label={t('rangeFinder.showTarget', { name: markedPoint.name })}
        onPress={() => showTarget(markedPoint)}
      />
    );
  }
  return (
    <Button
      icon={Crosshair}
      label={t('rangeFinder.markTarget')}
      isPending={isPending}
      onPress={() => submit(reading)}
    />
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
