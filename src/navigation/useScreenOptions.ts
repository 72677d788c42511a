import type { StackNavigationOptions } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Pages use the platform's transition and back gesture. Sheets slide up. */
export function useScreenOptions(
  kind: 'page' | 'sheet'
): StackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    // By default, turning the animation off also turns the swipe off.
    gestureEnabled: Platform.OS === 'ios',
    cardStyle: { flex: 1 },
    ...(kind === 'sheet' && { animation: 'slide_from_bottom' }),
    ...(isMotionReduced && { animation: 'none' }),
  };
}
