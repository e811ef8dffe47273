import { sizes, spacing } from '@northing/design';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaView,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {
  EmergencyBanner,
  EmergencyButton,
} from '@/features/group/presentation/emergency-controls';
import { GuidancePanel } from '@/features/routes/presentation/guidance-panel';

import { useCameraState } from '../map-context';
import { useSheetPositionHandler } from '../use-active-sheet';
import { BottomBar } from './_bottom-bar';
import { MapButtons } from './_map-buttons';
import { ScaleBar } from './_scale-bar';
import { TopBar } from './_top-bar';

// In a lower area, these would cover the controls above or beside them.
const MIN_BUTTON_AREA_HEIGHT = sizes.mapButton + spacing.lg;
const MIN_SCALE_BAR_AREA_HEIGHT = 3 * sizes.mapButton + spacing.md + spacing.sm;

/** From this width, the map buttons stand beside the bottom bar. */
const MIN_WIDE_VIEWPORT_WIDTH = sizes.contentWidth;

interface MapControlsProps {
  /** An open sheet replaces the bottom bar and the map buttons. */
  readonly sheetHeight: number;
  readonly onTopControlsHeight: (height: number) => void;
  readonly onBottomBarHeight: (height: number) => void;
}

export function MapControls({
  sheetHeight,
  onTopControlsHeight,
  onBottomBarHeight,
}: MapControlsProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { width, height } = useCameraState((state) => state.viewportSize);
  const isPickingPositions = useSheetPositionHandler() !== null;
  const [mapArea, setMapArea] = useState({ y: 0, height });
  const isWide = width >= MIN_WIDE_VIEWPORT_WIDTH;
  const hasButtonsAboveBar =
    !isWide && sheetHeight === 0 && mapArea.height >= MIN_BUTTON_AREA_HEIGHT;

  return (
    <SafeAreaView style={styles.controls}>
      <EmergencyBanner />
      {!isPickingPositions && <GuidancePanel />}
      <TopBar />
      <View
        style={styles.mapArea}
        onLayout={({ nativeEvent: { layout } }) => {
          setMapArea(layout);
          onTopControlsHeight(layout.y);
        }}
      >
        <EmergencyButton />
        {mapArea.height >= MIN_SCALE_BAR_AREA_HEIGHT && <ScaleBar />}
        {hasButtonsAboveBar && <MapButtons availableHeight={mapArea.height} />}
      </View>
      {sheetHeight > 0 ? (
        <View
          style={{
            height: sheetHeight - insets.bottom - spacing.md,
            pointerEvents: 'none',
          }}
        />
      ) : (
        <View
          style={[styles.bottomBar, isWide && styles.wideBottomBar]}
          onLayout={({ nativeEvent }) =>
            onBottomBarHeight(nativeEvent.layout.height)
          }
        >
          <BottomBar />
        </View>
      )}
      {isWide && sheetHeight === 0 && (
        <View
          style={[
            styles.corner,
            { right: insets.right, bottom: insets.bottom },
          ]}
        >
          <MapButtons availableHeight={height - mapArea.y - insets.bottom} />
        </View>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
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
  // Ends left of the own position, on a phone in landscape.
  wideBottomBar: { width: '46%', minWidth: sizes.drawerWidth + spacing.xxl },
  corner: { position: 'absolute', margin: spacing.md },
});
