import { spacing } from '@northing/design';
import type { LatLon } from '@northing/geo';
import type { MapObject, PositionReport } from '@northing/protocol';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/core/components/divider';
import { ListRow } from '@/core/components/list-row';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { useIsShortWindow } from '@/core/use-window-size';
import { EntityBadge } from '@/features/group/presentation/entity-badge';
import {
  useAgeLabel,
  useReportFreshness,
} from '@/features/group/presentation/use-report-age';
import { useFreshFix } from '@/features/location/presentation/location-context';
import { ObjectBadge } from '@/features/objects/presentation/object-badge';
import { useObjectsFeature } from '@/features/objects/presentation/objects-context';
import { useObjectSummary } from '@/features/objects/presentation/use-object-summary';
import { useLegFormatter } from '@/features/settings/presentation/use-leg-formatter';

import { useSelectedItem } from '../../use-selected-item';
import { SelectionActions } from './_selection-actions';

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
  const { openObject } = useObjectsFeature().editor;
  const summary = useObjectSummary(object);
  const isShortWindow = useIsShortWindow();
  return (
    <>
      <ListRow
        leading={!isShortWindow && <ObjectBadge object={object} />}
        title={object.name}
        subtitle={summary}
        trailing={<LegReadout target={position} />}
        onPress={() => openObject(object)}
      />
      {object.note !== '' && !isShortWindow && (
        <Text variant="secondary" numberOfLines={2} style={styles.note}>
          {object.note}
        </Text>
      )}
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
  const lines = [
    t(`map.entity.${report.entityType}`, { age }),
    report.relayedBy && t('member.relayedBy', { name: report.relayedBy }),
  ];
  return (
    <ListRow
      leading={
        <EntityBadge
          name={report.name}
          icon={report.icon}
          freshness={freshness}
        />
      }
      title={report.name}
      subtitle={lines.filter(Boolean).join('\n')}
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
    <View style={styles.leg}>
      <Text variant="heading" isTabular>
        {bearing}
      </Text>
      <Text variant="heading" isTabular>
        {distance}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  leg: { alignItems: 'flex-end' },
});
