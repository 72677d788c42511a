import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { useColors } from './theme/useColors';

interface WindowProvidersProps {
  children?: ReactNode;
}

/** Gestures, safe areas and the keyboard. An entry point renders App inside it. */
export function WindowProviders({ children }: WindowProvidersProps) {
  const colors = useColors();

  // The native window shows behind screens during transitions.
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>{children}</KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
