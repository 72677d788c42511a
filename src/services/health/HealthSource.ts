import type { LocalDate } from '../../domain/calendar';
import type { ActivityReading } from '../../domain/match/types';

export type HealthPermission = 'granted' | 'denied' | 'unavailable';

/** Read-only access to the phone's health data store. */
export interface HealthSource {
  /** The store's name as users know it, such as "Apple Health". */
  displayName: string;
  /** One sentence that tells users where to switch access on. */
  settingsHint: string;
  /**
   * Returns one reading per date; both bounds are inclusive. Rejects when the
   * store cannot be read, as on a locked phone.
   */
  readActivityDays(
    dateFrom: LocalDate,
    dateTo: LocalDate
  ): Promise<ActivityReading[]>;
  /** Reports access to step counts. Never prompts. */
  getPermissionStatus(): Promise<HealthPermission>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<HealthPermission>;
  /** Opens the page where access is granted or the store is installed. */
  openSettings(): Promise<void>;
}
