import { radius, sizes, spacing } from '@northing/design';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconBadge } from '@/core/components/badge';
import { Sheet } from '@/core/components/sheet';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/theme-context';

import type { MenuLayoutProps } from './menu-item';

/** The sheet's width per column, at the default font size. */
const MIN_COLUMN_WIDTH = 106;

export function MenuGrid({
  items,
  onSelect,
  onClose,
}: MenuLayoutProps): ReactNode {
  const { fieldFill } = usePalette();
  const width = useTileWidth();

  return (
    <Sheet title={t('menu.title')} onClose={onClose}>
      <View testID="menu-grid" style={styles.grid}>
        {items.map((item) => (
          <Touchable
            key={item.id}
            onPress={() => onSelect(item)}
            style={[styles.tile, { width, backgroundColor: fieldFill }]}
          >
            <IconBadge icon={item.icon} />
            <Text variant="secondaryStrong" style={styles.title}>
              {item.title}
            </Text>
            <Text variant="caption" color="secondaryText" numberOfLines={1}>
              {item.status}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

function useTileWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  const sheetWidth = Math.min(width, sizes.sheetWidth);
  const columnCount = Math.max(
    1,
    Math.floor(sheetWidth / (MIN_COLUMN_WIDTH * Math.max(1, fontScale)))
  );
  const gapWidth = 2 * spacing.lg + (columnCount - 1) * spacing.sm;
  return Math.floor((sheetWidth - gapWidth) / columnCount);
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.panel,
  },
  title: { marginTop: spacing.sm },
});
