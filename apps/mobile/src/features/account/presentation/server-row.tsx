import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';

import { IconBadge } from '@/core/components/badge';
import { ListRow } from '@/core/components/list-row';
import { t } from '@/core/i18n/translate';

import { useAccountFeature } from './account-context';

interface ServerRowProps {
  readonly baseUrl: string;
  readonly onPress?: () => void;
}

export function ServerRow({ baseUrl, onPress }: ServerRowProps): ReactNode {
  const isDefault = baseUrl === useAccountFeature().defaultServerUrl;
  return (
    <ListRow
      leading={<IconBadge icon={Server} />}
      title={baseUrl.replace(/^https:\/\//, '')}
      subtitle={t(isDefault ? 'account.defaultServer' : 'account.ownServer')}
      onPress={onPress}
    />
  );
}
