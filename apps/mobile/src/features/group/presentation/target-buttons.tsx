import { spacing } from '@northing/design';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { t } from '@/core/i18n/translate';
import { type MapSelection, showOnMap } from '@/core/navigation/show-on-map';

import { type MapTarget, useGoTo } from './use-go-to';

interface TargetButtonsProps extends MapTarget {
  readonly type: MapSelection['type'];
}

export function TargetButtons({
  type,
  ...target
}: TargetButtonsProps): ReactNode {
  const goTo = useGoTo();
  const { lat, lon } = target.position;

  return (
    <View style={styles.row}>
      <Button
        icon={Navigation}
        label={t('group.goTo')}
        style={styles.button}
        onPress={() => goTo(target)}
      />
      <Button
        variant="secondary"
        icon={MapIcon}
        label={t('member.showOnMap')}
        style={styles.button}
        onPress={() =>
          showOnMap({
            bounds: { n: lat, s: lat, e: lon, w: lon },
            selection: { type, id: target.targetId },
          })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
