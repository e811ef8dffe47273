import { type Role, roleSchema } from '@northing/protocol';
import { UserMinusIcon } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from '../../../../core/components/confirm-dialog';
import { Select } from '../../../../core/components/fields';
import { ListRow } from '../../../../core/components/list-row';
import { useCore } from '../../../../core/core-context';
import { formatDateTime } from '../../../../core/i18n/format-time';
import { t } from '../../../../core/i18n/translate';
import { MEMBERSHIP_QUERY_KEY } from '../../../../core/server-calls/create-query-client';
import { useApiMutation } from '../../../../core/server-calls/use-api-mutation';
import { useAccount } from '../../../account/presentation/account-context';
import type { MemberEntity } from '../../../group/domain/entity';
import { EntityBadge } from '../../../team/presentation/entity-badge';
import { RemoveButton } from './_remove-button';
import styles from './manage-screen.module.css';

interface MemberProps {
  readonly member: MemberEntity;
}

export function MemberRow({ member }: MemberProps): ReactNode {
  const account = useAccount();
  const { id, label, role, lastSeenAt } = member;
  const isSelf = id === account.userId;

  return (
    <ListRow
      leading={<EntityBadge entity={member} isFresh={lastSeenAt !== null} />}
      title={isSelf ? t('group.ownName', { name: label }) : label}
      subtitle={
        lastSeenAt
          ? t('members.lastSeen', { time: formatDateTime(lastSeenAt) })
          : t('group.noPosition')
      }
      trailing={
        account.role === 'leader' ? (
          <>
            <RoleSelect member={member} />
            <RemoveButton
              icon={UserMinusIcon}
              name={label}
              message={t('member.removeMessage')}
              disabled={isSelf}
              call={(api) => api.removeMember(id)}
            />
          </>
        ) : (
          <span className="secondary">{t(`group.role.${role}`)}</span>
        )
      }
    />
  );
}

function RoleSelect({ member }: MemberProps): ReactNode {
  const { toasts } = useCore();
  const { id, label: name, role } = member;
  const isSelf = id === useAccount().userId;
  const [isConfirming, setIsConfirming] = useState(false);
  const roleChange = useApiMutation({
    call: (api, newRole: Role) => api.changeMemberRole(id, newRole),
    queryKey: MEMBERSHIP_QUERY_KEY,
    onSuccess: (_output, newRole) =>
      toasts.showMessage(t(`members.roleChanged.${newRole}`, { name })),
  });

  return (
    <>
      <Select<Role>
        className={styles.role}
        aria-label={t('members.role', { name })}
        value={roleChange.isPending ? roleChange.variables : role}
        options={roleSchema.options}
        getLabel={(option) => t(`group.role.${option}`)}
        onChange={isSelf ? () => setIsConfirming(true) : roleChange.mutate}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('members.selfDemotion.title')}
          message={t('members.selfDemotion.message')}
          confirmLabel={t('members.selfDemotion.confirm')}
          onConfirm={() => roleChange.mutate('member')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
