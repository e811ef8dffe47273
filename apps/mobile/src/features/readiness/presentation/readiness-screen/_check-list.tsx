import { spacing } from '@northing/design';
import { Fragment, type ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { Divider } from '@/core/components/divider';
import { SectionLabel } from '@/core/components/section-label';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';

import {
  type ReadinessCheck,
  summarizeChecks,
} from '../../domain/readiness-checks';
import { CheckRow } from './_check-row';

const SECTION_ORDER = ['failed', 'unknown', 'passed'] as const;

export function CheckList({
  checks,
}: {
  readonly checks: readonly ReadinessCheck[];
}): ReactNode {
  const summary = summarizeChecks(checks);
  const sections = SECTION_ORDER.map((status) => ({
    status,
    rows: checks.filter((check) => check.status === status),
  })).filter(({ rows }) => rows.length > 0);

  return (
    <>
      <Card isPadded aria-live="polite" style={{ gap: spacing.xs }}>
        <Text
          variant="readout"
          color={summary.status === 'passed' ? 'success' : 'text'}
        >
          {summary.title}
        </Text>
        <Text variant="secondary" color="secondaryText">
          {summary.message}
        </Text>
      </Card>
      {sections.map(({ status, rows }) => (
        <Fragment key={status}>
          <SectionLabel text={t(`readiness.section.${status}`)} />
          <Card>
            {rows.map((check, index) => (
              <Fragment key={check.title}>
                {index > 0 && <Divider />}
                <CheckRow check={check} />
              </Fragment>
            ))}
          </Card>
        </Fragment>
      ))}
    </>
  );
}
