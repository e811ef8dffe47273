import {
  MAX_OVERLAY_FONT_SCALE,
  radius,
  sizes,
  spacing,
} from '@northing/design';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  SafeAreaView,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { MaxFontScaleContext } from '@/core/theme/font-scale';
import { EmergencyBanner } from '@/features/group/presentation/emergency-controls';
import { GuidancePanel } from '@/features/routes/presentation/guidance-panel';

import { useCameraState } from '../map-context';
import { Attribution, GOOGLE_LOGO_SIZE } from './_attribution';
import { BlankMapNotice } from './_blank-map-notice';
import { BottomBar } from './_bottom-bar';
import { MapButtons } from './_map-buttons';
import { ScaleBar } from './_scale-bar';
import { TopBar } from './_top-bar';

/** From this width, the map buttons stand beside the panels and any sheet. */
const MIN_WIDE_VIEWPORT_WIDTH = 560;

interface MapControlsProps {
  /** An open sheet replaces the bottom bar. */
  readonly sheetHeight: number;
  /** Receives the height of the panels between the top bar and the map area. */
  readonly onTopPanelsHeight: (height: number) => void;
  readonly onBottomBarHeight: (height: number) => void;
}

/**
 * The top bar never moves and is never covered, because it holds the SOS
 * button. The panels beneath it scroll when they do not fit.
 */
export function MapControls({
  sheetHeight,
  onTopPanelsHeight,
  onBottomBarHeight,
}: MapControlsProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isWide = useCameraState(
    ({ viewportSize }) => viewportSize.width >= MIN_WIDE_VIEWPORT_WIDTH
  );
  const hasSheet = sheetHeight > 0;
  const buttons = <MapButtons hasSheet={hasSheet} />;

  return (
    <MaxFontScaleContext value={MAX_OVERLAY_FONT_SCALE}>
      <SafeAreaView style={styles.controls}>
        <TopBar />
        <View style={styles.columns}>
          <View
            style={[
              styles.column,
              isWide ? styles.sideColumn : styles.fullColumn,
              hasSheet && { marginBottom: sheetHeight - insets.bottom },
            ]}
          >
            <ScrollView
              persistentScrollbar
              alwaysBounceVertical={false}
              style={styles.topPanels}
              contentContainerStyle={styles.topPanelsContent}
              onLayout={({ nativeEvent }) =>
                onTopPanelsHeight(nativeEvent.layout.height)
              }
            >
              <EmergencyBanner />
              {!hasSheet && <GuidancePanel />}
              <BlankMapNotice isHidden={hasSheet} />
            </ScrollView>
            <View style={styles.mapArea}>
              <ScaleBar />
              {!isWide && buttons}
            </View>
            <View
              style={styles.column}
              onLayout={({ nativeEvent }) =>
                onBottomBarHeight(nativeEvent.layout.height)
              }
            >
              {!hasSheet && <BottomBar />}
              <Attribution />
            </View>
          </View>
          {isWide && <View style={styles.sideButtons}>{buttons}</View>}
        </View>
      </SafeAreaView>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    inset: 0,
    gap: spacing.sm,
    padding: spacing.md,
    paddingBottom: 0,
    pointerEvents: 'box-none',
  },
  columns: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  column: { pointerEvents: 'box-none' },
  fullColumn: { flex: 1 },
  // Ends left of the own position, on a phone in landscape.
  sideColumn: {
    width: '46%',
    minWidth: sizes.drawerWidth + spacing.xxl,
    maxWidth: sizes.mapPanelWidth,
  },
  sideButtons: {
    flexDirection: 'row',
    marginBottom: GOOGLE_LOGO_SIZE.height,
    pointerEvents: 'box-none',
  },
  topPanels: { flexGrow: 0, borderRadius: radius.panel },
  topPanelsContent: { gap: spacing.sm },
  mapArea: {
    flex: 1,
    flexDirection: 'row',
    marginVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
});
