import pTimeout from 'p-timeout';
import { createStore, type StoreApi } from 'zustand';

import { toLocalDate } from '../domain/calendar';
import type { ChallengeRecord } from '../domain/challenge/types';
import { listDatesToSync } from '../domain/match/activity';
import type { AppServices } from '../services/AppServices';
import type { HealthPermission } from '../services/health/HealthSource';
import { type ChallengeStore, selectActiveRecord } from './challengeStore';
import { createRequestTracker } from './requestTracker';

const READ_TIMEOUT = { milliseconds: 20_000 };

interface HealthState {
  /** Null until the health source has answered. */
  permission: HealthPermission | null;
  syncStatus: 'idle' | 'syncing' | 'failed';
  /** Never rejects: a failure sets `syncStatus` and keeps the stored values. */
  syncActivity: () => Promise<void>;
  /** Shows the system prompt, and starts a sync when access is granted. */
  requestAccess: () => Promise<HealthPermission>;
  /** Ignores the answers to the sync that is in flight. */
  discardRunningSync: () => void;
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
  /**
   * Requests with the same `key` (challenge and date) share this sync. Another
   * key supersedes it, so a slow read never overwrites a newer one.
   */
  let runningSync: { key: string; promise: Promise<void> } | null = null;
  const syncs = createRequestTracker();

  function discardRunningSync() {
    runningSync = null;
    syncs.discardRequests();
  }

  async function readActivity(record: ChallengeRecord, readAt: Date) {
    const dates = listDatesToSync(record, toLocalDate(readAt));
    const [dateFrom, dateTo] = [dates.at(0), dates.at(-1)];
    if (!dateFrom || !dateTo) return [];
    const readings = await pTimeout(
      healthSource.readActivityDays(dateFrom, dateTo),
      READ_TIMEOUT
    );
    return readings.filter(reading => dates.includes(reading.date));
  }

  return createStore<HealthState>((set, get) => {
    async function importActivity(
      record: ChallengeRecord | null,
      readAt: Date,
      isDiscarded: () => boolean
    ) {
      const permission = await pTimeout(
        healthSource.getPermissionStatus(),
        READ_TIMEOUT
      );
      if (isDiscarded()) return;
      set({ permission });
      if (!record || permission !== 'granted') return;
      const readings = await readActivity(record, readAt);
      if (isDiscarded()) return;
      await challengeStore
        .getState()
        .saveReadings(record.challenge.id, readings, readAt);
    }

    async function runSync(record: ChallengeRecord | null, readAt: Date) {
      const isDiscarded = syncs.beginRequest();
      set({ syncStatus: 'syncing' });
      let syncStatus: HealthState['syncStatus'] = 'idle';
      try {
        await importActivity(record, readAt, isDiscarded);
      } catch {
        syncStatus = 'failed';
      }
      // The callers of a superseded sync wait for the one that superseded it.
      if (isDiscarded()) return runningSync?.promise;
      runningSync = null;
      set({ syncStatus });
    }

    return {
      permission: null,
      syncStatus: 'idle',
      discardRunningSync,

      syncActivity: () => {
        const record = selectActiveRecord(challengeStore.getState());
        const now = clock.getNow();
        const key = `${record?.challenge.id}:${toLocalDate(now)}`;
        if (runningSync?.key !== key) {
          discardRunningSync();
          runningSync = { key, promise: runSync(record, now) };
        }
        return runningSync.promise;
      },

      requestAccess: async () => {
        const permission = await healthSource.requestPermission();
        set({ permission });
        if (permission === 'granted') {
          // A sync in flight may have read the permission before it was granted.
          discardRunningSync();
          void get().syncActivity();
        }
        return permission;
      },
    };
  });
}
