import { type ColorName, sizes } from '@northing/design';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '../theme/theme-context';

interface IconProps {
  readonly icon: LucideIcon;
  readonly color?: ColorName;
  readonly size?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = sizes.icon,
}: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Glyph color={usePalette()[color]} size={size} />
    </View>
  );
}
