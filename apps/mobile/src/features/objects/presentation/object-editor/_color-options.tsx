import {
  OBJECT_COLORS,
  opacity,
  radius,
  selectGlyphColor,
  sizes,
} from '@northing/design';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { usePalette, useThemeName } from '@/core/theme/theme-context';

const COLOR_NAMES = [
  'green',
  'blue',
  'red',
  'amber',
  'violet',
  'black',
] as const;

interface ColorOptionsProps {
  readonly selectedColor: string;
  readonly onChange: (color: string) => void;
}

export function ColorOptions({
  selectedColor,
  onChange,
}: ColorOptionsProps): ReactNode {
  const { stale, text } = usePalette();
  const isNight = useThemeName() === 'night';

  return (
    <View
      role="radiogroup"
      aria-label={t('objects.field.color')}
      style={styles.row}
    >
      {COLOR_NAMES.map((name) => {
        const color = OBJECT_COLORS[name];
        const isSelected = color === selectedColor.toUpperCase();
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`objects.color.${name}`)}
            aria-checked={isSelected}
            onPress={() => onChange(color)}
            style={styles.option}
          >
            <View
              style={[
                styles.swatch,
                { backgroundColor: color, borderColor: isNight ? text : stale },
                isNight && styles.dimmed,
              ]}
            />
            {isSelected && (
              <View>
                <Check
                  color={isNight ? text : selectGlyphColor(color)}
                  size={sizes.icon}
                />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  swatch: {
    position: 'absolute',
    inset: sizes.outline,
    borderWidth: sizes.divider,
    borderRadius: radius.round,
  },
  dimmed: { opacity: opacity.disabled },
});
