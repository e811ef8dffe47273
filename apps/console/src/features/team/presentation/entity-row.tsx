import { formatAge, getReportFreshness } from '@northing/client';
import type { ReactNode } from 'react';

import { ListRow } from '../../../core/components/list-row';
import { useSettings } from '../../../core/core-context';
import { t } from '../../../core/i18n/translate';
import { showPositions } from '../../../core/map/map-camera';
import { useMap } from '../../../core/map/map-context';
import type { Entity } from '../domain/entity';
import { describeEntityType, summarizeReport } from './describe-report';
import { EntityBadge } from './entity-badge';
import styles from './team.module.css';
import { useTeam } from './team-context';

/** Returns a function that selects an entity and moves the map to it. */
function useShowEntity(): (entity: Entity) => void {
  const map = useMap();
  const { findReport, selectEntity } = useTeam();

  return ({ id }) => {
    const report = findReport(id);
    selectEntity(id);
    if (report) showPositions(map, [report]);
  };
}

export function EntityRow({ entity }: { readonly entity: Entity }): ReactNode {
  const { units } = useSettings();
  const { findReport, timeMs, selectedId } = useTeam();
  const showEntity = useShowEntity();
  const report = findReport(entity.id);
  const freshness = report ? getReportFreshness(report, timeMs) : 'expired';
  const summary = report
    ? summarizeReport(report, { freshness, units })
    : t('team.noPosition');

  return (
    <ListRow
      leading={<EntityBadge entity={entity} isFresh={freshness === 'fresh'} />}
      title={entity.name}
      subtitle={summary || describeEntityType(entity)}
      trailing={
        report && (
          <span className={styles.age} data-freshness={freshness}>
            {formatAge(timeMs - Date.parse(report.at))}
          </span>
        )
      }
      isSelected={entity.id === selectedId}
      onClick={() => showEntity(entity)}
    />
  );
}
