import type { ReactNode } from 'react';

import { t } from '@/core/i18n/translate';
import { GroupScreen } from '@/features/group/presentation/group-screen';
import { ServerAccessGate } from '@/features/licence/presentation/server-access-gate';

export default function GroupRoute(): ReactNode {
  return (
    <ServerAccessGate title={t('group.title')}>
      <GroupScreen />
    </ServerAccessGate>
  );
}
