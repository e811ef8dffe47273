import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Card } from '@/core/components/card';
import { EmptyState } from '@/core/components/empty-state';
import { ScrollScreen } from '@/core/components/screen';
import { SectionLabel } from '@/core/components/section-label';
import { t } from '@/core/i18n/translate';
import { useResultQuery } from '@/core/server-calls/use-result-query';

import { useIsLicensed, useLicenceFeature } from '../licence-context';
import { KeyForm } from './_key-form';
import { OfferCard } from './_offer-card';
import { PendingOrderCard } from './_pending-order-card';
import { ResendForm } from './_resend-form';
import { TierTable } from './_tier-table';
import { useKeyLink } from './_use-key-link';

export function BuyFeaturesScreen(): ReactNode {
  const isLicensed = useIsLicensed();
  useKeyLink();

  return (
    <ScrollScreen title={t('licence.title')}>
      {isLicensed ? (
        <EmptyState
          icon={BadgeCheck}
          title={t('licence.full.title')}
          message={t('licence.full.message')}
          action={{ label: t('licence.full.continue'), onPress: router.back }}
        />
      ) : (
        <FreeTierSections />
      )}
    </ScrollScreen>
  );
}

function FreeTierSections(): ReactNode {
  const { orderStore, getPrice } = useLicenceFeature();
  const { pendingOrder } = useStore(orderStore);
  const priceQuery = useResultQuery({
    queryKey: ['licencePrice'],
    load: getPrice,
  });

  return (
    <>
      {pendingOrder === null ? (
        <>
          <TierTable />
          <OfferCard priceQuery={priceQuery} />
        </>
      ) : (
        <PendingOrderCard order={pendingOrder} />
      )}
      <SectionLabel text={t('licence.restore.title')} />
      <Card isPadded>
        <KeyForm />
        {priceQuery.data !== null && (
          <ResendForm initialEmail={pendingOrder?.email} />
        )}
      </Card>
    </>
  );
}
