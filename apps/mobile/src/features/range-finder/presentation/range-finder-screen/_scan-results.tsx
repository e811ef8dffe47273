import Binoculars from 'lucide-react-native/icons/binoculars';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { IconBadge } from '@/core/components/badge';
import { Button } from '@/core/components/button';
import { CardSegment } from '@/core/components/card';
import { ListRow } from '@/core/components/list-row';
import { SectionLabel } from '@/core/components/section-label';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';

import type { NearbyDevice } from '../../domain/range-finder-state';
import {
  useRangeFinderFeature,
  useRangeFinderState,
} from '../range-finder-context';

/** Scans while it is mounted. */
export function ScanResults(): ReactNode {
  const { startScan, stopScan } = useRangeFinderFeature();
  const status = useRangeFinderState((state) => state.scanStatus);
  const devices = useRangeFinderState((state) => state.nearbyDevices);
  const rangeFinders = devices.filter((device) => device.isRangeFinder);
  const isScanning = status === 'scanning';

  useEffect(() => {
    startScan();
    return stopScan;
  }, [startScan, stopScan]);

  return (
    <>
      <Text role="status" color="secondaryText">
        {t(
          `rangeFinder.scan.hint.${rangeFinders.length > 0 ? 'found' : status}`
        )}
      </Text>
      <DeviceList
        title={t('rangeFinder.scan.rangeFinders')}
        devices={rangeFinders}
      />
      <Button
        variant="secondary"
        label={t(
          isScanning ? 'rangeFinder.scan.running' : 'rangeFinder.scan.restart'
        )}
        isPending={isScanning}
        onPress={startScan}
      />
      <DeviceList
        title={t('rangeFinder.scan.otherDevices')}
        devices={devices.filter((device) => !device.isRangeFinder)}
      />
    </>
  );
}

interface DeviceListProps {
  readonly title: string;
  readonly devices: readonly NearbyDevice[];
}

function DeviceList({ title, devices }: DeviceListProps): ReactNode {
  if (devices.length === 0) return null;

  return (
    <>
      <SectionLabel text={title} />
      <View>
        {devices.map((device, index) => (
          <CardSegment key={device.id} index={index} rowCount={devices.length}>
            <DeviceRow device={device} />
          </CardSegment>
        ))}
      </View>
    </>
  );
}

function DeviceRow({ device }: { readonly device: NearbyDevice }): ReactNode {
  const { pairDevice, stopScan } = useRangeFinderFeature();
  const isIdle = useRangeFinderState(
    (state) => state.connectionStatus === 'disconnected'
  );
  const { submit, isPending } = useResultMutation({ run: pairDevice });

  function handlePress(): void {
    // Android connects unreliably during a scan.
    stopScan();
    submit(device);
  }

  return (
    <ListRow
      title={device.name}
      subtitle={isPending ? t('rangeFinder.pairing') : undefined}
      leading={
        device.isRangeFinder ? (
          <IconBadge icon={Binoculars} />
        ) : (
          <IconBadge icon={Bluetooth} color="secondaryText" />
        )
      }
      onPress={isIdle ? handlePress : undefined}
    />
  );
}
