import type { ReactNode } from 'react';

import { t } from '@/core/i18n/translate';
import { TrackerScreen } from '@/features/group/presentation/trackers/tracker-screen';
import { ServerAccessGate } from '@/features/licence/presentation/server-access-gate';

export default function TrackerRoute(): ReactNode {
  return (
    <ServerAccessGate title={t('tracker.title')}>
      <TrackerScreen />
    </ServerAccessGate>
  );
}
