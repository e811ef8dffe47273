import type { LatLon } from '@northing/geo';
import type { PositionReport } from '@northing/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@/core/components/divider';
import { ListRow } from '@/core/components/list-row';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { EntityBadge } from '@/features/group/presentation/entity-badge';
import {
  useAgeLabel,
  useReportFreshness,
} from '@/features/group/presentation/use-report-age';
import { useFreshFix } from '@/features/location/presentation/location-context';
import { ObjectBadge } from '@/features/objects/presentation/object-badge';
import { useLegFormatter } from '@/features/settings/presentation/use-leg-formatter';

import { useSelectedItem } from '../../use-selected-item';

export function SelectionRow(): ReactNode {
  const item = useSelectedItem();
  if (item === null) return null;

  return (
    <>
      {item.type === 'entity' ? (
        <EntitySummary report={item.report} />
      ) : (
        <ListRow
          leading={<ObjectBadge object={item.object} />}
          title={item.object.name}
          subtitle={t(`objects.kind.${item.object.kind}`)}
          trailing={<LegReadout target={item.position} />}
        />
      )}
      <Divider />
    </>
  );
}

function EntitySummary({
  report,
}: {
  readonly report: PositionReport;
}): ReactNode {
  const freshness = useReportFreshness(report.at);
  const age = useAgeLabel(report.at);
  return (
    <ListRow
      leading={<EntityBadge name={report.name} freshness={freshness} />}
      title={report.name}
      subtitle={t(`map.entity.${report.entityType}`, { age })}
      trailing={<LegReadout target={report} />}
    />
  );
}

function LegReadout({ target }: { readonly target: LatLon }): ReactNode {
  const fix = useFreshFix();
  const formatLeg = useLegFormatter();
  if (fix === null) {
    return (
      <Text variant="secondary" color="secondaryText">
        {t('map.noFixShort')}
      </Text>
    );
  }

  const { bearing, distance } = formatLeg(fix, target);
  return (
    <View style={{ alignItems: 'flex-end' }}>
      <Text variant="heading" isTabular>
        {bearing}
      </Text>
      <Text variant="heading" isTabular>
        {distance}
      </Text>
    </View>
  );
}
