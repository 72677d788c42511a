import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useActions, useAppStore, useServices } from './useAppRuntime';
import { useToday } from './useStoreValues';

/** Refreshes the app at launch, on a new date and on return to the foreground. */
export function useAutoRefresh(): void {
  const { billing, clock } = useServices();
  const { refreshApp, refreshPlan } = useActions();
  const updateClock = useAppStore('clock', state => state.updateClock);
  const today = useToday();

  useEffect(() => {
    void refreshApp();
  }, [refreshApp, today]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') void refreshApp();
    });
    return () => subscription.remove();
  }, [refreshApp]);

  // Reading the clock on each full minute catches midnight and clock changes alike.
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    function scheduleTick() {
      const elapsedMs = clock.getNow().getTime() % millisecondsInMinute;
      timeout = setTimeout(() => {
        // A locked phone refuses health reads, so a new date waits for the foreground.
        if (AppState.currentState !== 'background') updateClock();
        scheduleTick();
      }, millisecondsInMinute - elapsedMs);
    }
    scheduleTick();
    return () => clearTimeout(timeout);
  }, [clock, updateClock]);

  useEffect(
    () => billing.addTransactionListener(() => void refreshPlan()),
    [billing, refreshPlan]
  );
}
