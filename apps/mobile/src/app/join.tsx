import type { ReactNode } from 'react';

import { t } from '@/core/i18n/translate';
import { JoinScreen } from '@/features/group/presentation/join-screen';
import { ServerAccessGate } from '@/features/licence/presentation/server-access-gate';

export default function JoinRoute(): ReactNode {
  return (
    <ServerAccessGate title={t('join.title')}>
      <JoinScreen />
    </ServerAccessGate>
  );
}
