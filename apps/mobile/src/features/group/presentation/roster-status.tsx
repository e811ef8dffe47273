import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { LoadingIndicator } from '@/core/components/loading-indicator';
import { Notice } from '@/core/components/notice';
import { t } from '@/core/i18n/translate';

import type { GroupQuery } from './use-group-query';

/** Stands in for a member list that has never been loaded. */
export function RosterStatus({
  query: { data, error, refetch },
}: {
  readonly query: GroupQuery;
}): ReactNode {
  if (data) return null;
  if (!error) return <LoadingIndicator />;

  return (
    <Card>
      <Notice
        icon={CircleAlert}
        color="danger"
        message={t(error.textKey)}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    </Card>
  );
}
