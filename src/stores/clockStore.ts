import { createStore, type StoreApi } from 'zustand';

import {
  type DayPeriod,
  getDayPeriod,
  type LocalDate,
  toLocalDate,
} from '../domain/calendar';
import type { AppServices } from '../services/AppServices';

interface ClockState {
  today: LocalDate;
  dayPeriod: DayPeriod;
  updateClock: () => void;
}

export type ClockStore = StoreApi<ClockState>;

export function createClockStore({ clock }: AppServices): ClockStore {
  function readClock() {
    const now = clock.getNow();
    return { today: toLocalDate(now), dayPeriod: getDayPeriod(now) };
  }

  return createStore<ClockState>(set => ({
    ...readClock(),
    updateClock: () => set(readClock()),
  }));
}
