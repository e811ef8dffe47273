import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { ScrollScreen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';

interface GroupRequiredStateProps {
  readonly title: string;
  /** Shown above the explanation. */
  readonly children?: ReactNode;
}

/** Replaces the screen `title` for a user who is in no group. */
export function GroupRequiredState({
  title,
  children,
}: GroupRequiredStateProps): ReactNode {
  return (
    <ScrollScreen title={title}>
      {children}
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
