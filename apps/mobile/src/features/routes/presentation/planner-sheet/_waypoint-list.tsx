import { radius, sizes, spacing } from '@northing/design';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { type ReactNode, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, {
  type SortableGridRenderItemInfo,
} from 'react-native-sortables';

import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/theme-context';

import { type DraftWaypoint, reorderWaypoint } from '../../domain/route-draft';
import { useRoutesFeature } from '../routes-context';
import { WaypointRow } from './_waypoint-row';

/** Fixed, because a sheet that grows would shift the map between two taps. */
const LIST_HEIGHT = sizes.mapButton * 3.5;

interface WaypointListProps {
  readonly waypoints: readonly DraftWaypoint[];
}

export function WaypointList({ waypoints }: WaypointListProps): ReactNode {
  const { background } = usePalette();
  return (
    <View style={[styles.list, { backgroundColor: background }]}>
      {waypoints.length > 0 ? (
        <SortableRows waypoints={waypoints} />
      ) : (
        <View style={styles.hint}>
          <Icon icon={MapPinPlus} color="route" size={sizes.largeIcon} />
          <Text variant="heading" style={styles.hintText}>
            {t('routes.planner.addHint')}
          </Text>
          <Text
            variant="secondary"
            color="secondaryText"
            style={styles.hintText}
          >
            {t('routes.planner.moveHint')}
          </Text>
        </View>
      )}
    </View>
  );
}

function SortableRows({ waypoints }: WaypointListProps): ReactNode {
  const { updateDraft } = useRoutesFeature().planner;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const measuredRowCount = useRef(waypoints.length);
  const data = useMemo(() => [...waypoints], [waypoints]);

  function revealAddedRow(): void {
    if (waypoints.length > measuredRowCount.current) {
      scrollRef.current?.scrollToEnd();
    }
    measuredRowCount.current = waypoints.length;
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      nestedScrollEnabled
      onContentSizeChange={revealAddedRow}
    >
      <Sortable.Grid
        data={data}
        keyExtractor={getWaypointKey}
        renderItem={renderRow}
        scrollableRef={scrollRef}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1}
        overDrag="vertical"
        autoScrollActivationOffset={spacing.xxl}
        onDragEnd={({ fromIndex, toIndex }) =>
          updateDraft((draft) => reorderWaypoint(draft, { fromIndex, toIndex }))
        }
      />
    </Animated.ScrollView>
  );
}

function getWaypointKey({ key }: DraftWaypoint): string {
  return key;
}

function renderRow({
  item,
  index,
}: SortableGridRenderItemInfo<DraftWaypoint>): ReactNode {
  return <WaypointRow waypoint={item} index={index} />;
}

const styles = StyleSheet.create({
  list: {
    height: LIST_HEIGHT,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  hint: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  hintText: { textAlign: 'center' },
});
