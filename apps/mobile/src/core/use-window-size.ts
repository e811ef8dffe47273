import { useWindowDimensions } from 'react-native';

import { useFontScale } from './theme/font-scale';

const MIN_TALL_WINDOW_HEIGHT = 700;
const MIN_WIDE_WINDOW_WIDTH = 375;
const MIN_ROW_LAYOUT_WIDTH = 240;

/** In a short window, panels omit details so that the map stays in view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}

/** In a narrow window, or with large text, the large readouts would wrap. */
export function useIsNarrowWindow(): boolean {
  return useScaledWindowWidth() < MIN_WIDE_WINDOW_WIDTH;
}

/** With very large text, the parts of a row are stacked to keep words whole. */
export function useIsStackedLayout(): boolean {
  return useScaledWindowWidth() < MIN_ROW_LAYOUT_WIDTH;
}

function useScaledWindowWidth(): number {
  return useWindowDimensions().width / useFontScale();
}
