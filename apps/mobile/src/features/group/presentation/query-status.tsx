import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { LoadingIndicator } from '@/core/components/loading-indicator';
import { Notice } from '@/core/components/notice';
import type { AppError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';

export interface QueryState<T> {
  readonly data: T | null | undefined;
  readonly error: AppError | null;
  readonly refetch: () => Promise<unknown>;
}

/** The progress or the error of a `query` that has no data yet. */
export function QueryStatus({
  query: { data, error, refetch },
}: {
  readonly query: QueryState<unknown>;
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
