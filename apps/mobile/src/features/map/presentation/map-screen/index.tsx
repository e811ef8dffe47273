import { sizes, spacing } from '@northing/design';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetHeightContext } from '@/core/components/sheet';
import { ToastPanel } from '@/core/toasts/toast-panel';
import { useSetting } from '@/features/settings/presentation/settings-context';

import {
  useCameraState,
  useMapFeature,
  useMapScreenState,
} from '../map-context';
import { Crosshair } from './_crosshair';
import { MapControls } from './_map-controls';
import { MapOverlays } from './_map-overlays';
import { MapView } from './_map-view';

// Both leave the camera some area between the paddings.
const MAX_SHEET_PADDING_FRACTION = 0.7;
const MAX_BAR_PADDING_FRACTION = 0.45;

export function MapScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { setViewportSize } = useMapFeature().cameraController;
  const viewportHeight = useCameraState((state) => state.viewportSize.height);
  const isMenuOpen = useMapScreenState(({ overlay }) => overlay === 'menu');
  const isDrawerOpen = useSetting('menuStyle') === 'drawer' && isMenuOpen;
  const [topPanelsHeight, setTopPanelsHeight] = useState(0);
  const [bottomBarHeight, setBottomBarHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);

  const topBarHeight = insets.top + sizes.topBar;
  // Equal padding keeps the camera centre fixed when the bottom bar grows.
  const barPadding = Math.min(
    insets.bottom + spacing.md + bottomBarHeight,
    viewportHeight * MAX_BAR_PADDING_FRACTION
  );
  const sheetPadding = Math.min(
    sheetHeight,
    viewportHeight * MAX_SHEET_PADDING_FRACTION
  );

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent }) => setViewportSize(nativeEvent.layout)}
    >
      {/* Android ignores the drawer's `aria-modal`. A view that could be flattened
          would re-attach the native map each time `aria-hidden` changes. */}
      <View
        collapsable={false}
        aria-hidden={isDrawerOpen}
        style={styles.screen}
      >
        <MapView
          padding={
            sheetHeight > 0
              ? { top: topBarHeight, bottom: sheetPadding }
              : { top: barPadding, bottom: barPadding }
          }
          topControlsHeight={topBarHeight + topPanelsHeight}
        />
        {sheetHeight === 0 && <Crosshair />}
        <MapControls
          sheetHeight={sheetHeight}
          onTopPanelsHeight={setTopPanelsHeight}
          onBottomBarHeight={setBottomBarHeight}
        />
      </View>
      <SheetHeightContext value={setSheetHeight}>
        <MapOverlays />
      </SheetHeightContext>
      {isFocused && <ToastPanel topOffset={topPanelsHeight} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
