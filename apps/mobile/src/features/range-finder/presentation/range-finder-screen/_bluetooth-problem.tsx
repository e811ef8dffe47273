import { openSettings } from 'expo-linking';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactNode } from 'react';

import { IconBadge } from '@/core/components/badge';
import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { Text } from '@/core/components/text';
import { useCore } from '@/core/core-context';
import { catchAsError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';

import type { BluetoothStatus } from '../../domain/ble-transport';
import { useRangeFinderFeature } from '../range-finder-context';

interface BluetoothProblemProps {
  readonly status: Exclude<BluetoothStatus, 'ready'>;
}

/** Explains why Bluetooth is unavailable, and offers the remedy. */
export function BluetoothProblem({ status }: BluetoothProblemProps): ReactNode {
  const { toasts } = useCore();
  const { checkBluetooth, setInputMode } = useRangeFinderFeature();

  return (
    <Card isPadded>
      <IconBadge icon={BluetoothOff} color="warning" />
      <Text role="heading" variant="heading">
        {t(`rangeFinder.bluetooth.${status}.title`)}
      </Text>
      <Text color="secondaryText">
        {t(`rangeFinder.bluetooth.${status}.message`)}
      </Text>
      {status === 'unsupported' ? (
        <Button
          label={t('rangeFinder.typeReading')}
          onPress={() => setInputMode('typed')}
        />
      ) : (
        <Button
          label={t('common.retry')}
          onPress={() => toasts.reportFailure(checkBluetooth())}
        />
      )}
      {status === 'denied' && (
        <Button
          variant="secondary"
          label={t('common.openSettings')}
          onPress={() =>
            toasts.reportFailure(catchAsError('error.unexpected', openSettings))
          }
        />
      )}
    </Card>
  );
}
