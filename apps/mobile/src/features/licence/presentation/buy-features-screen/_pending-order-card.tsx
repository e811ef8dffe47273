import { spacing } from '@northing/design';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/core/components/badge';
import { Card } from '@/core/components/card';
import { ConfirmedAction } from '@/core/components/confirmed-action';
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
  const { discardOrder } = useLicenceFeature();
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
      <ConfirmedAction
        button={{ label: t('licence.order.discard') }}
        dialog={{
          title: t('licence.order.discard.title'),
          message: t('licence.order.discard.message', order),
          confirmLabel: t('licence.order.discard.confirm'),
        }}
        run={discardOrder}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
