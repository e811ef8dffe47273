import { type ColorName, radius, sizes } from '@northing/design';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/theme-context';
import { Icon } from './icon';

/** `marker` is smaller and outlined, for use on the map. */
export type BadgeVariant = 'list' | 'marker';

interface BadgeProps {
  readonly fillColor: string;
  readonly variant?: BadgeVariant;
  readonly children: ReactNode;
}

/** A filled circle around an icon or initials. */
export function Badge({
  fillColor,
  variant = 'list',
  children,
}: BadgeProps): ReactNode {
  const { onAccent } = usePalette();
  return (
    <View
      style={[
        styles.circle,
        styles[variant],
        { backgroundColor: fillColor, borderColor: onAccent },
      ]}
    >
      {children}
    </View>
  );
}

interface IconBadgeProps {
  readonly icon: LucideIcon;
  readonly color?: ColorName;
}

export function IconBadge({
  icon,
  color = 'primary',
}: IconBadgeProps): ReactNode {
  return (
    <Badge fillColor={usePalette()[color]}>
      <Icon icon={icon} color="onAccent" />
    </Badge>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  list: { width: sizes.badge, height: sizes.badge },
  marker: {
    width: sizes.marker,
    height: sizes.marker,
    borderWidth: sizes.outline,
  },
});
