import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';

import { useAppStore } from '../hooks/useAppRuntime';
import { useAutoRefresh } from '../hooks/useAutoRefresh';
import { DailyResultsScreen } from '../screens/main/DailyResultsScreen';
import { DayDetailsScreen } from '../screens/main/DayDetailsScreen';
import { DocumentScreen } from '../screens/main/DocumentScreen';
import { FinalResultScreen } from '../screens/main/FinalResultScreen';
import { HistoryScreen } from '../screens/main/HistoryScreen';
import { HomeScreen } from '../screens/main/HomeScreen';
import { LogScreen } from '../screens/main/LogScreen';
import { PaywallScreen } from '../screens/main/PaywallScreen';
import { SettingsScreen } from '../screens/main/SettingsScreen';
import { HealthPermissionScreen } from '../screens/onboarding/HealthPermissionScreen';
import { NoticeScreen } from '../screens/onboarding/NoticeScreen';
import { useColors } from '../theme/useColors';
import type { AppParamList } from './routes';
import { SetupNavigator } from './SetupNavigator';
import { useScreenOptions } from './useScreenOptions';

type GraphsModule = typeof import('../screens/main/GraphsScreen');

const Stack = createStackNavigator<AppParamList>();

const FIRST_SETUP_STATE = {
  routes: [{ name: 'Home' }, { name: 'Setup', params: { mode: 'new' } }],
};

/** Defers evaluating the chart library until Graphs is first opened. */
function loadGraphsScreen() {
  return (require('../screens/main/GraphsScreen') as GraphsModule).GraphsScreen;
}

export function AppNavigator() {
  const { background } = useColors();
  const isOnboarded = useAppStore(
    'settings',
    state => state.settings.isOnboardingComplete
  );
  const hasChallenge = useAppStore(
    'challenge',
    state => state.latestRecord !== null
  );
  const pageOptions = useScreenOptions('page');
  const sheetOptions = useScreenOptions('sheet');
  useAutoRefresh();

  return (
    <NavigationContainer
      // Finishing onboarding and deleting all data each start a new history.
      key={String(isOnboarded)}
      initialState={
        isOnboarded && !hasChallenge ? FIRST_SETUP_STATE : undefined
      }
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background },
      }}
    >
      <Stack.Navigator screenOptions={pageOptions}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Setup" component={SetupNavigator} />
            <Stack.Screen name="Graphs" getComponent={loadGraphsScreen} />
            <Stack.Screen name="DailyResults" component={DailyResultsScreen} />
            <Stack.Screen name="DayDetails" component={DayDetailsScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Document" component={DocumentScreen} />
            <Stack.Group screenOptions={sheetOptions}>
              <Stack.Screen name="Log" component={LogScreen} />
              <Stack.Screen name="FinalResult" component={FinalResultScreen} />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
            </Stack.Group>
          </>
        ) : (
          <>
            <Stack.Screen name="Notice" component={NoticeScreen} />
            <Stack.Screen
              name="HealthPermission"
              component={HealthPermissionScreen}
            />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
