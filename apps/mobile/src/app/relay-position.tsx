import type { ReactNode } from 'react';

import { t } from '@/core/i18n/translate';
import { RelayPositionScreen } from '@/features/group/presentation/relay-position-screen';
import { ServerAccessGate } from '@/features/licence/presentation/server-access-gate';

export default function RelayPositionRoute(): ReactNode {
  return (
    <ServerAccessGate title={t('relay.title')}>
      <RelayPositionScreen />
    </ServerAccessGate>
  );
}
