import { radius, sizes } from '@northing/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/theme-context';
import { useIsStackedLayout } from '../use-window-size';
import { ListRow } from './list-row';
import { Touchable } from './touchable';

interface SwitchRowProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly leading?: ReactNode;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

/**
 * The whole row is the touch target. The switch is drawn here, because the
 * native ones keep white parts in the night theme.
 */
export function SwitchRow({
  leading,
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const { primary, onAccent, secondaryText } = usePalette();
  const isStacked = useIsStackedLayout();
  const trackStyle = isOn
    ? [styles.trackOn, { backgroundColor: primary, borderColor: primary }]
    : { borderColor: secondaryText };
  const thumbColor = isOn ? onAccent : secondaryText;

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        {...rowProps}
        leading={!isStacked && leading}
        trailing={
          <View style={[styles.track, trackStyle]}>
            <View style={[styles.thumb, { backgroundColor: thumbColor }]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: sizes.mapButton,
    padding: sizes.outline,
    borderWidth: sizes.outline,
    borderRadius: radius.round,
  },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: sizes.icon, height: sizes.icon, borderRadius: radius.round },
});
