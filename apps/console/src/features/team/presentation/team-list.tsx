import { isReporting } from '@northing/client';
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
  const { entities, findReport, timeMs } = useTeam();
  const [isFiltered, setIsFiltered] = useState(false);
  const nonReportingEntities = entities.filter(
    ({ id }) => !isReporting(findReport(id)?.timeMs ?? null, timeMs)
  );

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
            count: formatInteger(nonReportingEntities.length),
          })}
        </label>
      )}
      {isFiltered && nonReportingEntities.length === 0 && (
        <p className={styles.emptyText}>{t('group.allReporting')}</p>
      )}
      <VirtualList
        label={t('sidebar.team')}
        items={isFiltered ? nonReportingEntities : entities}
        renderItem={(entity) => <EntityRow entity={entity} />}
      />
    </>
  );
}
