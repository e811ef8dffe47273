import { radius, sizes } from '@northing/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/core/components/text';
import { usePalette } from '@/core/theme/theme-context';

const WAYPOINT_BADGE_SIZE = sizes.largeIcon;

interface WaypointBadgeProps {
  readonly number: number;
  readonly isHighlighted?: boolean;
}

export function WaypointBadge({
  number,
  isHighlighted = false,
}: WaypointBadgeProps): ReactNode {
  const { route, card } = usePalette();
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        { borderColor: route, backgroundColor: isHighlighted ? route : card },
      ]}
    >
      <Text
        variant={number < 100 ? 'secondaryStrong' : 'label'}
        color={isHighlighted ? 'onAccent' : 'route'}
        allowFontScaling={false}
      >
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: WAYPOINT_BADGE_SIZE,
    height: WAYPOINT_BADGE_SIZE,
    borderWidth: sizes.outline + sizes.divider,
    borderRadius: radius.round,
  },
});
