import type { Tracker } from '@northing/protocol';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/core/components/list-row';
import { t } from '@/core/i18n/translate';

import { AgeLabel } from '../age-label';
import { EntityBadge } from '../entity-badge';
import { useGroupState } from '../group-context';
import { useLegTo } from '../use-leg-to';
import { useReportFreshness } from '../use-report-age';

export function TrackerRow({
  tracker,
}: {
  readonly tracker: Tracker;
}): ReactNode {
  const { id, name, icon } = tracker;
  const report = useGroupState((state) => state.reportsByEntityId.get(id));
  const lastSeenAt = report?.at ?? tracker.lastSeenAt;
  const freshness = useReportFreshness(lastSeenAt);
  const leg = useLegTo(report);
  const details = [
    lastSeenAt === null && t('group.noPosition'),
    leg && (freshness === 'fresh' ? leg.distance : t('member.lastKnown', leg)),
    leg?.bearing,
  ];

  return (
    <ListRow
      leading={<EntityBadge name={name} icon={icon} freshness={freshness} />}
      title={name}
      subtitle={details.filter(Boolean).join(' · ') || t('tracker.title')}
      trailing={lastSeenAt && <AgeLabel at={lastSeenAt} />}
      onPress={() => router.navigate({ pathname: '/tracker', params: { id } })}
    />
  );
}
