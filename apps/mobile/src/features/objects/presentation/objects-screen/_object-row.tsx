import { spacing } from '@northing/design';
import { calculateAnchor, calculateBounds } from '@northing/geo';
import type { MapObject } from '@northing/protocol';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/core/components/icon-button';
import { ListRow } from '@/core/components/list-row';
import { SwipeToDelete } from '@/core/components/swipe-to-delete';
import { preventUnitWrapping } from '@/core/i18n/prevent-unit-wrapping';
import { t } from '@/core/i18n/translate';
import { showOnMap } from '@/core/navigation/show-on-map';
import { useFreshFix } from '@/features/location/presentation/location-context';
import { useLegFormatter } from '@/features/settings/presentation/use-leg-formatter';

import { ObjectBadge } from '../object-badge';
import { useObjectsFeature } from '../objects-context';
import { useObjectDeletion } from '../use-object-deletion';
import { useObjectSummary } from '../use-object-summary';

export function ObjectRow({
  object,
}: {
  readonly object: MapObject;
}): ReactNode {
  const { editor } = useObjectsFeature();
  const { requestDeletion, dialog } = useObjectDeletion(object);

  function editObject(): void {
    editor.openObject(object);
    router.dismissTo('/');
  }

  function showObject(): void {
    const bounds = calculateBounds(object.coords);
    if (bounds === null) {
      editObject();
      return;
    }
    // An open editor would hide the selection, and move its point on a map tap.
    editor.requestClose();
    showOnMap({ bounds, selection: { type: 'object', id: object.id } });
  }

  return (
    <>
      <SwipeToDelete item={object} onDelete={requestDeletion}>
        <View style={styles.row}>
          <View style={styles.summary}>
            <ObjectSummary
              object={object}
              badge={<ObjectBadge object={object} />}
              onPress={showObject}
            />
          </View>
          <IconButton
            variant="plain"
            icon={Pencil}
            color="secondaryText"
            label={t('objects.action.editNamed', { name: object.name })}
            onPress={editObject}
          />
        </View>
      </SwipeToDelete>
      {dialog}
    </>
  );
}

interface ObjectSummaryProps {
  readonly object: MapObject;
  /** An element, so that a new fix does not render its image again. */
  readonly badge: ReactNode;
  readonly onPress: () => void;
}

function ObjectSummary({
  object,
  badge,
  onPress,
}: ObjectSummaryProps): ReactNode {
  const summary = useObjectSummary(object);
  const fix = useFreshFix();
  const formatLeg = useLegFormatter();
  const anchor = useMemo(() => calculateAnchor(object), [object]);
  const kind = t(`objects.kind.${object.kind}`);
  const lines = [
    object.kind === 'point'
      ? summary
      : t('objects.list.shape', { kind, summary }),
    // The line stays without a fix, so that losing one does not move the rows.
    anchor &&
      (fix
        ? t('objects.list.leg', formatLeg(fix, anchor))
        : t('objects.list.unknownLeg')),
  ];

  return (
    <ListRow
      leading={badge}
      title={object.name}
      subtitle={preventUnitWrapping(lines.filter(Boolean).join('\n'))}
      trailing={null}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  // The button's own margin replaces the padding of the row.
  summary: { flex: 1, marginRight: -spacing.lg },
});
