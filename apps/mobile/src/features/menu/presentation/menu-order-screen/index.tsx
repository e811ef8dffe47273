import { spacing } from '@northing/design';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { IconButton } from '@/core/components/icon-button';
import { Screen } from '@/core/components/screen';
import { Text } from '@/core/components/text';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import {
  useSetting,
  useUpdateSettings,
} from '@/features/settings/presentation/settings-context';

import { moveMenuItem, sortMenuItems } from '../../domain/menu-order';
import { useMenuItems } from '../use-menu-items';
import { OrderRow } from './_order-row';

export function MenuOrderScreen(): ReactNode {
  const items = sortMenuItems(useMenuItems(), useSetting('menuOrder'));
  const updateSettings = useUpdateSettings();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();

  function moveItem(move: { fromIndex: number; toIndex: number }): void {
    const order = items.map(({ id }) => id);
    updateSettings({ menuOrder: moveMenuItem(order, move) });
  }

  return (
    <Screen title={t('menu.order.title')} headerAction={<ResetButton />}>
      <Animated.ScrollView
        ref={scrollViewRef}
        contentContainerStyle={{ gap: spacing.md, paddingBottom: spacing.xl }}
      >
        <Text variant="secondary" color="secondaryText">
          {t('menu.order.hint')}
        </Text>
        <Sortable.Grid
          customHandle
          data={items}
          rowGap={spacing.xs}
          overDrag="vertical"
          activeItemScale={1}
          dragActivationDelay={0}
          scrollableRef={scrollViewRef}
          onDragEnd={moveItem}
          renderItem={({ item, index }) => (
            <OrderRow
              item={item}
              index={index}
              rowCount={items.length}
              onMove={(toIndex) => moveItem({ fromIndex: index, toIndex })}
            />
          )}
        />
      </Animated.ScrollView>
    </Screen>
  );
}

function ResetButton(): ReactNode {
  const { toasts } = useCore();
  const menuOrder = useSetting('menuOrder');
  const updateSettings = useUpdateSettings();
  if (menuOrder.length === 0) return null;

  function resetOrder(): void {
    updateSettings({ menuOrder: [] });
    toasts.showMessage(t('menu.order.wasReset'), {
      label: t('common.undo'),
      onPress: () => updateSettings({ menuOrder }),
    });
  }

  return (
    <IconButton
      icon={RotateCcw}
      label={t('menu.order.reset')}
      onPress={resetOrder}
    />
  );
}
