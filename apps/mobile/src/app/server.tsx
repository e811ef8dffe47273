import type { ReactNode } from 'react';

import { t } from '@/core/i18n/translate';
import { ServerScreen } from '@/features/group/presentation/server-screen';
import { ServerAccessGate } from '@/features/licence/presentation/server-access-gate';

export default function ServerRoute(): ReactNode {
  return (
    <ServerAccessGate title={t('connection.title')}>
      <ServerScreen />
    </ServerAccessGate>
  );
}
