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

/** Leaves the camera some area beside a tall sheet or bottom bar. */
const MAX_PADDING_FRACTION = 0.7;

// In a lower area, these would cover the controls above or beside them.
const MIN_BUTTON_AREA_HEIGHT = sizes.mapButton + spacing.lg;
const MIN_SCALE_BAR_AREA_HEIGHT = 3 * sizes.mapButton + spacing.md + spacing.sm;

export function MapScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const { setViewportSize } = useMapFeature().cameraController;
  const viewportHeight = useCameraState((state) => state.viewportSize.height);
  const isPickingPositions = useSheetPositionHandler() !== null;
  const [mapArea, setMapArea] = useState({ y: 0, height: viewportHeight });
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
      <MapView padding={padding} topControlsHeight={mapArea.y} />
      {sheetHeight === 0 && <Crosshair />}
      <SafeAreaView style={styles.controls}>
        <EmergencyBanner />
        {!isPickingPositions && <GuidancePanel />}
        <TopBar />
        <View
          style={styles.mapArea}
          onLayout={({ nativeEvent }) => setMapArea(nativeEvent.layout)}
        >
          <EmergencyButton />
          {mapArea.height >= MIN_SCALE_BAR_AREA_HEIGHT && <ScaleBar />}
          {mapArea.height >= MIN_BUTTON_AREA_HEIGHT && sheetHeight === 0 && (
            <MapButtons availableHeight={mapArea.height} />
          )}
        </View>
        {sheetHeight > 0 ? (
          <View style={{ height: sheetHeight - insets.bottom - spacing.md }} />
        ) : (
          <View
            style={styles.bottomBar}
            onLayout={({ nativeEvent }) =>
              setBottomBarHeight(nativeEvent.layout.height)
            }
          >
            <BottomBar />
          </View>
        )}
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
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  bottomBar: { maxWidth: sizes.mapPanelWidth },
});
