import { radius, sizes, spacing } from '@northing/design';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { type ReactNode, useMemo, useRef, useState } from 'react';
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
import { MIN_ROW_HEIGHT, WaypointRow } from './_waypoint-row';

/** Fixed, because a sheet that grows would shift the map between two taps. */
const LIST_HEIGHT = MIN_ROW_HEIGHT * 3.5;

/** A sortable list is not virtualized, so a long route is mounted in batches. */
const BATCH_ROW_COUNT = 12;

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
  const isDragging = useRef(false);
  const [rowLimit, setRowLimit] = useState(() =>
    increaseRowLimit(0, waypoints.length)
  );
  const data = useMemo(
    () => waypoints.slice(0, rowLimit),
    [waypoints, rowLimit]
  );

  function mountApproachingRows(offset: number): void {
    const isNearEnd = offset + 2 * LIST_HEIGHT > rowLimit * MIN_ROW_HEIGHT;
    // New rows would reset the order of a running drag.
    if (isNearEnd && !isDragging.current) {
      setRowLimit(increaseRowLimit(rowLimit, waypoints.length));
    }
  }

  function revealAddedRow(): void {
    if (rowLimit === Infinity && waypoints.length > measuredRowCount.current) {
      scrollRef.current?.scrollToEnd();
    }
    measuredRowCount.current = waypoints.length;
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      nestedScrollEnabled
      onScroll={({ nativeEvent }) =>
        mountApproachingRows(nativeEvent.contentOffset.y)
      }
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
        onDragStart={() => {
          isDragging.current = true;
        }}
        onDragEnd={({ fromIndex, toIndex }) => {
          isDragging.current = false;
          updateDraft((draft) =>
            reorderWaypoint(draft, { fromIndex, toIndex })
          );
        }}
      />
    </Animated.ScrollView>
  );
}

/** The last batch lifts the limit, so that added waypoints get their rows. */
function increaseRowLimit(rowLimit: number, rowCount: number): number {
  const nextLimit = rowLimit + BATCH_ROW_COUNT;
  return nextLimit < rowCount ? nextLimit : Infinity;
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
