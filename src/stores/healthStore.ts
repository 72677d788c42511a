import pTimeout from 'p-timeout';
import { createStore, type StoreApi } from 'zustand';

import { toLocalDate } from '../domain/calendar';
import type { ChallengeRecord } from '../domain/challenge/types';
import { listDatesToSync } from '../domain/match/activity';
import type { AppServices } from '../services/AppServices';
import type { HealthPermission } from '../services/health/HealthSource';
import { type ChallengeStore, selectActiveRecord } from './challengeStore';

const READ_TIMEOUT = { milliseconds: 20_000 };

interface HealthState {
  /** Null until the health source has answered. */
  permission: HealthPermission | null;
  syncStatus: 'idle' | 'syncing' | 'failed';
  /** Never rejects: a failure sets `syncStatus` and keeps the stored values. */
  syncActivity: () => Promise<void>;
  /** Shows the system prompt, and starts a sync when access is granted. */
  requestAccess: () => Promise<HealthPermission>;
}

export type HealthStore = StoreApi<HealthState>;

/** Access is assumed until the source answers, so cached values show at once. */
export function selectHasHealthAccess({ permission }: HealthState): boolean {
  return permission === null || permission === 'granted';
}

export function createHealthStore(
  { clock, healthSource }: AppServices,
  challengeStore: ChallengeStore
): HealthStore {
  /** Keyed by challenge and date. Overlapping requests share one read. */
  const runningSyncs = new Map<string, Promise<void>>();

  async function importActivity(record: ChallengeRecord, readAt: Date) {
    const dates = listDatesToSync(record, toLocalDate(readAt));
    const [dateFrom, dateTo] = [dates.at(0), dates.at(-1)];
    if (!dateFrom || !dateTo) return;
    const readings = await pTimeout(
      healthSource.readActivityDays(dateFrom, dateTo),
      READ_TIMEOUT
    );
    await challengeStore.getState().saveReadings(
      record.challenge.id,
      readings.filter(reading => dates.includes(reading.date)),
      readAt
    );
  }

  return createStore<HealthState>((set, get) => {
    async function runSync(record: ChallengeRecord | null, readAt: Date) {
      set({ syncStatus: 'syncing' });
      try {
        const permission = await pTimeout(
          healthSource.getPermissionStatus(),
          READ_TIMEOUT
        );
        set({ permission });
        if (record && permission === 'granted')
          await importActivity(record, readAt);
        set({ syncStatus: 'idle' });
      } catch {
        set({ syncStatus: 'failed' });
      }
    }

    return {
      permission: null,
      syncStatus: 'idle',

      syncActivity: () => {
        const record = selectActiveRecord(challengeStore.getState());
        const now = clock.getNow();
        const key = `${record?.challenge.id}:${toLocalDate(now)}`;
        const sync =
          runningSyncs.get(key) ??
          runSync(record, now).finally(() => runningSyncs.delete(key));
        runningSyncs.set(key, sync);
        return sync;
      },

      requestAccess: async () => {
        const permission = await healthSource.requestPermission();
        set({ permission });
        if (permission === 'granted') void get().syncActivity();
        return permission;
      },
    };
  });
}
