import { spacing } from '@northing/design';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/core/components/badge';
import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { Divider } from '@/core/components/divider';
import { IconButton } from '@/core/components/icon-button';
import { LabeledValue } from '@/core/components/labeled-value';
import { Text } from '@/core/components/text';
import { useCore } from '@/core/core-context';
import { catchAsError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';

import type { PendingOrder } from '../../domain/checkout';
import { useLicenceFeature } from '../licence-context';

export function PendingOrderCard({
  order,
}: {
  readonly order: PendingOrder;
}): ReactNode {
  const { toasts } = useCore();
  const { submit: copyReference } = useResultMutation({
    run: () =>
      catchAsError('error.unexpected', () => setStringAsync(order.reference)),
    onSuccess: () => toasts.showMessage(t('licence.order.copied')),
  });

  return (
    <Card isPadded>
      <View style={styles.row}>
        <IconBadge icon={Hourglass} color="warning" />
        <Text role="heading" variant="heading" style={styles.fill}>
          {t('licence.order.title')}
        </Text>
      </View>
      <LabeledValue label={t('licence.order.price')} value={order.price} />
      <View style={styles.row}>
        <View style={styles.fill}>
          <LabeledValue
            label={t('licence.order.reference')}
            value={order.reference}
          />
        </View>
        <IconButton
          icon={Copy}
          label={t('licence.order.copy')}
          onPress={copyReference}
        />
      </View>
      <Text selectable>{order.paymentInstructions}</Text>
      <Divider />
      <Text variant="secondary" color="secondaryText">
        {t('licence.order.delivery', { email: order.email })}
      </Text>
      <DiscardOrderButton />
    </Card>
  );
}

function DiscardOrderButton(): ReactNode {
  const { toasts } = useCore();
  const { discardOrder } = useLicenceFeature();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="secondary"
        label={t('licence.order.discard')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('licence.order.discard.title')}
          message={t('licence.order.discard.message')}
          confirmLabel={t('licence.order.discard.confirm')}
          onConfirm={() => toasts.reportFailure(discardOrder())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
