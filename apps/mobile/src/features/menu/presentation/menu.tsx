import { durationsMs, radius, sizes, spacing } from '@northing/design';
import { router } from 'expo-router';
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

import { useMenuItems } from './use-menu-items';

/** Covers the map while it is mounted. */
export function Menu({ onClose }: { readonly onClose: () => void }): ReactNode {
  const { card } = usePalette();
  const items = useMenuItems();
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
          <ScrollView>
            {items.map(({ id, icon, title, status }) => (
              <ListRow
                key={id}
                leading={<IconBadge icon={icon} />}
                title={title}
                subtitle={status}
                trailing={null}
                onPress={() => {
                  onClose();
                  router.navigate(`/${id}`);
                }}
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
