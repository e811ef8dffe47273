import { sizes } from '@northing/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useMapPalette } from '../use-map-palette';
import { useDisplayedFix } from './_use-displayed-fix';

// Four arms around an open centre, in a 32 by 32 box.
const PATH = 'M16 3 V12 M16 20 V29 M3 16 H12 M20 16 H29';

export function Crosshair(): ReactNode {
  const { mapLine, mapHalo } = useMapPalette();
  if (useDisplayedFix() !== null) return null;

  return (
    <View aria-hidden style={styles.container}>
      <Svg width={sizes.largeIcon} height={sizes.largeIcon} viewBox="0 0 32 32">
        <Path d={PATH} stroke={mapHalo} strokeWidth={6} strokeLinecap="round" />
        <Path d={PATH} stroke={mapLine} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
