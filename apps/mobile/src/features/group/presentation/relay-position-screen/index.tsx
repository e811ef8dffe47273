import { latLonSchema, timestampSchema } from '@northing/protocol';
import { router, useLocalSearchParams } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { EmptyState } from '@/core/components/empty-state';
import { Screen, ScrollScreen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';
import { useAccount } from '@/features/account/presentation/account-context';

import { GroupRequiredState } from '../group-required-state';
import { SenderPicker } from './_sender-picker';

const numberTextSchema = z.string().trim().min(1).transform(Number);

const parametersSchema = z.object({
  name: z.string(),
  lat: numberTextSchema.pipe(latLonSchema.shape.lat),
  lon: numberTextSchema.pipe(latLonSchema.shape.lon),
  at: timestampSchema,
});

/** Passes a position that arrived by SMS on to the whole group. */
export function RelayPositionScreen(): ReactNode {
  const position = parametersSchema.safeParse(useLocalSearchParams()).data;
  const group = useAccount()?.group;
  if (!group) return <GroupRequiredState title={t('relay.title')} />;

  if (position === undefined) {
    return (
      <ScrollScreen title={t('relay.title')}>
        <EmptyState
          icon={CircleAlert}
          title={t('relay.invalid.title')}
          message={t('relay.invalid.message')}
          action={{
            label: t('relay.invalid.action'),
            onPress: () => router.dismissTo('/import'),
          }}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen title={t('relay.title')}>
      <SenderPicker group={group} position={position} />
    </Screen>
  );
}
