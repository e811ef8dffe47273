import type { Member } from '@northing/protocol';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/core/components/list-row';
import { t } from '@/core/i18n/translate';
import { useAccount } from '@/features/account/presentation/account-context';

import { AgeLabel } from '../age-label';
import { EntityBadge } from '../entity-badge';
import { useGroupState } from '../group-context';
import { useLegTo } from '../use-leg-to';
import { useReportFreshness } from '../use-report-age';

export function MemberRow({ member }: { readonly member: Member }): ReactNode {
  const { userId, name, role } = member;
  const isSelf = useAccount()?.userId === userId;
  const report = useGroupState((state) => state.reportsByEntityId.get(userId));
  const lastSeenAt = report?.at ?? member.lastSeenAt;
  const freshness = useReportFreshness(lastSeenAt);
  const leg = useLegTo(isSelf ? undefined : report);

  const isFresh = freshness === 'fresh';
  const percent = report?.batteryPercent;
  const details = [
    role === 'leader' && t('group.role.leader'),
    lastSeenAt === null && t('group.noPosition'),
    leg && (isFresh ? leg.distance : t('member.lastKnown', leg)),
    leg?.bearing,
    typeof percent === 'number' &&
      t(isFresh ? 'member.battery' : 'member.lastBattery', { percent }),
    report?.relayedBy && t('member.relayed'),
  ];

  return (
    <ListRow
      leading={<EntityBadge name={name} freshness={freshness} />}
      title={isSelf ? t('group.ownName', { name }) : name}
      subtitle={details.filter(Boolean).join(' · ') || t('group.role.member')}
      trailing={lastSeenAt && <AgeLabel at={lastSeenAt} />}
      onPress={() =>
        router.navigate({ pathname: '/member', params: { userId } })
      }
    />
  );
}
