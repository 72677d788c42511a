import AsyncStorage from '@react-native-async-storage/async-storage';

import { addCalendarDays, type LocalDate } from '../../domain/calendar';

const STORAGE_KEY = 'healthConnectGrantDate';
/** History starts 30 days before the first grant, partway through that day. */
const COMPLETE_HISTORY_DAYS = 29;

/**
 * Returns the first date that Health Connect serves in full. It does not expose
 * the grant date, so the earliest `today` passed here is stored instead. That is
 * never before the real one, even after AsyncStorage has been cleared.
 */
export async function getFirstReadableDate(
  today: LocalDate
): Promise<LocalDate> {
  let grantDate = await AsyncStorage.getItem(STORAGE_KEY);
  if (grantDate === null || today < grantDate) {
    grantDate = today;
    await AsyncStorage.setItem(STORAGE_KEY, grantDate);
  }
  return addCalendarDays(grantDate, -COMPLETE_HISTORY_DAYS);
}
