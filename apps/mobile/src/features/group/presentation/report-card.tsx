import { spacing } from '@northing/design';
import { formatCoordinate, formatDistance } from '@northing/geo';
import type { PositionReport } from '@northing/protocol';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/core/components/card';
import { LabeledValue } from '@/core/components/labeled-value';
import { SectionLabel } from '@/core/components/section-label';
import { Text } from '@/core/components/text';
import { preventAngleWrapping } from '@/core/i18n/prevent-angle-wrapping';
import { t } from '@/core/i18n/translate';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { useEntityLabel } from './group-context';
import { TargetButtons } from './target-buttons';
import { useLegTo } from './use-leg-to';
import { useAgeLabel, useReportFreshness } from './use-report-age';

interface ReportCardProps {
  readonly report: PositionReport;
  readonly isSelf?: boolean;
}

/** The position of a member or tracker, with the actions that lead to it. */
export function ReportCard({ report, isSelf }: ReportCardProps): ReactNode {
  const isFresh = useReportFreshness(report.at) === 'fresh';
  const coordFormat = useSetting('coordFormat');
  const label = useEntityLabel(report.entityId, report.name);

  return (
    <>
      <SectionLabel
        text={t(isFresh ? 'member.position' : 'member.lastPosition')}
      />
      <Card isPadded>
        <Text variant="readout" isTabular selectable>
          {preventAngleWrapping(formatCoordinate(report, coordFormat))}
        </Text>
        <ReportFigures report={report} isSelf={isSelf} />
        {report.relayedBy !== undefined && (
          <Text variant="secondary" color="secondaryText">
            {t('member.relayedBy', { name: report.relayedBy })}
          </Text>
        )}
      </Card>
      {!isSelf && (
        <TargetButtons
          type="entity"
          targetId={report.entityId}
          name={label}
          position={report}
        />
      )}
    </>
  );
}

function ReportFigures({ report, isSelf }: ReportCardProps): ReactNode {
  const { at, accuracyM, batteryPercent: percent } = report;
  const leg = useLegTo(isSelf ? undefined : report);
  const units = useSetting('units');

  return (
    <View style={styles.figures}>
      <LabeledValue label={t('member.age')} value={useAgeLabel(at)} />
      <LabeledValue
        label={t('member.fixTime')}
        value={format(at, 'd MMM HH:mm')}
      />
      {leg && (
        <LabeledValue label={t('member.distance')} value={leg.distance} />
      )}
      {leg && <LabeledValue label={t('member.bearing')} value={leg.bearing} />}
      {typeof accuracyM === 'number' && (
        <LabeledValue
          label={t('member.accuracy')}
          value={`±${formatDistance(accuracyM, units)}`}
        />
      )}
      {typeof percent === 'number' && (
        <LabeledValue
          label={t('member.batteryLabel')}
          value={t('member.battery', { percent })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    columnGap: spacing.xxl,
  },
});
