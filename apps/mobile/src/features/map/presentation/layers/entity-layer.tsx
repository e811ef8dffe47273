import type { PositionReport } from '@northing/protocol';
import { memo, type ReactNode } from 'react';

import { formatCount, t } from '@/core/i18n/translate';
import { EntityBadge } from '@/features/group/presentation/entity-badge';
import {
  useEntityLabel,
  useGroupState,
} from '@/features/group/presentation/group-context';
import {
  useAgeLabel,
  useReportFreshness,
} from '@/features/group/presentation/use-report-age';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { useMapFeature } from '../map-context';
import { useSheetPositionHandler } from '../use-active-sheet';
import { ClusterMarker } from './cluster-marker';
import { LabeledMarker } from './labeled-marker';
import { MARKER_Z_INDEX } from './marker-order';
import { PositionHistoryLines } from './position-history-lines';
import { useEntityLayout } from './use-entity-layout';

/** Teammates and trackers. */
export function EntityLayer(): ReactNode {
  const { entityIds, clusters } = useEntityLayout();
  const isHistoryShown = useSetting('showPositionHistory');

  return (
    <>
      {/* The canvas requires a stable order of shapes. */}
      {isHistoryShown &&
        [...entityIds]
          .sort()
          .map((id) => <PositionHistoryLines key={id} entityId={id} />)}
      {clusters.map((cluster) => (
        <ClusterMarker
          key={cluster.points[0]?.entityId}
          cluster={cluster}
          label={formatCount('group.entityCount', cluster.points.length)}
          color="team"
          zIndex={MARKER_Z_INDEX.entity}
        />
      ))}
      {entityIds.map((id) => (
        <EntityMarker key={id} entityId={id} />
      ))}
    </>
  );
}

const EntityMarker = memo(function EntityMarker({
  entityId,
}: {
  readonly entityId: string;
}): ReactNode {
  const report = useGroupState((state) =>
    state.reportsByEntityId.get(entityId)
  );
  return report && <ReportMarker report={report} />;
});

function ReportMarker({
  report,
}: {
  readonly report: PositionReport;
}): ReactNode {
  const { setSelection } = useMapFeature();
  const pickPosition = useSheetPositionHandler();
  const freshness = useReportFreshness(report.at);
  const label = useEntityLabel(report.entityId, report.name);
  const ageLabel = useAgeLabel(report.at);

  return (
    <LabeledMarker
      position={report}
      name={report.relayedBy ? t('member.relayedName', { name: label }) : label}
      detail={ageLabel}
      zIndex={MARKER_Z_INDEX.entity}
      onPress={() => {
        if (pickPosition)
          pickPosition({ lat: report.lat, lon: report.lon }, report.name);
        else setSelection({ type: 'entity', id: report.entityId });
      }}
    >
      <EntityBadge
        name={report.name}
        icon={report.icon}
        freshness={freshness}
        variant="marker"
      />
    </LabeledMarker>
  );
}
