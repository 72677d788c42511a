import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAppStore, useServices } from './useAppRuntime';
import { useActiveRecord } from './useStoreValues';

/** Opens Log on today when a reminder is tapped. */
export function useReminderTaps(): void {
  const { reminders } = useServices();
  const navigation = useNavigation();
  const record = useActiveRecord();
  const updateClock = useAppStore('clock', state => state.updateClock);

  const handleTap = useEffectEvent(() => {
    // A tap can arrive before the foreground event, while `today` is still stale.
    updateClock();
    if (!record) return;
    // An open Log may show a past date. Its discard guard protects unsaved text.
    const isLogOpen = navigation.getState()?.routes.at(-1)?.name === 'Log';
    if (isLogOpen) navigation.dispatch(StackActions.replace('Log'));
    else navigation.navigate('Log');
  });

  useEffect(() => reminders.addTapListener(() => handleTap()), [reminders]);
}
