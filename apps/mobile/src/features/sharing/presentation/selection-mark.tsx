import { radius, sizes } from '@northing/design';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { usePalette } from '@/core/theme/theme-context';

export function SelectionMark({
  isSelected,
}: {
  readonly isSelected: boolean;
}): ReactNode {
  const { primary, secondaryText } = usePalette();
  const colors = isSelected
    ? { borderColor: primary, backgroundColor: primary }
    : { borderColor: secondaryText };

  return (
    <View style={[styles.circle, colors]}>
      {isSelected && (
        <Icon icon={Check} color="onAccent" size={sizes.smallIcon} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.icon + 2 * sizes.outline,
    aspectRatio: 1,
    borderWidth: sizes.outline,
    borderRadius: radius.round,
  },
});
