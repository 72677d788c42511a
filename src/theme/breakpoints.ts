import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 370;
const MIN_WIDTH_PER_FONT_SCALE = 260;

/** True on small phones, where dense rows use the next smaller text size. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}

/** True when text is so large that rows must stack or drop their decoration. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_PER_FONT_SCALE;
}
