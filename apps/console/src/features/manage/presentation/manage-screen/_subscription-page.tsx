import type { Order } from '@northing/protocol';
import { useQuery } from '@tanstack/react-query';
import { BadgeCheckIcon, CircleAlertIcon } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../../core/components/button';
import { DialogActions } from '../../../../core/components/dialog';
import {
  EmptyState,
  QueryFallback,
} from '../../../../core/components/empty-state';
import { SelectField } from '../../../../core/components/fields';
import { Form } from '../../../../core/components/form';
import { useCore } from '../../../../core/core-context';
import { formatDate } from '../../../../core/i18n/format-time';
import { formatCount, t } from '../../../../core/i18n/translate';
import { unwrapApiResult } from '../../../../core/server-calls/server-call-error';
import { useApiMutation } from '../../../../core/server-calls/use-api-mutation';
import { useAccount } from '../../../account/presentation/account-context';
import { useRetainedResponse } from './_use-retained-response';
import styles from './manage-screen.module.css';

const MONTH_COUNTS = [1, 3, 6, 12, 24, 36];

export function SubscriptionPage(): ReactNode {
  const { subscriptionActive, subscriptionEndsAt } = useAccount();
  const state = subscriptionEndsAt
    ? t(
        subscriptionActive
          ? 'connection.subscriptionActive'
          : 'connection.subscriptionEnded',
        { date: formatDate(subscriptionEndsAt) }
      )
    : t('subscription.none');

  return (
    <>
      <div className="card">
        <EmptyState
          icon={subscriptionActive ? BadgeCheckIcon : CircleAlertIcon}
          title={state}
          message={t('subscription.scope')}
        />
      </div>
      <div className="card stack">
        <OrderSection />
      </div>
    </>
  );
}

function OrderSection(): ReactNode {
  const { api } = useCore();
  const { role, subscriptionActive, subscriptionEndsAt } = useAccount();
  const [monthCount, setMonthCount] = useState(12);
  const prices = useQuery({
    queryKey: ['prices'],
    queryFn: () => unwrapApiResult(api.getPrices()),
  });
  // A confirmed payment changes `subscriptionEndsAt`, which clears the order.
  const [order, setOrder] = useRetainedResponse<Order>([
    'order',
    subscriptionEndsAt,
  ]);
  const { mutate, isPending } = useApiMutation({
    call: () => api.orderSubscription(monthCount),
    onSuccess: setOrder,
  });

  if (prices.data === undefined) return <QueryFallback query={prices} />;
  const price = prices.data.subscriptionMonth;
  if (price === null) return <p>{t('subscription.notSold')}</p>;
  if (role !== 'leader') return <p>{t('subscription.leaderOrders')}</p>;
  if (order) return <OrderDetails order={order} />;

  return (
    <Form onSubmit={mutate}>
      <h3>
        {t(subscriptionActive ? 'subscription.extend' : 'subscription.start')}
      </h3>
      <SelectField
        label={t('subscription.length')}
        hint={t('subscription.priceHint', { price })}
        value={monthCount}
        options={MONTH_COUNTS}
        getLabel={(count) => formatCount('subscription.months', count)}
        onChange={setMonthCount}
      />
      <DialogActions>
        <Button
          type="submit"
          label={t('subscription.order')}
          isPending={isPending}
        />
      </DialogActions>
    </Form>
  );
}

function OrderDetails({ order }: { readonly order: Order }): ReactNode {
  const { email } = useAccount();
  return (
    <div role="status" className="stack">
      <h3>{t('subscription.ordered')}</h3>
      <dl className={styles.columns}>
        <div>
          <dt className="label">{t('subscription.reference')}</dt>
          <dd className="code">{order.reference}</dd>
        </div>
        <div>
          <dt className="label">{t('subscription.price')}</dt>
          <dd>{order.price}</dd>
        </div>
      </dl>
      <p className="multiline">{order.paymentInstructions}</p>
      <p className="secondary">{t('subscription.orderedHint', { email })}</p>
    </div>
  );
}
