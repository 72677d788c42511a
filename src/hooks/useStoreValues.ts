// Shorthands for the store values that many components read.
import { useMemo } from 'react';

import type { MatchContext } from '../domain/match/challengeDays';
import { selectActiveRecord } from '../stores/challengeStore';
import { selectHasHealthAccess } from '../stores/healthStore';
import { useAppStore } from './useAppRuntime';

export function useToday() {
  return useAppStore('clock', state => state.today);
}

export function useLatestRecord() {
  return useAppStore('challenge', state => state.latestRecord);
}

export function useActiveRecord() {
  return useAppStore('challenge', selectActiveRecord);
}

export function useFurColor() {
  return useAppStore('settings', state => state.settings.furColor);
}

export function useIsPremium() {
  return useAppStore('premium', state => state.plan !== null);
}

export function useMatchContext(): MatchContext {
  const today = useToday();
  const hasHealthAccess = useAppStore('health', selectHasHealthAccess);
  return useMemo(() => ({ today, hasHealthAccess }), [today, hasHealthAccess]);
}
