import type { ApiClient, ApiResult } from '@northing/client';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { IconButton } from '../../../../core/components/button';
import { ConfirmedAction } from '../../../../core/components/confirm-dialog';
import { useCore } from '../../../../core/core-context';
import { t } from '../../../../core/i18n/translate';
import { MEMBERSHIP_QUERY_KEY } from '../../../../core/server-calls/create-query-client';
import { useApiMutation } from '../../../../core/server-calls/use-api-mutation';

interface RemoveButtonProps {
  readonly icon: LucideIcon;
  readonly name: string;
  readonly message: string;
  readonly disabled?: boolean;
  readonly call: (api: ApiClient) => ApiResult<undefined>;
}

/** Removes a member or a tracker from the group, after a confirmation. */
export function RemoveButton({
  name,
  message,
  call,
  ...buttonProps
}: RemoveButtonProps): ReactNode {
  const { toasts } = useCore();
  const removal = useApiMutation({
    call,
    queryKey: MEMBERSHIP_QUERY_KEY,
    onSuccess: () => toasts.showMessage(t('manage.removed', { name })),
  });

  return (
    <ConfirmedAction
      title={t('member.removeTitle', { name })}
      message={message}
      confirmLabel={t('member.removeConfirm')}
      onConfirm={removal.mutate}
    >
      {(openDialog) => (
        <IconButton
          {...buttonProps}
          variant="danger"
          label={t('manage.removeNamed', { name })}
          onClick={openDialog}
        />
      )}
    </ConfirmedAction>
  );
}
