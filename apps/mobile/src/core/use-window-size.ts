import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 700;
const MIN_WIDE_WINDOW_WIDTH = 375;

/** In a short window, panels omit details so that the map stays in view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}

/** In a narrow window, or with large text, the large readouts would wrap. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDE_WINDOW_WIDTH;
}
