import { filterBySearchText, normalizeSearchText } from '@northing/text';
import { type ReactNode, useState } from 'react';

import { QueryFallback } from '../../../../core/components/empty-state';
import { TextField } from '../../../../core/components/fields';
import { VirtualList } from '../../../../core/components/virtual-list';
import { formatCount, t } from '../../../../core/i18n/translate';
import type { MemberEntity } from '../../../group/domain/entity';
import { useEntitiesQuery } from '../../../group/presentation/group-context';
import { MemberRow } from './_member-row';

/** A shorter list needs no filter. */
const MIN_FILTERED_COUNT = 10;

export function MembersPage(): ReactNode {
  const query = useEntitiesQuery();
  const [searchText, setSearchText] = useState('');
  if (query.data === undefined) return <QueryFallback query={query} />;

  const members = query.data
    .filter((entity) => entity.type === 'member')
    .map((member) => ({ ...member, searchText: buildSearchText(member) }));
  const matches = filterBySearchText(members, searchText);

  return (
    <div className="card stack">
      <h3>{formatCount('members.count', members.length)}</h3>
      {(members.length >= MIN_FILTERED_COUNT || searchText) && (
        <TextField
          type="search"
          label={t('members.search')}
          placeholder={t('members.searchPlaceholder')}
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

function buildSearchText({ label, role }: MemberEntity): string {
  return normalizeSearchText(
    role === 'leader' ? `${label} ${t('group.role.leader')}` : label
  );
}
