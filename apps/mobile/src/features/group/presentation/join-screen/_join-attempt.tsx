import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { LoadingIndicator } from '@/core/components/loading-indicator';
import { t } from '@/core/i18n/translate';

import { useGroupFeature } from '../group-context';

/** Joins with `code` when it mounts. */
export function JoinAttempt({ code }: { readonly code: string }): ReactNode {
  const { joinGroup } = useGroupFeature();
  const { mutate: join, data: result } = useMutation({
    mutationFn: () => joinGroup(code),
    onSuccess: (joinResult) => {
      if (joinResult.isOk()) router.dismissTo('/group?joined=true');
    },
  });
  useEffect(() => join(), [join]);
  if (!result?.isErr()) return <LoadingIndicator />;

  return (
    <EmptyState
      icon={CircleAlert}
      title={t('join.failed')}
      message={t(result.error.textKey)}
      action={
        result.error.isTransient
          ? { label: t('common.retry'), onPress: join }
          : {
              label: t('common.close'),
              onPress: () => router.dismissTo('/group'),
            }
      }
    />
  );
}
