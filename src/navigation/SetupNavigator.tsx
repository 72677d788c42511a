import { createStackNavigator } from '@react-navigation/stack';
import { useCallback, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { showErrorToast } from '../components/ui/Toast';
import {
  createSetupDraft,
  type SetupDraft,
} from '../domain/challenge/setupDraft';
import { canEditSetup } from '../domain/challenge/timeline';
import type { ChallengeSetup } from '../domain/challenge/types';
import { useActions } from '../hooks/useAppRuntime';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useLatestRecord, useToday } from '../hooks/useStoreValues';
import { BuddyScreen } from '../screens/setup/BuddyScreen';
import { GoalScreen } from '../screens/setup/GoalScreen';
import { MeasurementsScreen } from '../screens/setup/MeasurementsScreen';
import type { AppScreenProps, SetupParamList } from './routes';
import { useScreenOptions } from './useScreenOptions';

const Stack = createStackNavigator<SetupParamList>();

/** The three setup steps, which share one draft. */
export function SetupNavigator({ navigation, route }: AppScreenProps<'Setup'>) {
  const { mode } = route.params;
  const { startChallenge, replaceChallenge } = useActions();
  const screenOptions = useScreenOptions('page');
  const latestRecord = useLatestRecord();
  const today = useToday();
  const [initialDraft] = useState(() => createSetupDraft(mode, latestRecord));
  const [draft, setDraft] = useState(initialDraft);
  const { discardDialog, leaveWithoutPrompt } = useDiscardGuard(
    !shallow(draft, initialDraft),
    () => navigation.popTo('Home')
  );

  const onDraftChange = useCallback(
    (changes: Partial<SetupDraft>) =>
      setDraft(current => ({ ...current, ...changes })),
    []
  );
  const stepProps = { draft, onDraftChange };

  async function handleSubmit(setup: ChallengeSetup) {
    if (mode === 'edit' && latestRecord && !canEditSetup(latestRecord, today)) {
      return showErrorToast(
        'Your first day has ended',
        'To change your setup now, abandon this challenge and start a new one.'
      );
    }
    await (mode === 'edit' ? replaceChallenge(setup) : startChallenge(setup));
    leaveWithoutPrompt();
  }

  return (
    <>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Measurements">
          {props => <MeasurementsScreen {...props} {...stepProps} />}
        </Stack.Screen>
        <Stack.Screen name="Goal">
          {props => <GoalScreen {...props} {...stepProps} />}
        </Stack.Screen>
        <Stack.Screen name="Buddy">
          {props => (
            <BuddyScreen {...props} {...stepProps} onSubmit={handleSubmit} />
          )}
        </Stack.Screen>
      </Stack.Navigator>
      {discardDialog}
    </>
  );
}
