import { classifyReportAge, formatAge } from '@northing/client';
import { memo, type ReactNode, useMemo } from 'react';

import { t } from '../../../core/i18n/translate';
import { useMapView } from '../../../core/map/map-camera';
import { LabeledMarker } from '../../../core/map/map-marker';
import { selectMarkers } from '../../../core/map/select-markers';
import type { Entity } from '../../group/domain/entity';
import type { TimedReport } from '../../group/domain/timed-report';
import { EntityBadge } from './entity-badge';
import { useTeam } from './team-context';
import { useTeamDots } from './use-team-dots';

/** Draws members and trackers. An expired position shows only when selected. */
export function TeamLayer(): ReactNode {
  const {
    entitiesById,
    findReport,
    visibleReports,
    timeMs,
    selectedId,
    selectEntity,
  } = useTeam();
  const view = useMapView();
  useTeamDots(visibleReports, selectEntity);

  const spacedReports = useMemo(
    () =>
      selectMarkers([...visibleReports.fresh, ...visibleReports.stale], view),
    [visibleReports, view]
  );
  const markedReports = new Set(spacedReports);
  const selectedReport = findReport(selectedId ?? '');
  if (selectedReport) markedReports.add(selectedReport);

  return Array.from(markedReports, (report) => {
    const entity = entitiesById.get(report.entityId);
    return (
      entity && (
        <EntityMarker
          key={entity.id}
          entity={entity}
          report={report}
          ageMs={timeMs - report.timeMs}
          isSelected={entity.id === selectedId}
          onSelect={selectEntity}
        />
      )
    );
  });
}

interface EntityMarkerProps {
  readonly entity: Entity;
  readonly report: TimedReport;
  readonly ageMs: number;
  readonly isSelected: boolean;
  readonly onSelect: (entityId: string) => void;
}

const EntityMarker = memo(function EntityMarker({
  entity,
  report,
  ageMs,
  isSelected,
  onSelect,
}: EntityMarkerProps): ReactNode {
  return (
    <LabeledMarker
      position={report}
      level={isSelected ? 'selection' : 'team'}
      name={
        report.relayedBy
          ? t('member.relayedName', { name: entity.label })
          : entity.label
      }
      detail={formatAge(ageMs)}
      onClick={() => onSelect(entity.id)}
    >
      <EntityBadge
        entity={entity}
        isFresh={classifyReportAge(ageMs) === 'fresh'}
      />
    </LabeledMarker>
  );
});
