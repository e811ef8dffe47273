import Binoculars from 'lucide-react-native/icons/binoculars';
import { type ReactNode, useState } from 'react';

import { Card } from '@/core/components/card';
import { EmptyState } from '@/core/components/empty-state';
import { LoadingIndicator } from '@/core/components/loading-indicator';
import { Text } from '@/core/components/text';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { LocationAccessNotice } from '@/features/location/presentation/location-access-notice';
import { useLocationState } from '@/features/location/presentation/location-context';

import {
  useRangeFinderFeature,
  useRangeFinderState,
} from '../range-finder-context';
import { BluetoothProblem } from './_bluetooth-problem';
import { ScanResults } from './_scan-results';

export function PairingSection(): ReactNode {
  const { toasts } = useCore();
  const { checkBluetooth, isLocationRequiredForScan } = useRangeFinderFeature();
  const bluetoothStatus = useRangeFinderState((state) => state.bluetoothStatus);
  const access = useLocationState((state) => state.access);
  const [isScanRequested, setIsScanRequested] = useState(false);

  function requestScan(): void {
    setIsScanRequested(true);
    toasts.reportFailure(checkBluetooth());
  }

  if (!isScanRequested) {
    return (
      <EmptyState
        icon={Binoculars}
        title={t('rangeFinder.empty.title')}
        message={t('rangeFinder.empty.message')}
        action={{ label: t('rangeFinder.scan.start'), onPress: requestScan }}
      />
    );
  }
  if (bluetoothStatus === null) return <LoadingIndicator />;
  if (bluetoothStatus !== 'ready')
    return <BluetoothProblem status={bluetoothStatus} />;
  if (isLocationRequiredForScan && access !== null && access !== 'granted') {
    return (
      <>
        <Text color="secondaryText">
          {t('rangeFinder.scan.locationRequired')}
        </Text>
        <Card>
          <LocationAccessNotice access={access} />
        </Card>
      </>
    );
  }
  return <ScanResults />;
}
