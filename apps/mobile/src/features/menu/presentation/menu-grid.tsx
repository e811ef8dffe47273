import { radius, spacing } from '@northing/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/core/components/badge';
import { Sheet } from '@/core/components/sheet';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { useFontScale } from '@/core/theme/font-scale';
import { usePalette } from '@/core/theme/theme-context';

import type { MenuLayoutProps } from './menu-item';

/** Gives three columns at 320 dp, at the default font size. */
const MIN_TILE_WIDTH = 90;

export function MenuGrid({
  items,
  onSelect,
  onClose,
}: MenuLayoutProps): ReactNode {
  const { fieldFill } = usePalette();
  const flexBasis = MIN_TILE_WIDTH * Math.max(1, useFontScale());

  return (
    <Sheet title={t('menu.title')} onClose={onClose}>
      <View testID="menu-grid" style={styles.grid}>
        {items.map((item) => (
          <Touchable
            key={item.id}
            onPress={() => onSelect(item)}
            style={[styles.tile, { flexBasis, backgroundColor: fieldFill }]}
          >
            <IconBadge icon={item.icon} />
            <Text variant="secondaryStrong" style={styles.title}>
              {item.title}
            </Text>
            <Text
              variant="caption"
              color="secondaryText"
              numberOfLines={2}
              style={styles.status}
            >
              {item.status}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.panel,
  },
  title: { marginTop: spacing.sm, textAlign: 'center' },
  status: { textAlign: 'center' },
});
