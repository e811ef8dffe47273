import { type ColorName, sizes, spacing } from '@northing/design';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LabeledAction } from '../toasts/toasts';
import { useIsStackedLayout } from '../use-window-size';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface NoticeProps {
  readonly icon: LucideIcon;
  readonly color: ColorName;
  readonly message: string;
  readonly action?: LabeledAction;
  readonly children?: ReactNode;
}

/** A message with its next action, for a `Card` or a `Panel`. */
export function Notice({
  icon,
  color,
  message,
  action,
  children,
}: NoticeProps): ReactNode {
  const styles = useIsStackedLayout() ? stackedStyles : rowStyles;
  return (
    <View style={styles.notice}>
      <Icon icon={icon} color={color} />
      <Text role="alert" variant="secondary" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="plain" style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const rowStyles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.mapButton,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  message: { flex: 1, margin: spacing.md, marginRight: spacing.xs },
  action: { maxWidth: '40%' },
});

const stackedStyles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: spacing.lg },
  message: { marginTop: spacing.sm },
  action: { marginHorizontal: -spacing.sm },
});
