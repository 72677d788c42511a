import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { useActions } from '../hooks/useAppRuntime';
import { useAsyncValue } from '../hooks/useAsyncValue';
import { LaunchErrorScreen } from '../screens/ErrorScreens';
import { FONT_ASSETS } from '../theme/fontAssets';

interface LaunchGateProps {
  children: ReactNode;
}

/** Keeps the splash screen up until the fonts and the stored data have loaded. */
export function LaunchGate({ children }: LaunchGateProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const launch = useAsyncValue(useActions().launchApp);
  const isSettled =
    (areFontsLoaded || fontError !== null) && launch.status !== 'loading';

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  // A render error in the first screen unmounts the gate before the effect above runs.
  useEffect(() => hideSplashScreen, []);

  if (!isSettled) return null;
  if (launch.status === 'failed') {
    return <LaunchErrorScreen error={launch.error} onRetry={launch.retry} />;
  }
  return children;
}
