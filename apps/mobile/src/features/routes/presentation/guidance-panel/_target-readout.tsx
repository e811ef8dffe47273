import { formatAge } from '@northing/client';
import { spacing } from '@northing/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimeSelector } from '@/core/clock/use-time-selector';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { useIsNarrowWindow } from '@/core/use-window-size';
import { canReceiveFixes } from '@/features/location/domain/location-provider';
import {
  useFreshFix,
  useLocationState,
} from '@/features/location/presentation/location-context';
import { useLegFormatter } from '@/features/settings/presentation/use-leg-formatter';

import { getTarget, type Guidance, hasRoute } from '../../domain/guidance';
import { formatWaypointName } from '../route-text';

export function TargetReadout({
  guidance,
}: {
  readonly guidance: Guidance;
}): ReactNode {
  const fix = useFreshFix();
  const hasAccess = useLocationState(
    ({ access }) => access === null || canReceiveFixes(access)
  );
  const formatLeg = useLegFormatter();
  const detail = useTimeSelector((nowMs) => formatDetail(guidance, nowMs));
  const isNarrowWindow = useIsNarrowWindow();
  const valueVariant = isNarrowWindow ? 'heading' : 'readout';
  const leg = fix && formatLeg(fix, getTarget(guidance));

  return (
    <View accessible style={styles.readout}>
      <View style={styles.caption}>
        <Text
          variant="secondary"
          color="secondaryText"
          numberOfLines={1}
          style={styles.name}
        >
          {isNarrowWindow
            ? formatTargetName(guidance)
            : formatCaption(guidance)}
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
      {leg === null ? (
        <Text variant="heading" color="warning">
          {t(hasAccess ? 'guidance.noFix' : 'guidance.noAccess')}
        </Text>
      ) : (
        <View style={styles.values}>
          <Text variant={valueVariant} isTabular>
            {leg.distance}
          </Text>
          <Text variant={valueVariant} isTabular>
            {leg.bearing}
          </Text>
        </View>
      )}
    </View>
  );
}

function formatTargetName(guidance: Guidance): string {
  return formatWaypointName(getTarget(guidance).name, guidance.targetIndex + 1);
}

function formatCaption(guidance: Guidance): string {
  if (!hasRoute(guidance)) {
    return t('guidance.goingTo', { name: guidance.name });
  }
  return t(
    guidance.direction === 1 ? 'guidance.next' : 'guidance.nextReversed',
    {
      name: formatTargetName(guidance),
    }
  );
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
  readout: { flex: 1, marginLeft: spacing.xs },
  caption: { flexDirection: 'row', gap: spacing.xs },
  name: { flexShrink: 1 },
  detail: { flexShrink: 0 },
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
