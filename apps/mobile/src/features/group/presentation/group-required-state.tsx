import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { ScrollScreen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';

/** Replaces the screen `title` for a user who is in no group. */
export function GroupRequiredState({
  title,
}: {
  readonly title: string;
}): ReactNode {
  return (
    <ScrollScreen title={title}>
      <EmptyState
        icon={Users}
        title={t('group.required.title')}
        message={t('group.required.message')}
        action={{
          label: t('group.joinTitle'),
          onPress: () => router.dismissTo('/group'),
        }}
      />
    </ScrollScreen>
  );
}
