import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  MAX_OVERLAY_FONT_SCALE,
  radius,
  sizes,
  spacing,
} from '@northing/design';
import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { useBackButton } from '../navigation/use-back-button';
import { MaxFontScaleContext } from '../theme/font-scale';
import { usePalette } from '../theme/theme-context';
import { OverlayHeader } from './overlay-header';

const HANDLE_AREA_HEIGHT = spacing.xl;

/** Receives the height of the open sheet, and 0 when it closes. */
export const SheetHeightContext = createContext<
  ((height: number) => void) | null
>(null);

interface SheetProps {
  readonly title: string;
  /** Called by the close button, a downward swipe and Android's back button. */
  readonly onClose: () => void;
  /** Pass `false` while `onClose` might leave the sheet mounted. */
  readonly isSwipeToCloseEnabled?: boolean;
  /** The content scrolls or drags by itself, so only the handle moves the sheet. */
  readonly hasNestedScroll?: boolean;
  /** The main action. It stays in view while `children` scroll. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

/** A bottom sheet as tall as its content. It is open while it is mounted. */
export function Sheet({
  title,
  onClose,
  isSwipeToCloseEnabled = true,
  hasNestedScroll = false,
  footer,
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const { divider } = usePalette();
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  // The SOS button, at the right end of the map's top bar, stays uncovered.
  const isBesideSosButton =
    frame.width - insets.left - insets.right >= sizes.sheetWidth + sizes.topBar;
  const topInset = insets.top + (isBesideSosButton ? spacing.md : sizes.topBar);
  const maxHeight = frame.height - topInset;
  const height =
    HANDLE_AREA_HEIGHT + contentHeight + (footer ? footerHeight : 0);
  const snapPoints = useMemo(() => [height], [height]);
  const bottomPadding = insets.bottom + spacing.lg;
  const isLaidOut = contentHeight > 0 && (!footer || footerHeight > 0);
  useHeightReport(isLaidOut ? Math.min(height, maxHeight) : 0);
  useBackButton(onClose);

  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  // A new `title` is a new page, which must not inherit the scroll offset.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [title]);

  return (
    <View
      style={[styles.column, { left: insets.left }]}
      onAccessibilityEscape={onClose}
    >
      <BottomSheet
        // An accessible container would hide its children from VoiceOver.
        accessible={false}
        // The library would measure the scrolling content without `footer`.
        enableDynamicSizing={false}
        snapPoints={snapPoints}
        enablePanDownToClose={isSwipeToCloseEnabled}
        enableContentPanningGesture={!hasNestedScroll}
        keyboardBlurBehavior="restore"
        onClose={onClose}
        topInset={topInset}
        // The library's own two are announced as sliders that do nothing.
        backgroundComponent={Background}
        handleComponent={Handle}
      >
        <BottomSheetScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
        >
          <View
            onLayout={({ nativeEvent }) =>
              setContentHeight(nativeEvent.layout.height)
            }
            style={[
              styles.content,
              { paddingBottom: footer ? spacing.sm : bottomPadding },
            ]}
          >
            <OverlayHeader title={title} onClose={onClose} />
            {children}
          </View>
        </BottomSheetScrollView>
        {footer && (
          <View
            onLayout={({ nativeEvent }) =>
              setFooterHeight(nativeEvent.layout.height)
            }
            style={[
              styles.footer,
              { paddingBottom: bottomPadding },
              height > maxHeight && { borderTopColor: divider },
            ]}
          >
            <MaxFontScaleContext value={MAX_OVERLAY_FONT_SCALE}>
              {footer}
            </MaxFontScaleContext>
          </View>
        )}
      </BottomSheet>
    </View>
  );
}

function useHeightReport(height: number): void {
  const reportHeight = useContext(SheetHeightContext);
  useEffect(() => {
    reportHeight?.(height);
    return () => reportHeight?.(0);
  }, [reportHeight, height]);
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  const { card } = usePalette();
  return <View style={[style, styles.background, { backgroundColor: card }]} />;
}

function Handle(): ReactNode {
  const { divider } = usePalette();
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: divider }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '100%',
    maxWidth: sizes.sheetWidth,
    pointerEvents: 'box-none',
  },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handleArea: {
    alignItems: 'center',
    justifyContent: 'center',
    height: HANDLE_AREA_HEIGHT,
  },
  handle: {
    width: sizes.badge,
    height: spacing.xs,
    borderRadius: radius.round,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: sizes.divider,
    borderTopColor: 'transparent',
  },
});
