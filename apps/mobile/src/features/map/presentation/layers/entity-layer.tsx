import type { PositionReport } from '@northing/protocol';
import { memo, type ReactNode } from 'react';

import { useAccount } from '@/features/account/presentation/account-context';
import { EntityBadge } from '@/features/group/presentation/entity-badge';
import { useGroupState } from '@/features/group/presentation/group-context';
import {
  useAgeLabel,
  useReportFreshness,
} from '@/features/group/presentation/use-report-age';

import { useMapFeature, useMapScreenState } from '../map-context';
import { LabeledMarker } from './labeled-marker';
import { MARKER_Z_INDEX } from './marker-order';

/** Teammates and trackers. */
export function EntityLayer(): ReactNode {
  const ownId = useAccount()?.userId;
  const reports = useGroupState((state) => state.reportsByEntityId);

  return [...reports.values()]
    .filter(({ entityId }) => entityId !== ownId)
    .map((report) => <EntityMarker key={report.entityId} report={report} />);
}

const EntityMarker = memo(function EntityMarker({
  report,
}: {
  readonly report: PositionReport;
}): ReactNode {
  const { setSelection } = useMapFeature();
  const isSelected = useMapScreenState(
    ({ selection }) => selection?.id === report.entityId
  );
  const freshness = useReportFreshness(report.at);
  const ageLabel = useAgeLabel(report.at);
  // Selecting a member in the list shows even an expired last known position.
  if (freshness === 'expired' && !isSelected) return null;

  return (
    <LabeledMarker
      position={report}
      name={report.name}
      detail={ageLabel}
      zIndex={MARKER_Z_INDEX.entity}
      onPress={() => setSelection({ type: 'entity', id: report.entityId })}
    >
      <EntityBadge name={report.name} freshness={freshness} variant="marker" />
    </LabeledMarker>
  );
});
