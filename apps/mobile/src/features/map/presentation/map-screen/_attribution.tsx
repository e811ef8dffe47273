import { spacing } from '@northing/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/core/components/text';
import { usePalette } from '@/core/theme/theme-context';
import { useActiveOfflineMap } from '@/features/offline-maps/presentation/offline-maps-context';

/** With its margins. The map draws it in the bottom left corner of its padding. */
export const GOOGLE_LOGO_SIZE = { width: 96, height: 30 };

/** The strip that keeps Google's logo uncovered, with the offline map's credit. */
export function Attribution(): ReactNode {
  const { mapHalo } = usePalette();
  const attribution = useActiveOfflineMap()?.attribution;

  return (
    <View style={styles.strip}>
      {attribution ? (
        <Text
          variant="fine"
          color="mapLine"
          numberOfLines={3}
          style={[styles.text, { backgroundColor: mapHalo }]}
        >
          {attribution}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: GOOGLE_LOGO_SIZE.height,
    // Like the logo, the text extends into the screen's margin.
    marginRight: -spacing.sm,
    paddingLeft: GOOGLE_LOGO_SIZE.width - spacing.md,
    pointerEvents: 'none',
  },
  text: {
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    textAlign: 'right',
  },
});
