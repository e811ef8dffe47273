import { sizes, spacing } from '@northing/design';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetHeightContext } from '@/core/components/sheet';

import { useCameraState, useMapFeature } from '../map-context';
import { Crosshair } from './_crosshair';
import { MapControls } from './_map-controls';
import { MapOverlays } from './_map-overlays';
import { MapView } from './_map-view';

/** Leaves the camera some area beside a tall sheet or bottom bar. */
const MAX_PADDING_FRACTION = 0.7;

export function MapScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const { setViewportSize } = useMapFeature().cameraController;
  const viewportHeight = useCameraState((state) => state.viewportSize.height);
  const [topControlsHeight, setTopControlsHeight] = useState(0);
  const [bottomBarHeight, setBottomBarHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);

  const maxPadding = viewportHeight * MAX_PADDING_FRACTION;
  // Equal padding keeps the camera centre fixed when the bottom bar grows.
  const barPadding = Math.min(
    insets.bottom + spacing.md + bottomBarHeight,
    maxPadding / 2
  );
  const padding =
    sheetHeight > 0
      ? {
          top: insets.top + sizes.mapButton,
          bottom: Math.min(sheetHeight, maxPadding),
        }
      : { top: barPadding, bottom: barPadding };

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent }) => setViewportSize(nativeEvent.layout)}
    >
      <MapView padding={padding} topControlsHeight={topControlsHeight} />
      {sheetHeight === 0 && <Crosshair />}
      <MapControls
        sheetHeight={sheetHeight}
        onTopControlsHeight={setTopControlsHeight}
        onBottomBarHeight={setBottomBarHeight}
      />
      <SheetHeightContext value={setSheetHeight}>
        <MapOverlays />
      </SheetHeightContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
