import { spacing } from '@northing/design';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/core/components/badge';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';

import {
  type Guidance,
  hasRoute,
  reverseDirection,
} from '../../domain/guidance';
import { useRoutesFeature } from '../routes-context';
import { ChoiceButtons } from './_choice-buttons';

export function ArrivalNotice({
  guidance,
}: {
  readonly guidance: Guidance;
}): ReactNode {
  const { updateGuidance, stopGuidance } =
    useRoutesFeature().guidanceController;
  const reverseAction = {
    label: t('guidance.arrived.reverse'),
    onPress: () => updateGuidance(reverseDirection),
  };

  return (
    <>
      <View style={styles.header}>
        <IconBadge icon={Flag} color="route" />
        <View style={styles.texts}>
          <Text variant="secondary" color="secondaryText" numberOfLines={1}>
            {guidance.name}
          </Text>
          <Text role="alert" variant="readout">
            {t('guidance.arrived')}
          </Text>
        </View>
      </View>
      <ChoiceButtons
        secondaryAction={hasRoute(guidance) ? reverseAction : null}
        primaryAction={{
          label: t('guidance.arrived.confirm'),
          onPress: stopGuidance,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
