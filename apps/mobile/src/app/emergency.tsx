import type { ReactNode } from 'react';

import { t } from '@/core/i18n/translate';
import { EmergencyScreen } from '@/features/group/presentation/emergency-screen';
import { ServerAccessGate } from '@/features/licence/presentation/server-access-gate';

export default function EmergencyRoute(): ReactNode {
  return (
    <ServerAccessGate title={t('emergency.title')}>
      <EmergencyScreen />
    </ServerAccessGate>
  );
}
