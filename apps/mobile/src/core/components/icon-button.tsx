import { type ColorName, radius, sizes } from '@northing/design';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '../theme/theme-context';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly onPress: () => void;
  readonly color?: ColorName;
  /** `square` stands beside a `Button`, and `map` inside a `Panel`. */
  readonly variant?: 'circle' | 'square' | 'plain' | 'map';
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  variant = 'circle',
}: IconButtonProps): ReactNode {
  const { fieldFill } = usePalette();
  const isFilled = variant === 'circle' || variant === 'square';

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'square' || variant === 'map' ? styles.large : styles.round,
        isFilled && { backgroundColor: fieldFill },
      ]}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  round: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.round,
  },
  large: {
    width: sizes.mapButton,
    height: sizes.mapButton,
    borderRadius: radius.control,
  },
});
