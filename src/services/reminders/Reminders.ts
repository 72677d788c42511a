import type { ReminderRequest } from '../../domain/reminders/reminderPlan';

/** Local notifications that ask for today's weight. Calls apply in order. */
export interface Reminders {
  /**
   * Replaces every scheduled reminder. When `request.hasEntryToday` is true, it
   * also dismisses delivered ones.
   */
  scheduleReminders(request: ReminderRequest): Promise<void>;
  /** Removes scheduled and delivered reminders. */
  cancelReminders(): Promise<void>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Opens the system page where notifications are allowed. */
  openSettings(): Promise<void>;
  /**
   * Calls `listener` once per tapped reminder, including the tap that launched
   * the app. Returns a function that removes the listener.
   */
  addTapListener(listener: () => void): () => void;
}
