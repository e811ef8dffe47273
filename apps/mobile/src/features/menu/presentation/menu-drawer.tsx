import { durationsMs, radius, sizes, spacing } from '@northing/design';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { SlideInLeft } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconBadge } from '@/core/components/badge';
import { ListRow } from '@/core/components/list-row';
import { OverlayHeader } from '@/core/components/overlay-header';
import { Scrim } from '@/core/components/scrim';
import { t } from '@/core/i18n/translate';
import { useBackButton } from '@/core/navigation/use-back-button';
import { usePalette } from '@/core/theme/theme-context';

import type { MenuLayoutProps } from './menu-item';

export function MenuDrawer({
  items,
  onSelect,
  onClose,
}: MenuLayoutProps): ReactNode {
  const { card } = usePalette();
  useBackButton(onClose);

  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <Scrim onPress={onClose} />
      <Animated.View
        entering={SlideInLeft.duration(durationsMs.transition)}
        style={[styles.drawer, { backgroundColor: card }]}
      >
        <SafeAreaView edges={['top', 'bottom', 'left']} style={styles.content}>
          <View style={styles.header}>
            <OverlayHeader title={t('menu.title')} onClose={onClose} />
          </View>
          <ScrollView testID="menu-drawer">
            {items.map((item) => (
              <ListRow
                key={item.id}
                leading={<IconBadge icon={item.icon} />}
                title={item.title}
                subtitle={item.status}
                trailing={null}
                onPress={() => onSelect(item)}
              />
            ))}
          </ScrollView>
        </SafeAreaView>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: {
    flex: 1,
    width: sizes.drawerWidth,
    maxWidth: '88%',
    borderTopRightRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  content: { flex: 1 },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
