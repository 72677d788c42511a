import type { LocalDate } from '../calendar';
import { getDayIndex } from '../challenge/timeline';
import type { Challenge } from '../challenge/types';
import { selectFromCycle } from './seededRandom';
import { BUDDY_VOICES } from './voices';
import type { Occasion } from './voices/types';

/** The line is constant within `date` and differs on the next date. */
export function getOccasionLine(
  challenge: Challenge,
  occasion: Occasion,
  date: LocalDate
): string {
  return selectFromCycle(
    BUDDY_VOICES[challenge.buddyId].occasionLines[occasion],
    challenge.seed,
    occasion,
    getDayIndex(challenge, date)
  );
}
