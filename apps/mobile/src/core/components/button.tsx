import { type ColorName, radius, sizes, spacing } from '@northing/design';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { usePalette } from '../theme/theme-context';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  primary: { fill: 'primary', content: 'onAccent' },
  secondary: { fill: 'fieldFill', content: 'text' },
  destructive: { fill: 'danger', content: 'onAccent' },
  plain: { fill: null, content: 'primary' },
  plainDestructive: { fill: null, content: 'danger' },
} as const satisfies Record<
  string,
  { fill: ColorName | null; content: ColorName }
>;

interface ButtonProps {
  readonly label: string;
  /** Replaces `label` for a screen reader, to name the item of a list. */
  readonly accessibleName?: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof VARIANT_COLORS;
  readonly icon?: LucideIcon;
  readonly isPending?: boolean;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibleName = label,
  onPress,
  variant = 'primary',
  icon,
  isPending = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { fill, content } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      style={[
        styles.button,
        fill === null ? styles.plain : { backgroundColor: palette[fill] },
        style,
      ]}
    >
      {isPending && <ActivityIndicator color={palette[content]} />}
      {icon && !isPending && <Icon icon={icon} color={content} />}
      <Text variant="heading" color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.mapButton,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  plain: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});
