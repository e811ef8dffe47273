import { formatAge, getReportFreshness } from '@northing/client';
import type { ReactNode } from 'react';

import { ListRow } from '../../../core/components/list-row';
import { useSettings } from '../../../core/core-context';
import { t } from '../../../core/i18n/translate';
import { showPositions } from '../../../core/map/map-camera';
import { useMap } from '../../../core/map/map-context';
import type { Entity } from '../../group/domain/entity';
import { describeEntityType, summarizeReport } from './describe-report';
import { EntityBadge } from './entity-badge';
import styles from './team.module.css';
import { useTeam } from './team-context';

export function EntityRow({ entity }: { readonly entity: Entity }): ReactNode {
  const map = useMap();
  const { units } = useSettings();
  const { findReport, timeMs, selectedId, selectEntity } = useTeam();
  const report = findReport(entity.id);
  const freshness = report ? getReportFreshness(report, timeMs) : 'expired';
  const summary = report
    ? summarizeReport(report, { freshness, units })
    : t('team.noPosition');

  function showEntity(): void {
    selectEntity(entity.id);
    if (report) showPositions(map, [report]);
  }

  return (
    <ListRow
      leading={<EntityBadge entity={entity} isFresh={freshness === 'fresh'} />}
      title={entity.label}
      subtitle={summary || describeEntityType(entity)}
      trailing={
        report && (
          <span className={styles.age} data-freshness={freshness}>
            {formatAge(timeMs - report.timeMs)}
          </span>
        )
      }
      isSelected={entity.id === selectedId}
      onClick={showEntity}
    />
  );
}
