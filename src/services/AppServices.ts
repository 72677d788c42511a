import type { Database } from '../database/Database';
import type { Billing } from './billing/Billing';
import type { Clock } from './clock/Clock';
import type { Haptics } from './haptics/Haptics';
import type { HealthSource } from './health/HealthSource';
import type { DateTimePicker } from './picker/DateTimePicker';
import type { Reminders } from './reminders/Reminders';

/** Everything the app needs from the device. An entry point passes it to App. */
export interface AppServices {
  billing: Billing;
  clock: Clock;
  database: Database;
  haptics: Haptics;
  healthSource: HealthSource;
  reminders: Reminders;
  DateTimePicker: DateTimePicker;
  /** Returns the integer seed of a new challenge. */
  generateSeed: () => number;
}
