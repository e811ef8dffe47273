import { spacing } from '@northing/design';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/core/components/text';
import { usePalette } from '@/core/theme/theme-context';
import { useActiveOfflineMap } from '@/features/offline-maps/presentation/offline-maps-context';

export function Attribution(): ReactNode {
  const { mapHalo } = usePalette();
  const attribution = useActiveOfflineMap()?.attribution;
  if (!attribution) return null;

  return (
    <Text
      variant="fine"
      color="mapLine"
      numberOfLines={2}
      style={[styles.text, { backgroundColor: mapHalo }]}
    >
      {attribution}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Extends into the screen's margin, to take less of the map.
  text: {
    alignSelf: 'center',
    marginTop: spacing.xs,
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
  },
});
