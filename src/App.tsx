import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ToastHost } from './components/ui/Toast';
import { AppRuntimeContext } from './hooks/useAppRuntime';
import { AppNavigator } from './navigation/AppNavigator';
import { LaunchGate } from './navigation/LaunchGate';
import { RenderErrorScreen } from './screens/ErrorScreens';
import type { AppServices } from './services/AppServices';
import { createAppRuntime } from './stores/appRuntime';

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps) {
  const [runtime] = useState(() => createAppRuntime(services));
  return (
    <AppRuntimeContext value={runtime}>
      <StatusBar style="auto" />
      <ErrorBoundary FallbackComponent={RenderErrorScreen}>
        <LaunchGate>
          <AppNavigator />
        </LaunchGate>
      </ErrorBoundary>
      <ToastHost />
    </AppRuntimeContext>
  );
}
