import type { FinalResult } from '../challenge/types';
import { formatCount, formatDayCount, formatKm } from '../quantityText';
import type { BuddyId } from './types';
import { BUDDY_VOICES } from './voices';

const MIN_PRAISED_DISTANCE_KM = 1;

/** Praises only figures that were recorded and are above zero. */
export function getClosingLine(buddyId: BuddyId, result: FinalResult): string {
  const { overall, totalDistanceKm, daysWon } = result;
  const lines = BUDDY_VOICES[buddyId].closingLines[overall];
  const daysLogged = formatDayCount(result.daysLogged);
  if (totalDistanceKm !== null && totalDistanceKm >= MIN_PRAISED_DISTANCE_KM) {
    return lines.praiseDistance(daysLogged, formatKm(totalDistanceKm));
  }
  if (daysWon > 0) {
    return lines.praiseWins(
      daysLogged,
      formatCount(daysWon, 'match', 'matches')
    );
  }
  return lines.praiseLogging(daysLogged);
}
