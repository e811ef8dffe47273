import {
  findUnitSvg,
  getSymbolLabel,
  radius,
  sizes,
  spacing,
} from '@northing/design';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { usePalette } from '@/core/theme/theme-context';

import { SymbolImage } from '../symbol-image';

interface SymbolOptionProps {
  readonly symbol: string;
  readonly isSelected: boolean;
  readonly hasCaption?: boolean;
  readonly onSelect: (symbol: string) => void;
}

export function SymbolOption({
  symbol,
  isSelected,
  hasCaption = false,
  onSelect,
}: SymbolOptionProps): ReactNode {
  const palette = usePalette();
  const label = getSymbolLabel(symbol);
  const color = isSelected ? 'onAccent' : 'text';
  const backgroundColor = isSelected ? palette.primary : palette.fieldFill;

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(symbol)}
      style={[styles.option, { backgroundColor }]}
    >
      <SymbolImage
        symbol={symbol}
        color={palette[color]}
        size={findUnitSvg(symbol) === null ? sizes.icon : sizes.largeIcon}
      />
      {hasCaption && (
        <Text variant="caption" color={color} style={styles.caption}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.mapButton,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  caption: { textAlign: 'center' },
});
