import type { ReactNode } from 'react';

import { t } from '@/core/i18n/translate';
import { AddTrackerScreen } from '@/features/group/presentation/trackers/add-tracker-screen';
import { ServerAccessGate } from '@/features/licence/presentation/server-access-gate';

export default function AddTrackerRoute(): ReactNode {
  return (
    <ServerAccessGate title={t('tracker.add')}>
      <AddTrackerScreen />
    </ServerAccessGate>
  );
}
