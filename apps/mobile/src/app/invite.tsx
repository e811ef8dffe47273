import type { ReactNode } from 'react';

import { t } from '@/core/i18n/translate';
import { InviteScreen } from '@/features/group/presentation/invite-screen';
import { ServerAccessGate } from '@/features/licence/presentation/server-access-gate';

export default function InviteRoute(): ReactNode {
  return (
    <ServerAccessGate title={t('group.invite')}>
      <InviteScreen />
    </ServerAccessGate>
  );
}
