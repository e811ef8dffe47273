import { spacing } from '@northing/design';
import type { LatLon } from '@northing/geo';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { useIsNarrowWindow, useIsShortWindow } from '@/core/use-window-size';
import { useFreshFix } from '@/features/location/presentation/location-context';
import { useLegFormatter } from '@/features/settings/presentation/use-leg-formatter';

interface SelectionSummaryProps {
  readonly badge: ReactNode;
  readonly name: string;
  readonly detail: string;
  readonly note?: string;
  readonly position: LatLon;
}

export function SelectionSummary({
  badge,
  name,
  detail,
  note = '',
  position,
}: SelectionSummaryProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <View accessible style={styles.summary}>
      <View style={styles.row}>
        {!isShortWindow && !isNarrowWindow && badge}
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={isShortWindow ? 1 : 2}>
            {name}
          </Text>
          <Text variant="secondary" color="secondaryText">
            {detail}
          </Text>
        </View>
        <LegReadout target={position} />
      </View>
      {note !== '' && !isShortWindow && (
        <Text variant="secondary" numberOfLines={2}>
          {note}
        </Text>
      )}
    </View>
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
  summary: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  leg: { alignItems: 'flex-end' },
});
