import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import {
  deleteChallenge,
  findLatestRecord,
  findRecord,
  insertRecord,
  listPastChallenges,
  saveEndedRecord,
} from '../database/challengeRepository';
import {
  activityRepository,
  buddyDayRepository,
  cheerRepository,
  waistRepository,
  weightRepository,
} from '../database/dailyRepositories';
import { deleteAllRows } from '../database/deleteAllRows';
import type { SqlConnection } from '../database/SqlConnection';
import type { CheerKey } from '../domain/buddy/cheerOptions';
import { createCheer } from '../domain/buddy/cheers';
import { assignLineKeys, hasDueLines } from '../domain/buddy/dailyLine';
import { findByDate, type LocalDate } from '../domain/calendar';
import { canDeleteEntry } from '../domain/challenge/entries';
import {
  canEditSetup,
  getLatestChallengeDate,
} from '../domain/challenge/timeline';
import {
  createChallengeRecord,
  createReplacementRecord,
} from '../domain/challenge/transitions';
import type {
  ChallengeRecord,
  ChallengeSetup,
  EntryInput,
  PastChallenge,
} from '../domain/challenge/types';
import { mergeReadings } from '../domain/match/activity';
import type { ActivityReading } from '../domain/match/types';
import type { AppServices } from '../services/AppServices';
import type { ClockStore } from './clockStore';

interface ChallengeState {
  /**
   * The active challenge, or else the one that ended last. Older challenges stay
   * on disk, so the cost of launching and saving does not grow with History.
   */
  latestRecord: ChallengeRecord | null;
  loadLatestRecord: () => Promise<void>;
  fetchRecord: (challengeId: string) => Promise<ChallengeRecord | null>;
  fetchHistory: () => Promise<PastChallenge[]>;
  startChallenge: (setup: ChallengeSetup) => Promise<void>;
  replaceChallenge: (setup: ChallengeSetup) => Promise<void>;
  endChallenge: (
    endRecord: (record: ChallengeRecord) => ChallengeRecord
  ) => Promise<void>;
  assignDueLines: () => Promise<void>;
  saveEntry: (entry: EntryInput) => Promise<void>;
  deleteEntry: (date: LocalDate) => Promise<void>;
  sendCheer: (cheerKey: CheerKey) => Promise<void>;
  /** Discards the readings when `challengeId` is no longer active. */
  saveReadings: (
    challengeId: string,
    readings: ActivityReading[],
    readAt: Date
  ) => Promise<void>;
  emptyDatabase: () => Promise<void>;
}

export type ChallengeStore = StoreApi<ChallengeState>;

export function selectActiveRecord({
  latestRecord,
}: ChallengeState): ChallengeRecord | null {
  return latestRecord?.challenge.status === 'active' ? latestRecord : null;
}

export function requireActiveRecord(state: ChallengeState): ChallengeRecord {
  const record = selectActiveRecord(state);
  if (!record) throw new Error('No challenge has status "active"');
  return record;
}

export function createChallengeStore(
  { clock, database, generateSeed }: AppServices,
  clockStore: ClockStore
): ChallengeStore {
  const mutex = new Mutex();
  const getToday = () => clockStore.getState().today;

  return createStore<ChallengeState>((set, get) => {
    /**
     * Runs `task` in one transaction, then publishes what was committed. Calls
     * are serialized, so inside `task` the state equals the database.
     */
    function commitChange(task: (connection: SqlConnection) => Promise<void>) {
      return mutex.runExclusive(async () => {
        const latestRecord = await database.runTransaction(async connection => {
          await task(connection);
          return findLatestRecord(connection);
        });
        set({ latestRecord });
      });
    }

    return {
      latestRecord: null,

      loadLatestRecord: async () =>
        set({ latestRecord: await database.runQuery(findLatestRecord) }),

      fetchRecord: challengeId =>
        database.runQuery(connection => findRecord(connection, challengeId)),

      fetchHistory: () => database.runQuery(listPastChallenges),

      startChallenge: setup =>
        commitChange(connection =>
          insertRecord(
            connection,
            createChallengeRecord(setup, generateSeed(), clock.getNow())
          )
        ),

      replaceChallenge: setup =>
        commitChange(async connection => {
          const record = requireActiveRecord(get());
          const { id, startDate } = record.challenge;
          if (!canEditSetup(record, getToday())) {
            throw new RangeError(
              `Setup is editable only on startDate ${startDate}`
            );
          }
          await deleteChallenge(connection, id);
          await insertRecord(
            connection,
            createReplacementRecord(record, setup, clock.getNow())
          );
        }),

      endChallenge: endRecord =>
        commitChange(connection =>
          saveEndedRecord(connection, endRecord(requireActiveRecord(get())))
        ),

      assignDueLines: async () => {
        const activeRecord = selectActiveRecord(get());
        if (!activeRecord || !hasDueLines(activeRecord, getToday())) return;
        await commitChange(async connection => {
          // A change queued earlier may have added an entry or ended the challenge.
          const record = selectActiveRecord(get());
          if (!record) return;
          const days = assignLineKeys(record, getToday());
          await buddyDayRepository.saveRows(
            connection,
            record.challenge.id,
            days
          );
        });
      },

      saveEntry: ({ date, weightKg, waistCm }) =>
        commitChange(async connection => {
          const { id, startDate, deadline } =
            requireActiveRecord(get()).challenge;
          if (date < startDate || date > deadline) {
            throw new RangeError(
              `date ${date} must be from ${startDate} to ${deadline}`
            );
          }
          const createdAt = clock.getNow().getTime();
          await weightRepository.saveRows(connection, id, [
            { date, weightKg, createdAt },
          ]);
          if (waistCm !== null) {
            await waistRepository.saveRows(connection, id, [{ date, waistCm }]);
          }
        }),

      deleteEntry: date =>
        commitChange(async connection => {
          const { challenge } = requireActiveRecord(get());
          if (!canDeleteEntry(challenge, date)) {
            throw new RangeError(
              `date ${date} must be after startDate ${challenge.startDate}`
            );
          }
          await weightRepository.deleteRow(connection, challenge.id, date);
          await waistRepository.deleteRow(connection, challenge.id, date);
        }),

      sendCheer: cheerKey =>
        commitChange(async connection => {
          const record = requireActiveRecord(get());
          const date = getLatestChallengeDate(record.challenge, getToday());
          if (findByDate(record.cheers, date)) return;
          await cheerRepository.saveRows(connection, record.challenge.id, [
            createCheer(record, date, cheerKey),
          ]);
        }),

      saveReadings: (challengeId, readings, readAt) =>
        commitChange(async connection => {
          const record = selectActiveRecord(get());
          if (record?.challenge.id !== challengeId) return;
          const days = mergeReadings(record.activityDays, readings, readAt);
          await activityRepository.saveRows(connection, challengeId, days);
        }),

      emptyDatabase: () => commitChange(deleteAllRows),
    };
  });
}
