import type { ReactNode } from 'react';

import { t } from '@/core/i18n/translate';
import { PublishScreen } from '@/features/group/presentation/publish-screen';
import { ServerAccessGate } from '@/features/licence/presentation/server-access-gate';

export default function PublishRoute(): ReactNode {
  return (
    <ServerAccessGate title={t('publish.title')}>
      <PublishScreen />
    </ServerAccessGate>
  );
}
