import { spacing } from '@northing/design';
import type { LatLon } from '@northing/geo';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { Text } from '@/core/components/text';
import { useCore } from '@/core/core-context';
import { formatCount, t } from '@/core/i18n/translate';
import { useFreshFix } from '@/features/location/presentation/location-context';

interface SortRowProps {
  readonly entryCount: number;
  /** The position that distances are sorted from; `null` sorts by age. */
  readonly origin: LatLon | null;
  readonly onChange: (origin: LatLon | null) => void;
}

export function SortRow({
  entryCount,
  origin,
  onChange,
}: SortRowProps): ReactNode {
  const { toasts } = useCore();
  const fix = useFreshFix();

  function toggleOrder(): void {
    if (origin !== null) onChange(null);
    else if (fix !== null) onChange(fix);
    else toasts.showMessage(t('objects.list.order.noFix'));
  }

  return (
    <View style={styles.row}>
      <Text variant="secondary" color="secondaryText">
        {formatCount('objects.list.count', entryCount)}
      </Text>
      <Button
        variant="plain"
        icon={ArrowUpDown}
        label={t(`objects.list.order.${origin ? 'nearest' : 'newest'}`)}
        onPress={toggleOrder}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.xs,
    paddingLeft: spacing.xs,
  },
});
