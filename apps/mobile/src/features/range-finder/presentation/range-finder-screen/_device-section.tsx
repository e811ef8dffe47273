import { type ReactNode, useEffect } from 'react';

import { useCore } from '@/core/core-context';

import type { RangeDevice } from '../../domain/range-finder-state';
import {
  useRangeFinderFeature,
  useRangeFinderState,
} from '../range-finder-context';
import { BluetoothProblem } from './_bluetooth-problem';
import { DeviceCard } from './_device-card';
import { NorthReferenceCard } from './_north-reference-card';
import { ReadingCard } from './_reading-card';

export function DeviceSection({
  device,
}: {
  readonly device: RangeDevice;
}): ReactNode {
  const { toasts } = useCore();
  const { checkBluetooth, startReconnecting } = useRangeFinderFeature();
  const status = useRangeFinderState((state) => state.bluetoothStatus);

  useEffect(() => {
    toasts.reportFailure(checkBluetooth());
    return startReconnecting();
  }, [toasts, checkBluetooth, startReconnecting]);

  return (
    <>
      {status !== null && status !== 'ready' && (
        <BluetoothProblem status={status} />
      )}
      <DeviceCard device={device} />
      <ReadingCard />
      <NorthReferenceCard northReference={device.northReference} />
    </>
  );
}
