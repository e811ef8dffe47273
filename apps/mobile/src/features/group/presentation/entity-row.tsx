import type { ReactNode } from 'react';

import { ListRow } from '@/core/components/list-row';
import { t } from '@/core/i18n/translate';
import { useIsStackedLayout } from '@/core/use-window-size';
import { useAccount } from '@/features/account/presentation/account-context';

import type { RosterEntry } from '../domain/roster-entries';
import { AgeLabel } from './age-label';
import { EntityBadge } from './entity-badge';
import { useGroupState } from './group-context';
import { useLegTo } from './use-leg-to';
import { useReportFreshness } from './use-report-age';

interface EntityRowProps {
  readonly entry: RosterEntry;
  readonly onPress: (entry: RosterEntry) => void;
}

export function EntityRow({ entry, onPress }: EntityRowProps): ReactNode {
  const { entityId, entityType, name, label, icon } = entry;
  const isSelf = useAccount()?.userId === entityId;
  const report = useGroupState((state) =>
    state.reportsByEntityId.get(entityId)
  );
  const lastSeenAt = report?.at ?? entry.lastSeenAt;
  const freshness = useReportFreshness(lastSeenAt);
  const leg = useLegTo(isSelf ? undefined : report);
  const isStacked = useIsStackedLayout();

  const isFresh = freshness === 'fresh';
  const percent = report?.batteryPercent;
  const details = [
    entry.isLeader && t('group.role.leader'),
    lastSeenAt === null && t('group.noPosition'),
    leg && (isFresh ? leg.distance : t('member.lastKnown', leg)),
    leg?.bearing,
    typeof percent === 'number' &&
      t(isFresh ? 'member.currentBattery' : 'member.lastBattery', { percent }),
    report?.relayedBy && t('member.relayed'),
  ];

  return (
    <ListRow
      leading={
        !isStacked && (
          <EntityBadge name={name} icon={icon} freshness={freshness} />
        )
      }
      title={isSelf ? t('group.ownName', { name: label }) : label}
      subtitle={details.filter(Boolean).join(' · ') || t(`${entityType}.title`)}
      trailing={lastSeenAt && <AgeLabel at={lastSeenAt} />}
      onPress={() => onPress(entry)}
    />
  );
}
