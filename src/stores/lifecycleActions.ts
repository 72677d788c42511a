import { Mutex } from 'async-mutex';

import type { AppServices } from '../services/AppServices';
import type { AppStores } from './appStores';

/** Launching, refreshing and resetting the app, which involve every store. */
export function createLifecycleActions(
  { database, healthSource, reminders }: AppServices,
  { challenge, clock, feedback, health, premium, reminder, settings }: AppStores
) {
  const deletionMutex = new Mutex();

  /**
   * From the start of a deletion until onboarding ends, nothing is read from the
   * device, so the tables stay empty.
   */
  const canRefresh = () =>
    settings.getState().settings.isOnboardingComplete &&
    !deletionMutex.isLocked();

  /** Loads stored data only. It never waits for the health source or the store. */
  async function launchApp() {
    await Promise.all([
      settings.getState().loadSettings(),
      challenge.getState().loadLatestRecord(),
    ]);
    await Promise.allSettled([
      premium.getState().loadCachedPlan(),
      challenge.getState().assignDueLines(),
    ]);
  }

  /** Brings today's line and match up to date. Never rejects. */
  async function refreshToday() {
    clock.getState().updateClock();
    const { today } = clock.getState();
    await Promise.allSettled([
      challenge.getState().assignDueLines(),
      feedback.getState().recordOpen(today),
      health
        .getState()
        .syncActivity()
        .then(() => feedback.getState().showRecap(today)),
    ]);
  }

  async function refreshPlan() {
    if (canRefresh()) await premium.getState().refreshPlan();
  }

  /** Never rejects. A step that fails runs again on the next refresh. */
  async function refreshApp() {
    clock.getState().updateClock();
    if (!canRefresh()) return;
    await Promise.allSettled([
      refreshToday(),
      refreshPlan(),
      reminder.getState().rebuildReminders(),
    ]);
  }

  async function completeOnboarding() {
    // Onboarding continues whatever the answer. Home offers to connect later.
    await healthSource.requestPermission().catch(() => undefined);
    await settings.getState().updateSettings({ isOnboardingComplete: true });
    void refreshApp();
  }

  async function runDeletion() {
    premium.getState().discardPendingRequests();
    await challenge.getState().emptyDatabase();
    await Promise.all([
      reminders.cancelReminders(),
      database.purgeDeletedRows(),
    ]);
    // Last, because it leaves Settings, where a failed deletion can be retried.
    await settings.getState().deleteSettings();
    health.getState().discardRunningSync();
    premium.setState(premium.getInitialState());
    health.setState(health.getInitialState());
    feedback.setState(feedback.getInitialState());
    reminder.setState(reminder.getInitialState());
  }

  return {
    launchApp,
    refreshToday,
    refreshPlan,
    refreshApp,
    completeOnboarding,
    deleteAllData: () => deletionMutex.runExclusive(runDeletion),
  };
}
