import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { t } from '@/core/i18n/translate';

import { useAccount } from './account-context';

interface PublishButtonProps {
  /** The id of a route or a finished track. */
  readonly id: string;
  /** Stores unsaved changes first, and resolves with `false` on a failure. */
  readonly saveChanges?: () => Promise<boolean>;
}

/** Opens the Publish screen. Only a group member sees it. */
export function PublishButton({
  id,
  saveChanges,
}: PublishButtonProps): ReactNode {
  if (!useAccount()?.group) return null;

  async function openPublishScreen(): Promise<void> {
    if (saveChanges && !(await saveChanges())) return;
    router.navigate({ pathname: '/publish', params: { id } });
  }

  return (
    <Button
      variant="secondary"
      icon={Users}
      label={t('publish.title')}
      onPress={openPublishScreen}
    />
  );
}
