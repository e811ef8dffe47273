import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { IconBadge } from '@/core/components/badge';
import { Card } from '@/core/components/card';
import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { IconButton } from '@/core/components/icon-button';
import { ListRow } from '@/core/components/list-row';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';

import type { RangeDevice } from '../../domain/range-finder-state';
import {
  useRangeFinderFeature,
  useRangeFinderState,
} from '../range-finder-context';

export function DeviceCard({
  device,
}: {
  readonly device: RangeDevice;
}): ReactNode {
  const isConnected = useRangeFinderState(
    (state) => state.connectionStatus === 'connected'
  );

  return (
    <Card>
      <ListRow
        title={device.name}
        subtitle={t(
          isConnected ? 'rangeFinder.connected' : 'rangeFinder.disconnected'
        )}
        leading={
          isConnected ? (
            <IconBadge icon={BluetoothConnected} />
          ) : (
            <IconBadge icon={BluetoothSearching} color="warning" />
          )
        }
        trailing={<ForgetButton name={device.name} />}
      />
    </Card>
  );
}

function ForgetButton({ name }: { readonly name: string }): ReactNode {
  const { toasts } = useCore();
  const { forgetDevice } = useRangeFinderFeature();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        variant="plain"
        icon={Trash}
        color="danger"
        label={t('rangeFinder.forget.label', { name })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('rangeFinder.forget.title', { name })}
          message={t('rangeFinder.forget.message')}
          confirmLabel={t('rangeFinder.forget.confirm')}
          onConfirm={() => toasts.reportFailure(forgetDevice())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
