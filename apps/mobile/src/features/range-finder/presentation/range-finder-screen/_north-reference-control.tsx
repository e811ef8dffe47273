import type { NorthReference } from '@northing/geo';
import type { ReactNode } from 'react';

import { SegmentedControl } from '@/core/components/segmented-control';
import { t } from '@/core/i18n/translate';

interface NorthReferenceControlProps {
  readonly selectedValue: NorthReference;
  readonly onChange: (northReference: NorthReference) => void;
}

export function NorthReferenceControl(
  props: NorthReferenceControlProps
): ReactNode {
  return (
    <SegmentedControl
      label={t('rangeFinder.north')}
      values={['magnetic', 'true']}
      getLabel={(value) => t(`rangeFinder.north.${value}`)}
      {...props}
    />
  );
}
