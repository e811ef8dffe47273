import type { Member } from '@northing/protocol';
import { router } from 'expo-router';
import Shield from 'lucide-react-native/icons/shield';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';

import { ConfirmedAction } from '@/core/components/confirmed-action';
import { SectionLabel } from '@/core/components/section-label';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';

import { useEntityLabel, useGroupFeature } from '../group-context';

interface LeaderActionsProps {
  readonly member: Member;
  readonly isSelf: boolean;
}

export function LeaderActions({
  member,
  isSelf,
}: LeaderActionsProps): ReactNode {
  const { userId, role } = member;
  const name = useEntityLabel(userId, member.name);
  const { toasts } = useCore();
  const { changeRole, removeMember } = useGroupFeature();
  const isLeader = role === 'leader';
  const change = isLeader ? 'demote' : 'promote';

  return (
    <>
      <SectionLabel
        text={t('member.role', { role: t(`group.role.${role}`) })}
      />
      <ConfirmedAction
        button={{
          icon: isLeader ? ShieldOff : Shield,
          label: t(`member.${change}`),
        }}
        dialog={{
          title: t(`member.${change}Title`, { name }),
          message: t('member.roleMessage'),
          confirmLabel: t('member.roleConfirm'),
        }}
        run={() => changeRole(userId, isLeader ? 'member' : 'leader')}
      />
      {!isSelf && (
        <ConfirmedAction
          button={{ variant: 'plainDestructive', label: t('member.remove') }}
          dialog={{
            title: t('member.removeTitle', { name }),
            message: t('member.removeMessage'),
            confirmLabel: t('member.removeConfirm'),
            isDestructive: true,
          }}
          run={() => removeMember(userId)}
          onSuccess={() => {
            router.dismissTo('/group');
            toasts.showMessage(t('member.removed', { name }));
          }}
        />
      )}
    </>
  );
}
