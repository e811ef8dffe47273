import type { Tracker } from '@northing/protocol';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ConfirmedAction } from '@/core/components/confirmed-action';
import { t } from '@/core/i18n/translate';
import { useAccount } from '@/features/account/presentation/account-context';

import {
  useEntityLabel,
  useGroupFeature,
  useGroupState,
} from '../../group-context';
import { ReportCard } from '../../report-card';
import { SetupSection } from './_setup-section';
import { StatusCard } from './_status-card';

export function TrackerDetails({
  tracker,
}: {
  readonly tracker: Tracker;
}): ReactNode {
  const { id, imei } = tracker;
  const name = useEntityLabel(id, tracker.name);
  const { removeTracker } = useGroupFeature();
  const report = useGroupState((state) => state.reportsByEntityId.get(id));
  const isLeader = useAccount()?.role === 'leader';

  return (
    <>
      <StatusCard
        tracker={tracker}
        lastFixAt={report?.at ?? tracker.lastSeenAt}
      />
      {report && <ReportCard report={report} />}
      {isLeader && imei !== null && <SetupSection imei={imei} />}
      {isLeader && (
        <ConfirmedAction
          button={{ variant: 'plainDestructive', label: t('tracker.remove') }}
          dialog={{
            title: t('member.removeTitle', { name }),
            message: t('tracker.remove.message'),
            confirmLabel: t('member.removeConfirm'),
            isDestructive: true,
          }}
          run={() => removeTracker(id)}
          onSuccess={() => router.dismissTo('/group')}
        />
      )}
    </>
  );
}
