import type { LatLon } from '@northing/geo';
import type { MapObject, PositionReport } from '@northing/protocol';
import type { ReactNode } from 'react';

import { Divider } from '@/core/components/divider';
import { t } from '@/core/i18n/translate';
import { EntityBadge } from '@/features/group/presentation/entity-badge';
import { useEntityLabel } from '@/features/group/presentation/group-context';
import {
  useAgeLabel,
  useReportFreshness,
} from '@/features/group/presentation/use-report-age';
import { ObjectBadge } from '@/features/objects/presentation/object-badge';
import { useObjectSummary } from '@/features/objects/presentation/use-object-summary';

import { useSelectedItem } from '../../use-selected-item';
import { SelectionActions } from './_selection-actions';
import { SelectionSummary } from './_selection-summary';

export function SelectionRow(): ReactNode {
  const item = useSelectedItem();
  if (item === null) return null;

  return (
    <>
      {item.type === 'entity' ? (
        <EntitySummary report={item.report} />
      ) : (
        <ObjectSummary object={item.object} position={item.position} />
      )}
      <SelectionActions item={item} />
      <Divider />
    </>
  );
}

interface ObjectSummaryProps {
  readonly object: MapObject;
  readonly position: LatLon;
}

function ObjectSummary({ object, position }: ObjectSummaryProps): ReactNode {
  return (
    <SelectionSummary
      badge={<ObjectBadge object={object} />}
      name={object.name}
      detail={useObjectSummary(object)}
      note={object.note}
      position={position}
    />
  );
}

function EntitySummary({
  report,
}: {
  readonly report: PositionReport;
}): ReactNode {
  const { name, icon, at, entityType, relayedBy } = report;
  const label = useEntityLabel(report.entityId, name);
  const freshness = useReportFreshness(at);
  const age = useAgeLabel(at);
  const lines = [
    t(`map.entity.${entityType}`, { age }),
    relayedBy && t('member.relayedBy', { name: relayedBy }),
  ];
  return (
    <SelectionSummary
      badge={<EntityBadge name={name} icon={icon} freshness={freshness} />}
      name={label}
      detail={lines.filter(Boolean).join('\n')}
      position={report}
    />
  );
}
