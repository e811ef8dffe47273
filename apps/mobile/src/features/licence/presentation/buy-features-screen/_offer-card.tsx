import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/core/components/card';
import { LoadingIndicator } from '@/core/components/loading-indicator';
import { Notice } from '@/core/components/notice';
import { SingleFieldForm } from '@/core/components/single-field-form';
import { Text } from '@/core/components/text';
import type { AppError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';

import { useLicenceFeature } from '../licence-context';
import { EMAIL_FIELD } from './_email-field';

interface OfferCardProps {
  readonly priceQuery: UseQueryResult<string | null, AppError>;
}

export function OfferCard({ priceQuery }: OfferCardProps): ReactNode {
  const { purchaseLicence } = useLicenceFeature();
  if (!priceQuery.data) {
    return (
      <Card>
        <MissingPrice priceQuery={priceQuery} />
      </Card>
    );
  }

  return (
    <Card isPadded>
      <View>
        <Text variant="readout">{priceQuery.data}</Text>
        <Text variant="secondary" color="secondaryText">
          {t('licence.offer.terms')}
        </Text>
      </View>
      <SingleFieldForm
        field={{ ...EMAIL_FIELD, label: t('licence.offer.email') }}
        submitLabel={t('licence.offer.submit')}
        submit={purchaseLicence}
      />
    </Card>
  );
}

function MissingPrice({ priceQuery }: OfferCardProps): ReactNode {
  if (priceQuery.isPending) return <LoadingIndicator />;
  if (priceQuery.data === null) {
    return (
      <Notice
        icon={Info}
        color="secondaryText"
        message={t('licence.error.notForSale')}
      />
    );
  }
  return (
    <Notice
      icon={CloudOff}
      color="warning"
      message={t('licence.offer.unavailable')}
      action={{
        label: t('common.retry'),
        onPress: () => void priceQuery.refetch(),
      }}
    />
  );
}
