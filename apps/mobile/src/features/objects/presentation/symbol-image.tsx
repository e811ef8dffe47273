import { buildSymbolSvg, findUnitSvg, sizes } from '@northing/design';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useThemeName } from '@/core/theme/theme-context';

interface SymbolImageProps {
  readonly symbol: string;
  /** A unit keeps the colour of its affiliation, except in the night theme. */
  readonly color: string;
  readonly size?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
export function SymbolImage({
  symbol,
  color,
  size = sizes.icon,
}: SymbolImageProps): ReactNode {
  const unitSvg = useThemeName() === 'night' ? null : findUnitSvg(symbol);
  return (
    <View aria-hidden>
      <SvgXml
        xml={unitSvg ?? buildSymbolSvg(symbol, color)}
        width={size}
        height={size}
      />
    </View>
  );
}
