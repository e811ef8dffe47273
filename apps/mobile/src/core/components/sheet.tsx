import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { radius, sizes, spacing } from '@northing/design';
import { createContext, type ReactNode, useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../navigation/use-back-button';
import { usePalette } from '../theme/theme-context';
import { OverlayHeader } from './overlay-header';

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
  readonly children: ReactNode;
}

/** A bottom sheet as tall as its content. It is open while it is mounted. */
export function Sheet({
  title,
  onClose,
  isSwipeToCloseEnabled = true,
  hasNestedScroll = false,
  children,
}: SheetProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const reportHeight = useContext(SheetHeightContext);
  useBackButton(onClose);
  useEffect(() => () => reportHeight?.(0), [reportHeight]);

  return (
    <View style={[styles.column, { left: insets.left }]}>
      <BottomSheet
        // An accessible container would hide its children from VoiceOver.
        accessible={false}
        enablePanDownToClose={isSwipeToCloseEnabled}
        enableContentPanningGesture={!hasNestedScroll}
        keyboardBlurBehavior="restore"
        onClose={onClose}
        topInset={insets.top + spacing.md}
        backgroundStyle={[styles.background, { backgroundColor: palette.card }]}
        handleIndicatorStyle={[
          styles.handle,
          { backgroundColor: palette.divider },
        ]}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            onLayout={({ nativeEvent }) =>
              reportHeight?.(nativeEvent.layout.height + spacing.xl)
            }
            style={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            <OverlayHeader title={title} onClose={onClose} />
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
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
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: { width: sizes.badge },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
