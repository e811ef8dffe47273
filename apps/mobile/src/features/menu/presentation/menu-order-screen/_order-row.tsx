import { sizes } from '@northing/design';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { IconBadge } from '@/core/components/badge';
import { Card } from '@/core/components/card';
import { Icon } from '@/core/components/icon';
import { ListRow } from '@/core/components/list-row';
import { t } from '@/core/i18n/translate';

import type { MenuItem } from '../menu-item';

interface OrderRowProps {
  readonly item: MenuItem;
  readonly index: number;
  readonly rowCount: number;
  /** Called by the accessibility actions, which replace dragging. */
  readonly onMove: (toIndex: number) => void;
}

export function OrderRow({
  item: { icon, title },
  index,
  rowCount,
  onMove,
}: OrderRowProps): ReactNode {
  const formatLabel = (rowIndex: number): string =>
    t('menu.order.item', { title, position: rowIndex + 1, count: rowCount });
  const actions = [
    ...(index > 0 ? [{ name: 'moveUp', label: t('menu.order.moveUp') }] : []),
    ...(index < rowCount - 1
      ? [{ name: 'moveDown', label: t('menu.order.moveDown') }]
      : []),
  ];

  return (
    <Card
      accessible
      aria-label={formatLabel(index)}
      accessibilityActions={actions}
      onAccessibilityAction={({ nativeEvent }) => {
        const toIndex = index + (nativeEvent.actionName === 'moveUp' ? -1 : 1);
        onMove(toIndex);
        AccessibilityInfo.announceForAccessibility(formatLabel(toIndex));
      }}
    >
      <ListRow
        leading={<IconBadge icon={icon} />}
        title={title}
        trailing={
          <Sortable.Handle>
            <View style={styles.handle}>
              <Icon icon={GripVertical} color="secondaryText" />
            </View>
          </Sortable.Handle>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});
