import { findLatestRecord } from '../src/database/challengeRepository';
import {
  addCalendarDays,
  type LocalDate,
  type LocalTime,
  toInstant,
  toLocalTime,
} from '../src/domain/calendar';
import { type DayActivity, devStore, updateDevState } from './devState';
import type { FakeModes } from './fakeModes';
import { devClock, getDevToday, setDevClock } from './fakes/devClock';
import { devDatabase } from './fakes/devDatabase';
import { approvePendingPurchase } from './fakes/fakeBilling';
import { reminderTapListeners } from './fakes/fakeReminders';
import { loadScenario } from './scenarios/loadScenario';
import type { ScenarioName } from './scenarios/scenarios';
import { relaunchApp, returnToApp } from './shellState';

/** What the dev panel can ask for. Plain data, so that it can cross into an iframe. */
export type DevCommand =
  | { type: 'loadScenario'; name: ScenarioName }
  | { type: 'advanceClock'; dayCount: number }
  | { type: 'advanceToDeadline' }
  | { type: 'setTime'; time: LocalTime }
  | { type: 'setActivity'; activity: DayActivity }
  | { type: 'setModes'; modes: Partial<FakeModes> }
  | { type: 'approvePurchase' }
  | { type: 'tapReminder' };

function setDevDate(date: LocalDate): Promise<void> {
  return setDevClock(toInstant(date, toLocalTime(devClock.getNow())));
}

async function advanceToDeadline(): Promise<void> {
  const record = await devDatabase.runQuery(findLatestRecord);
  if (record?.challenge.status === 'active') {
    await setDevDate(record.challenge.deadline);
  }
}

function setTodayActivity(activity: DayActivity): Promise<void> {
  const { activityOverrides } = devStore.getState();
  return updateDevState({
    activityOverrides: { ...activityOverrides, [getDevToday()]: activity },
  });
}

export async function runCommand(command: DevCommand): Promise<void> {
  switch (command.type) {
    case 'loadScenario':
      return relaunchApp(() => loadScenario(command.name));
    case 'advanceClock':
      return relaunchApp(() =>
        setDevDate(addCalendarDays(getDevToday(), command.dayCount))
      );
    case 'advanceToDeadline':
      return relaunchApp(advanceToDeadline);
    case 'setTime':
      return relaunchApp(() =>
        setDevClock(toInstant(getDevToday(), command.time))
      );
    case 'setActivity':
      return returnToApp(() => setTodayActivity(command.activity));
    case 'setModes':
      // Health data is read on a foreground event. The other fakes apply on their next call.
      return command.modes.health
        ? returnToApp(() => updateDevState(command.modes))
        : updateDevState(command.modes);
    case 'approvePurchase':
      return approvePendingPurchase();
    case 'tapReminder':
      return reminderTapListeners.notifyListeners();
  }
}
