import { sizes } from '@northing/design';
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
import { GOOGLE_LOGO_SIZE } from './_attribution';
import { Crosshair } from './_crosshair';
import { MapControls } from './_map-controls';
import { MapOverlays } from './_map-overlays';
import { MapView } from './_map-view';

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
  // The camera needs some area between the paddings.
  const maxPadding = viewportHeight - topBarHeight - GOOGLE_LOGO_SIZE.height;
  const sheetPadding = Math.max(0, Math.min(sheetHeight, maxPadding));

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
          // Equal padding keeps the camera centre under the crosshair.
          padding={
            sheetHeight > 0
              ? { top: topBarHeight, bottom: sheetPadding }
              : { top: insets.bottom, bottom: insets.bottom }
          }
          topControlsHeight={topBarHeight + topPanelsHeight}
          bottomControlsHeight={sheetPadding || insets.bottom + bottomBarHeight}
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
