import { EMERGENCY_SYMBOL } from '@northing/protocol';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { Notice } from '@/core/components/notice';
import { t } from '@/core/i18n/translate';
import { useObjectsState } from '@/features/objects/presentation/objects-context';

/** A cancelled emergency leaves this phone at once, and the group only later. */
export function CancellationNotice(): ReactNode {
  const isPending = useObjectsState(({ pendingById }) =>
    [...pendingById.values()].some(
      ({ symbol, deleted }) => symbol === EMERGENCY_SYMBOL && deleted
    )
  );
  if (!isPending) return null;

  return (
    <Card>
      <Notice
        icon={Clock}
        color="warning"
        message={t('emergency.cancellationWaiting')}
      />
    </Card>
  );
}
