import { type Member, type Role, roleSchema } from '@northing/protocol';
import { filterBySearchText, normalizeSearchText } from '@northing/text';
import { UserMinusIcon } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { IconButton } from '../../../../core/components/button';
import { ConfirmedAction } from '../../../../core/components/confirm-dialog';
import { QueryFallback } from '../../../../core/components/empty-state';
import { Select, TextField } from '../../../../core/components/fields';
import { ListRow } from '../../../../core/components/list-row';
import { VirtualList } from '../../../../core/components/virtual-list';
import { formatDateTime } from '../../../../core/i18n/format-time';
import { formatCount, t } from '../../../../core/i18n/translate';
import { MEMBERSHIP_QUERY_KEY } from '../../../../core/server-calls/create-query-client';
import { useApiMutation } from '../../../../core/server-calls/use-api-mutation';
import { useAccount } from '../../../account/presentation/account-context';
import { useGroupQuery } from '../../../group/presentation/group-context';
import { type Entity, listEntities } from '../../../team/domain/entity';
import { EntityBadge } from '../../../team/presentation/entity-badge';
import styles from './manage-screen.module.css';

/** A shorter list needs no filter. */
const MIN_FILTERED_COUNT = 10;

export function MembersPage(): ReactNode {
  const query = useGroupQuery();
  const [searchText, setSearchText] = useState('');
  if (query.data === undefined) return <QueryFallback query={query} />;

  const members = listEntities(query.data)
    .filter((entity) => entity.type === 'member')
    .map((member) => ({
      ...member,
      searchText: normalizeSearchText(member.name),
    }));
  const matches = filterBySearchText(members, searchText);

  return (
    <div className="card stack">
      <h3>{formatCount('members.count', members.length)}</h3>
      {(members.length >= MIN_FILTERED_COUNT || searchText) && (
        <TextField
          label={t('members.search')}
          value={searchText}
          onChange={setSearchText}
        />
      )}
      {matches.length === 0 && (
        <p className="secondary">{t('objects.list.noMatch.title')}</p>
      )}
      <VirtualList
        label={t('manage.members')}
        items={matches}
        renderItem={(member) => <MemberRow member={member} />}
      />
    </div>
  );
}

function MemberRow({
  member,
}: {
  readonly member: Entity & Member;
}): ReactNode {
  const account = useAccount();
  const { userId, name, role, lastSeenAt } = member;
  return (
    <ListRow
      leading={<EntityBadge entity={member} isFresh />}
      title={userId === account.userId ? t('group.ownName', { name }) : name}
      subtitle={
        lastSeenAt
          ? t('members.lastSeen', { time: formatDateTime(lastSeenAt) })
          : t('group.noPosition')
      }
      trailing={
        account.role === 'leader' ? (
          <MemberActions member={member} />
        ) : (
          <span className="secondary">{t(`group.role.${role}`)}</span>
        )
      }
    />
  );
}

function MemberActions({ member }: { readonly member: Member }): ReactNode {
  const { userId, name, role } = member;
  const isSelf = userId === useAccount().userId;
  const roleChange = useApiMutation({
    call: (api, newRole: Role) => api.changeMemberRole(userId, newRole),
    queryKey: MEMBERSHIP_QUERY_KEY,
  });
  const removal = useApiMutation({
    call: (api) => api.removeMember(userId),
    queryKey: MEMBERSHIP_QUERY_KEY,
  });

  return (
    <>
      <Select<Role>
        className={styles.role}
        aria-label={t('members.role', { name })}
        value={roleChange.isPending ? roleChange.variables : role}
        options={roleSchema.options}
        getLabel={(option) => t(`group.role.${option}`)}
        onChange={roleChange.mutate}
      />
      <ConfirmedAction
        title={t('member.removeTitle', { name })}
        message={t('member.removeMessage')}
        confirmLabel={t('member.removeConfirm')}
        onConfirm={removal.mutate}
      >
        {(openDialog) => (
          <IconButton
            variant="danger"
            icon={UserMinusIcon}
            label={t('manage.removeNamed', { name })}
            disabled={isSelf}
            onClick={openDialog}
          />
        )}
      </ConfirmedAction>
    </>
  );
}
