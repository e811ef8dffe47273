import { sizes, spacing } from '@northing/design';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '@/core/components/icon';
import { IconButton } from '@/core/components/icon-button';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { preventUnitWrapping } from '@/core/i18n/prevent-unit-wrapping';
import { t } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/theme-context';
import { useLegFormatter } from '@/features/settings/presentation/use-leg-formatter';

import {
  type DraftWaypoint,
  removeWaypoint,
  reorderWaypoint,
} from '../../domain/route-draft';
import { formatWaypointName } from '../route-text';
import { usePlannerState, useRoutesFeature } from '../routes-context';
import { WaypointBadge } from '../waypoint-badge';

export const MIN_ROW_HEIGHT = sizes.mapButton;

interface WaypointRowProps {
  readonly waypoint: DraftWaypoint;
  readonly index: number;
}

/** A waypoint with the leg that leads to it. */
export function WaypointRow({ waypoint, index }: WaypointRowProps): ReactNode {
  const { updateDraft, showWaypoint } = useRoutesFeature().planner;
  const { background } = usePalette();
  const formatLeg = useLegFormatter();
  const previous = usePlannerState(({ draft }) => draft?.waypoints[index - 1]);
  const leg = previous && formatLeg(previous, waypoint);
  const name = formatWaypointName(waypoint.name, index + 1);

  function handleMoveAction({ nativeEvent }: AccessibilityActionEvent): void {
    const toIndex = index + (nativeEvent.actionName === 'moveUp' ? -1 : 1);
    updateDraft((draft) =>
      reorderWaypoint(draft, { fromIndex: index, toIndex })
    );
  }

  return (
    <View style={[styles.row, { backgroundColor: background }]}>
      <Touchable
        accessibilityActions={[
          { name: 'moveUp', label: t('routes.planner.moveUp') },
          { name: 'moveDown', label: t('routes.planner.moveDown') },
        ]}
        onAccessibilityAction={handleMoveAction}
        onPress={() => showWaypoint(waypoint.key)}
        style={styles.summary}
      >
        <WaypointBadge number={index + 1} />
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="secondary" color="secondaryText" isTabular>
            {leg
              ? preventUnitWrapping(`${leg.distance} · ${leg.bearing}`)
              : t('routes.planner.start')}
          </Text>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon={X}
        color="secondaryText"
        label={t('routes.planner.remove', { name })}
        onPress={() =>
          updateDraft((draft) => removeWaypoint(draft, waypoint.key))
        }
      />
      <Sortable.Handle style={styles.handle}>
        <Icon icon={GripVertical} color="secondaryText" />
      </Sortable.Handle>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_ROW_HEIGHT,
    paddingLeft: spacing.md,
  },
  texts: { flex: 1 },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});
