import { sizes, spacing } from '@northing/design';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsStackedLayout } from '../use-window-size';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly leading?: ReactNode;
  /** With `onPress`, the default is a chevron; `null` removes it. */
  readonly trailing?: ReactNode;
  readonly onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} color="secondaryText" />,
}: ListRowProps): ReactNode {
  const isStacked = useIsStackedLayout();
  const subtitleText = subtitle !== undefined && (
    <Text variant="secondary" color="secondaryText">
      {subtitle}
    </Text>
  );
  const content = (
    <View style={styles.container}>
      <View style={styles.row}>
        {leading}
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={isStacked ? undefined : 2}>
            {title}
          </Text>
          {!isStacked && subtitleText}
        </View>
        {trailing}
      </View>
      {isStacked && subtitleText}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  container: {
    justifyContent: 'center',
    minHeight: sizes.listRow,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
