import { deleteAllRows } from '../../src/database/deleteAllRows';
import { saveEntitlement } from '../../src/database/entitlementRepository';
import {
  clearSettings,
  writeSettings,
} from '../../src/database/settingsRepository';
import { addCalendarDays, toLocalDate } from '../../src/domain/calendar';
import { sumValues } from '../../src/domain/numbers';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { DEFAULT_DEV_STATE, updateDevState } from '../devState';
import type { FakeModes } from '../fakeModes';
import { devDatabase } from '../fakes/devDatabase';
import { storeScriptedChallenge } from './challengeScript';
import { type Scenario, type ScenarioName, SCENARIOS } from './scenarios';

const DAYS_BETWEEN_CHALLENGES = 9;

/** Replaces the stored data and the fakes' state. `health` shapes the stored activity. */
export async function loadScenario(
  name: ScenarioName,
  { health = 'granted' }: Partial<FakeModes> = {}
): Promise<void> {
  const scenario: Scenario = SCENARIOS[name];
  const {
    challenges,
    todayActivity,
    ownedPlan = null,
    furColor = 'gray',
  } = scenario;
  const now = Date.now();
  const today = toLocalDate(new Date(now));
  await updateDevState({
    ...DEFAULT_DEV_STATE,
    health,
    ownedPlan,
    activityOverrides: todayActivity ? { [today]: todayActivity } : {},
  });

  await devDatabase.runTransaction(async connection => {
    await deleteAllRows(connection);
    if (ownedPlan) {
      await saveEntitlement(connection, { plan: ownedPlan, checkedAt: now });
    }
    for (const [index, script] of challenges.entries()) {
      const ageDays = sumValues(
        challenges
          .slice(index + 1)
          .map(later => later.dayIndex + DAYS_BETWEEN_CHALLENGES)
      );
      await storeScriptedChallenge(
        connection,
        script,
        addCalendarDays(today, -ageDays)
      );
    }
  });

  if (challenges.length === 0) return clearSettings();
  // Today's first open is already past. Advancing the clock shows its notices.
  return writeSettings({
    ...DEFAULT_SETTINGS,
    furColor,
    disclaimerAcceptedAt: now,
    isOnboardingComplete: true,
    lastOpenDate: today,
    lastRecapDate: addCalendarDays(today, -1),
  });
}
