import type { Account } from '@northing/protocol';
import LocateOff from 'lucide-react-native/icons/locate-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { Notice } from '@/core/components/notice';
import { Text } from '@/core/components/text';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { useFreshFix } from '@/features/location/presentation/location-context';

import { useGroupFeature, useIsLive } from '../group-context';
import { HoldButton } from './_hold-button';

interface RaiseCardProps {
  readonly account: Account;
  readonly groupName: string;
}

export function RaiseCard({ account, groupName }: RaiseCardProps): ReactNode {
  const { toasts } = useCore();
  const { raiseEmergency, connection } = useGroupFeature();
  const isLive = useIsLive();
  const hasFix = useFreshFix() !== null;

  function handleHold(): void {
    toasts.reportFailure(raiseEmergency(account));
    connection.reconnect();
  }

  return (
    <>
      <Card isPadded>
        <HoldButton onHold={handleHold} />
        <Text
          variant="secondary"
          color="secondaryText"
          style={{ textAlign: 'center' }}
        >
          {t('emergency.explanation', { name: groupName })}
        </Text>
      </Card>
      {!isLive && (
        <Card>
          <Notice
            icon={WifiOff}
            color="warning"
            message={t('emergency.offline')}
          />
        </Card>
      )}
      {!hasFix && (
        <Card>
          <Notice
            icon={LocateOff}
            color="warning"
            message={t('emergency.oldFix')}
          />
        </Card>
      )}
    </>
  );
}
