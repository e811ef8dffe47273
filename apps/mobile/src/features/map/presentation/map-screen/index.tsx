import { sizes, spacing } from '@northing/design';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaView,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { BottomBar } from './_bottom-bar';
import { Crosshair } from './_crosshair';
import { MapButtons } from './_map-buttons';
import { MapOverlays } from './_map-overlays';
import { MapView } from './_map-view';
import { ScaleBar } from './_scale-bar';
import { TopBar } from './_top-bar';

export function MapScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const [size, setSize] = useState(useSafeAreaFrame());
  const [bottomBarHeight, setBottomBarHeight] = useState(0);
  // Equal padding keeps the camera centre fixed when the bottom bar grows.
  const verticalPadding = insets.bottom + spacing.md + bottomBarHeight;

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen can report an empty layout.
        if (layout.width > 0) setSize(layout);
      }}
    >
      <MapView
        size={size}
        padding={{ top: verticalPadding, bottom: verticalPadding }}
      />
      <Crosshair />
      <SafeAreaView style={styles.controls}>
        <TopBar />
        <View style={styles.mapArea}>
          <ScaleBar />
          <MapButtons />
        </View>
        <View
          style={styles.bottomBar}
          onLayout={({ nativeEvent }) =>
            setBottomBarHeight(nativeEvent.layout.height)
          }
        >
          <BottomBar />
        </View>
      </SafeAreaView>
      <MapOverlays />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    inset: 0,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  mapArea: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  bottomBar: { maxWidth: sizes.mapPanelWidth },
});
