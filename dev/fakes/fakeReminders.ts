import { planReminders } from '../../src/domain/reminders/reminderPlan';
import type { Reminders } from '../../src/services/reminders/Reminders';
import { devStore, updateDevState } from '../devState';
import { devClock } from './devClock';
import { createListenerSet } from './listenerSet';
import { openSystemSettings } from './SystemSettingsDialog';

export const reminderTapListeners = createListenerSet();

function hasPermission(): Promise<boolean> {
  return Promise.resolve(devStore.getState().notifications === 'granted');
}

/** Shows the next reminder in the dev panel instead of scheduling it. */
export const fakeReminders: Reminders = {
  hasPermission,
  requestPermission: hasPermission,
  openSettings: () => openSystemSettings('notifications'),
  addTapListener: reminderTapListeners.addListener,
  cancelReminders: () => updateDevState({ nextReminder: null }),

  scheduleReminders(request) {
    const [reminder] = planReminders(request, devClock.getNow());
    return updateDevState({
      nextReminder: reminder
        ? `${reminder.date} ${request.time}: ${reminder.body}`
        : null,
    });
  },
};
