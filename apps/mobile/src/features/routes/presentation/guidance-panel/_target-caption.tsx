import { formatAge } from '@northing/client';
import { spacing } from '@northing/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimeSelector } from '@/core/clock/use-time-selector';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';

import { getTarget, type Guidance, hasRoute } from '../../domain/guidance';
import { formatWaypointName } from '../route-text';

/** The target's name, with its number in the route or the age of its position. */
export function TargetCaption({
  guidance,
}: {
  readonly guidance: Guidance;
}): ReactNode {
  const detail = useTimeSelector((nowMs) => formatDetail(guidance, nowMs));

  return (
    <View accessible style={styles.caption}>
      <Text
        variant="secondary"
        color="secondaryText"
        numberOfLines={1}
        style={styles.name}
      >
        {formatCaption(guidance)}
      </Text>
      {detail !== null && (
        <Text
          variant="secondary"
          color="secondaryText"
          isTabular
          style={styles.detail}
        >
          {`· ${detail}`}
        </Text>
      )}
    </View>
  );
}

function formatCaption(guidance: Guidance): string {
  const { targetIndex, direction } = guidance;
  const name = formatWaypointName(getTarget(guidance).name, targetIndex + 1);
  if (!hasRoute(guidance)) return t('guidance.goingTo', { name });
  return t(direction === 1 ? 'guidance.next' : 'guidance.nextReversed', {
    name,
  });
}

function formatDetail(guidance: Guidance, nowMs: number): string | null {
  const { targetIndex, targetTimeMs, waypoints } = guidance;
  if (hasRoute(guidance)) {
    const number = targetIndex + 1;
    return t('guidance.progress', { number, count: waypoints.length });
  }
  if (targetTimeMs === null) return null;
  return t('guidance.targetAge', { age: formatAge(nowMs - targetTimeMs) });
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', gap: spacing.xs },
  name: { flexShrink: 1 },
  detail: { flexShrink: 0 },
});
