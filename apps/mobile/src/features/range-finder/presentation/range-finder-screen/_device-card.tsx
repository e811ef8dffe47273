import { spacing } from '@northing/design';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/core/components/badge';
import { Card } from '@/core/components/card';
import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { Divider } from '@/core/components/divider';
import { IconButton } from '@/core/components/icon-button';
import { ListRow } from '@/core/components/list-row';
import { Text } from '@/core/components/text';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';

import type { RangeDevice } from '../../domain/range-finder-state';
import {
  useRangeFinderFeature,
  useRangeFinderState,
} from '../range-finder-context';
import { NorthReferenceControl } from './_north-reference-control';

export function DeviceCard({
  device,
}: {
  readonly device: RangeDevice;
}): ReactNode {
  const { toasts } = useCore();
  const { setNorthReference } = useRangeFinderFeature();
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
      <Divider />
      <View style={styles.north}>
        <NorthReferenceControl
          selectedValue={device.northReference}
          onChange={(value) => toasts.reportFailure(setNorthReference(value))}
        />
        <Text variant="secondary" color="secondaryText">
          {t(`rangeFinder.north.${device.northReference}.hint`)}
        </Text>
      </View>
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

const styles = StyleSheet.create({
  north: { gap: spacing.sm, padding: spacing.lg },
});
