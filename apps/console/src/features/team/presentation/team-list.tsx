import { UsersIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';

import { Button } from '../../../core/components/button';
import {
  EmptyState,
  QueryFallback,
} from '../../../core/components/empty-state';
import { VirtualList } from '../../../core/components/virtual-list';
import { t } from '../../../core/i18n/translate';
import { useEntitiesQuery } from '../../group/presentation/group-context';
import { EntityRow } from './entity-row';
import { useTeam } from './team-context';

export function TeamList(): ReactNode {
  const query = useEntitiesQuery();
  const { entities } = useTeam();
  const navigate = useNavigate();
  if (query.data === undefined) return <QueryFallback query={query} />;

  return (
    <>
      <VirtualList
        label={t('sidebar.team')}
        items={entities}
        renderItem={(entity) => <EntityRow entity={entity} />}
      />
      {entities.length === 1 && (
        <EmptyState
          icon={UsersIcon}
          title={t('team.empty.title')}
          message={t('team.empty.message')}
        >
          <Button
            variant="secondary"
            label={t('manage.invite')}
            onClick={() => void navigate('/manage/invite')}
          />
        </EmptyState>
      )}
    </>
  );
}
