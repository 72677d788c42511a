import Storage from 'expo-sqlite/kv-store';
import { createStore } from 'zustand';

import type { LocalDate } from '../src/domain/calendar';
import type { Plan } from '../src/domain/premium/plans';
import type { FakeModes } from './fakeModes';

export interface DayActivity {
  steps: number;
  activeKcal: number;
}

export interface DevState extends FakeModes {
  clockOffsetMs: number;
  activityOverrides: Record<LocalDate, DayActivity>;
  ownedPlan: Plan | null;
  pendingPlan: Plan | null;
  nextReminder: string | null;
}

export const DEFAULT_DEV_STATE: DevState = {
  health: 'granted',
  billing: 'purchased',
  currency: 'USD',
  notifications: 'granted',
  storage: 'working',
  clockOffsetMs: 0,
  activityOverrides: {},
  ownedPlan: null,
  pendingPlan: null,
  nextReminder: null,
};

// A database of its own: like a real store account, it outlives "Delete all data".
const STORAGE_KEY = 'devState';

export const devStore = createStore<DevState>(() => DEFAULT_DEV_STATE);

export async function loadDevState(): Promise<void> {
  const json = await Storage.getItemAsync(STORAGE_KEY);
  devStore.setState(JSON.parse(json ?? '{}') as Partial<DevState>);
}

export async function updateDevState(
  changes: Partial<DevState>
): Promise<void> {
  devStore.setState(changes);
  await Storage.setItemAsync(STORAGE_KEY, JSON.stringify(devStore.getState()));
}
