import { type LocalDate, toLocalDate } from '../../src/domain/calendar';
import type { Clock } from '../../src/services/clock/Clock';
import { devStore, updateDevState } from '../devState';

export const devClock: Clock = {
  getNow: () => new Date(Date.now() + devStore.getState().clockOffsetMs),
};

export function getDevToday(): LocalDate {
  return toLocalDate(devClock.getNow());
}

export function setDevClock(instant: Date): Promise<void> {
  return updateDevState({ clockOffsetMs: instant.getTime() - Date.now() });
}
