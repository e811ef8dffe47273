import type { ReactNode } from 'react';

import { t } from '@/core/i18n/translate';
import { MemberScreen } from '@/features/group/presentation/member-screen';
import { ServerAccessGate } from '@/features/licence/presentation/server-access-gate';

export default function MemberRoute(): ReactNode {
  return (
    <ServerAccessGate title={t('member.title')}>
      <MemberScreen />
    </ServerAccessGate>
  );
}
