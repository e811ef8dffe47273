import { radius, sizes, spacing } from '@northing/design';
import { TRACKER_ICONS, type TrackerIcon } from '@northing/protocol';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/theme-context';

import { TRACKER_GLYPHS } from '../tracker-glyphs';

interface IconPickerProps {
  readonly selectedIcon: TrackerIcon;
  readonly onChange: (icon: TrackerIcon) => void;
}

export function IconPicker({
  selectedIcon,
  onChange,
}: IconPickerProps): ReactNode {
  const { primary, fieldFill } = usePalette();

  return (
    <View role="radiogroup" aria-label={t('tracker.icon')} style={styles.grid}>
      {TRACKER_ICONS.map((icon) => {
        const isSelected = icon === selectedIcon;
        return (
          <Touchable
            key={icon}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`tracker.icon.${icon}`)}
            onPress={() => onChange(icon)}
            style={[
              styles.tile,
              { backgroundColor: isSelected ? primary : fieldFill },
            ]}
          >
            <Icon
              icon={TRACKER_GLYPHS[icon]}
              color={isSelected ? 'onAccent' : 'text'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // With the gaps, four tiles fit in a row.
  tile: {
    flexBasis: '21%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.mapButton,
    borderRadius: radius.control,
  },
});
