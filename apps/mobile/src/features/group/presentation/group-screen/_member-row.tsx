import type { ReportFreshness } from '@northing/client';
import type { ColorName } from '@northing/design';
import type { Member, PositionReport } from '@northing/protocol';
import type { ReactNode } from 'react';

import { ListRow } from '@/core/components/list-row';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { showOnMap } from '@/core/navigation/show-on-map';
import { useAccount } from '@/features/account/presentation/account-context';
import { useFreshFix } from '@/features/location/presentation/location-context';
import { useLegFormatter } from '@/features/settings/presentation/use-leg-formatter';

import { EntityBadge } from '../entity-badge';
import { useGroupState } from '../group-context';
import { useAgeLabel, useReportFreshness } from '../use-report-age';

const AGE_COLORS: Record<ReportFreshness, ColorName> = {
  fresh: 'secondaryText',
  stale: 'warning',
  expired: 'danger',
};

export function MemberRow({ member }: { readonly member: Member }): ReactNode {
  const { userId, name, role } = member;
  const isSelf = useAccount()?.userId === userId;
  const report = useGroupState((state) => state.reportsByEntityId.get(userId));
  const lastSeenAt = report?.at ?? member.lastSeenAt;
  const freshness = useReportFreshness(lastSeenAt);
  const fix = useFreshFix();
  const formatLeg = useLegFormatter();

  const leg = fix && report && !isSelf ? formatLeg(fix, report) : null;
  const details = [
    (role === 'leader' || leg === null) && t(`group.role.${role}`),
    lastSeenAt === null && t('group.noPosition'),
    leg?.distance,
    leg?.bearing,
  ];

  return (
    <ListRow
      leading={<EntityBadge name={name} freshness={freshness} />}
      title={isSelf ? t('group.ownName', { name }) : name}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        lastSeenAt && <AgeLabel at={lastSeenAt} color={AGE_COLORS[freshness]} />
      }
      onPress={report && !isSelf ? () => showReportOnMap(report) : undefined}
    />
  );
}

function showReportOnMap({ entityId, lat, lon }: PositionReport): void {
  showOnMap({
    bounds: { n: lat, s: lat, e: lon, w: lon },
    selection: { type: 'entity', id: entityId },
  });
}

interface AgeLabelProps {
  readonly at: string;
  readonly color: ColorName;
}

function AgeLabel({ at, color }: AgeLabelProps): ReactNode {
  return (
    <Text variant="secondaryStrong" color={color} isTabular>
      {useAgeLabel(at)}
    </Text>
  );
}
