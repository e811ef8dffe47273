import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { ScrollScreen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';

import { useLimits } from './licence-context';

interface ServerAccessGateProps {
  readonly title: string;
  readonly children: ReactNode;
}

/** On the free tier, replaces a server screen with a locked one. */
export function ServerAccessGate({
  title,
  children,
}: ServerAccessGateProps): ReactNode {
  if (useLimits().serverAccess) return children;

  return (
    <ScrollScreen title={title}>
      <EmptyState
        icon={Lock}
        title={t('licence.locked.title')}
        message={t('licence.locked.message')}
        action={{
          label: t('licence.upgrade.confirm'),
          onPress: () => router.navigate('/buy-features'),
        }}
      />
    </ScrollScreen>
  );
}
