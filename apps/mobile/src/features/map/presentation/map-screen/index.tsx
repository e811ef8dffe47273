import { sizes, spacing } from '@northing/design';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaView,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { SheetHeightContext } from '@/core/components/sheet';
import {
  EmergencyBanner,
  EmergencyButton,
} from '@/features/group/presentation/emergency-controls';
import { GuidancePanel } from '@/features/routes/presentation/guidance-panel';

import { useCameraState, useMapFeature } from '../map-context';
import { useSheetPositionHandler } from '../use-active-sheet';
import { BottomBar } from './_bottom-bar';
import { Crosshair } from './_crosshair';
import { MapButtons } from './_map-buttons';
import { MapOverlays } from './_map-overlays';
import { MapView } from './_map-view';
import { ScaleBar } from './_scale-bar';
import { TopBar } from './_top-bar';

/** Leaves the camera some area under a sheet that fills the screen. */
const MAX_PADDING_FRACTION = 0.7;

export function MapScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const { setViewportSize } = useMapFeature().cameraController;
  const viewportHeight = useCameraState((state) => state.viewportSize.height);
  const isPickingPositions = useSheetPositionHandler() !== null;
  const [topControlsHeight, setTopControlsHeight] = useState(0);
  const [bottomBarHeight, setBottomBarHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);

  // Equal padding keeps the camera centre fixed when the bottom bar grows.
  const barPadding = insets.bottom + spacing.md + bottomBarHeight;
  const padding =
    sheetHeight > 0
      ? {
          top: insets.top + sizes.mapButton,
          bottom: Math.min(sheetHeight, viewportHeight * MAX_PADDING_FRACTION),
        }
      : { top: barPadding, bottom: barPadding };

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent }) => setViewportSize(nativeEvent.layout)}
    >
      <MapView padding={padding} topControlsHeight={topControlsHeight} />
      {sheetHeight === 0 && <Crosshair />}
      <SafeAreaView style={styles.controls}>
        <EmergencyBanner />
        {!isPickingPositions && <GuidancePanel />}
        <TopBar />
        <View
          style={styles.mapArea}
          onLayout={({ nativeEvent }) =>
            setTopControlsHeight(nativeEvent.layout.y)
          }
        >
          <EmergencyButton />
          <ScaleBar />
          {sheetHeight === 0 && <MapButtons />}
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
      <SheetHeightContext value={setSheetHeight}>
        <MapOverlays />
      </SheetHeightContext>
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
