import { useWindowDimensions } from 'react-native';

const WINDOW_HEIGHT_SHARE = 0.25;
const WINDOW_WIDTH_SHARE = 0.6;

/** The height of each of two characters that stand in a scene. */
export function useCharacterHeight(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(height * WINDOW_HEIGHT_SHARE, width * WINDOW_WIDTH_SHARE);
}
