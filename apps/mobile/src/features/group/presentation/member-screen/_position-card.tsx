import type { Member } from '@northing/protocol';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { t } from '@/core/i18n/translate';

import { useGroupState } from '../group-context';
import { ReportCard } from '../report-card';

interface PositionCardProps {
  readonly member: Member;
  readonly isSelf: boolean;
}

export function PositionCard({
  member: { userId, name },
  isSelf,
}: PositionCardProps): ReactNode {
  const report = useGroupState((state) => state.reportsByEntityId.get(userId));

  if (report === undefined) {
    return (
      <EmptyState
        icon={LocateOff}
        title={t('group.noPosition')}
        message={t('member.noPosition', { name })}
      />
    );
  }
  return <ReportCard report={report} isSelf={isSelf} />;
}
