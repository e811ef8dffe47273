import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { ScrollScreen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';
import { useAccount } from '@/features/account/presentation/account-context';

import { TrackerForm } from './_tracker-form';

export function AddTrackerScreen(): ReactNode {
  if (useAccount()?.role !== 'leader') return <Redirect href="/group" />;

  return (
    <ScrollScreen title={t('tracker.add')}>
      <TrackerForm />
    </ScrollScreen>
  );
}
