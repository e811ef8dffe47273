import type { NorthReference } from '@northing/geo';
import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { SectionLabel } from '@/core/components/section-label';
import { Text } from '@/core/components/text';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';

import { useRangeFinderFeature } from '../range-finder-context';
import { NorthReferenceControl } from './_north-reference-control';

export function NorthReferenceCard({
  northReference,
}: {
  readonly northReference: NorthReference;
}): ReactNode {
  const { toasts } = useCore();
  const { setNorthReference } = useRangeFinderFeature();

  return (
    <>
      <SectionLabel text={t('rangeFinder.north')} />
      <Card isPadded>
        <NorthReferenceControl
          selectedValue={northReference}
          onChange={(value) => toasts.reportFailure(setNorthReference(value))}
        />
        <Text variant="secondary" color="secondaryText">
          {t(`rangeFinder.north.${northReference}.hint`)}
        </Text>
      </Card>
    </>
  );
}
