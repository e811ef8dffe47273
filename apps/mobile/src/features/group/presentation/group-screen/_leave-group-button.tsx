import type { Account } from '@northing/protocol';
import type { ReactNode } from 'react';

import { ConfirmedAction } from '@/core/components/confirmed-action';
import { t } from '@/core/i18n/translate';

import { useGroupFeature, useGroupState } from '../group-context';

interface LeaveGroupButtonProps {
  readonly account: Account;
  readonly groupName: string;
}

export function LeaveGroupButton({
  account,
  groupName,
}: LeaveGroupButtonProps): ReactNode {
  const { leaveGroup } = useGroupFeature();
  const isLastMember = useGroupState(
    ({ roster }) => roster?.members.length === 1
  );

  return (
    <ConfirmedAction
      button={{ variant: 'plainDestructive', label: t('group.leave') }}
      dialog={{
        title: t('group.leaveTitle', { name: groupName }),
        message: t(
          isLastMember ? 'group.leaveLastMessage' : 'group.leaveMessage'
        ),
        confirmLabel: t('group.leaveConfirm'),
        isDestructive: true,
      }}
      run={() => leaveGroup(account)}
    />
  );
}
