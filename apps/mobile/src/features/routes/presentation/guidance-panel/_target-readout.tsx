import { spacing } from '@northing/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { canReceiveFixes } from '@/features/location/domain/location-provider';
import {
  useFreshFix,
  useLocationState,
} from '@/features/location/presentation/location-context';
import { useLegFormatter } from '@/features/settings/presentation/use-leg-formatter';

import { getTarget, type Guidance } from '../../domain/guidance';

/** The distance and bearing to the target, or why they are unknown. */
export function TargetReadout({
  guidance,
  isStacked,
}: {
  readonly guidance: Guidance;
  readonly isStacked: boolean;
}): ReactNode {
  const fix = useFreshFix();
  const hasAccess = useLocationState(
    ({ access }) => access === null || canReceiveFixes(access)
  );
  const formatLeg = useLegFormatter();
  if (fix === null) {
    return (
      <Text variant="heading" color="warning">
        {t(hasAccess ? 'guidance.noFix' : 'guidance.noAccess')}
      </Text>
    );
  }

  const { distance, bearing } = formatLeg(fix, getTarget(guidance));
  return (
    <View accessible style={!isStacked && styles.row}>
      <Text variant="readout" isTabular>
        {distance}
      </Text>
      <Text variant="readout" isTabular>
        {bearing}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
