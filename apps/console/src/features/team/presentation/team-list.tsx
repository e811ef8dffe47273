import { formatInteger } from '@northing/geo';
import { UsersIcon } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useNavigate } from 'react-router';

import { Button } from '../../../core/components/button';
import {
  EmptyState,
  QueryFallback,
} from '../../../core/components/empty-state';
import { VirtualList } from '../../../core/components/virtual-list';
import { t } from '../../../core/i18n/translate';
import type { Entity } from '../../group/domain/entity';
import { useEntitiesQuery } from '../../group/presentation/group-context';
import { EntityRow } from './entity-row';
import styles from './team.module.css';
import { useTeam } from './team-context';

/** A shorter list needs no filter. */
const MIN_FILTERED_COUNT = 10;

export function TeamList(): ReactNode {
  const query = useEntitiesQuery();
  const navigate = useNavigate();
  if (query.data === undefined) return <QueryFallback query={query} />;

  return (
    <>
      <FilteredEntityList />
      {query.data.length === 1 && (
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

function FilteredEntityList(): ReactNode {
  const { entities, visibleReports } = useTeam();
  const [isFiltered, setIsFiltered] = useState(false);
  const nonReportingCount = entities.length - visibleReports.fresh.length;

  function listNonReportingEntities(): Entity[] {
    const reportingIds = new Set(
      visibleReports.fresh.map(({ entityId }) => entityId)
    );
    return entities.filter(({ id }) => !reportingIds.has(id));
  }

  return (
    <>
      {(entities.length >= MIN_FILTERED_COUNT || isFiltered) && (
        <label className={styles.filter}>
          <input
            type="checkbox"
            checked={isFiltered}
            onChange={({ target }) => setIsFiltered(target.checked)}
          />
          {t('team.nonReporting', {
            count: formatInteger(nonReportingCount),
          })}
        </label>
      )}
      <VirtualList
        label={t('sidebar.team')}
        items={isFiltered ? listNonReportingEntities() : entities}
        renderItem={(entity) => <EntityRow entity={entity} />}
      />
    </>
  );
}
