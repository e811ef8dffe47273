import type { ReportFreshness } from '@northing/client';
import type { ColorName } from '@northing/design';
import type { ReactNode } from 'react';

import { Text } from '@/core/components/text';

import { useAgeLabel, useReportFreshness } from './use-report-age';

const AGE_COLORS: Record<ReportFreshness, ColorName> = {
  fresh: 'secondaryText',
  stale: 'warning',
  expired: 'danger',
};

/** The age of the fix time `at`, coloured by its freshness. */
export function AgeLabel({ at }: { readonly at: string }): ReactNode {
  const color = AGE_COLORS[useReportFreshness(at)];
  return (
    <Text variant="secondaryStrong" color={color} isTabular>
      {useAgeLabel(at)}
    </Text>
  );
}
