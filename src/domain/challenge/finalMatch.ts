import { compareSides } from '../match/scoring';
import { subtractExactly, toTenths } from '../numbers';
import { getCurrentWeightKg } from './entries';
import { getBuddyDay } from './timeline';
import type { ChallengeRecord, WaistEntry, Winner } from './types';

export interface Bout {
  /** Null when the user has no value and forfeits. */
  userValue: number | null;
  buddyValue: number;
  winner: Winner;
}

/** Values are the percentage of the start weight that each side lost. */
export function scoreWeightBout(record: ChallengeRecord): Bout {
  const { startWeightKg, deadline } = record.challenge;
  const startTenths = toTenths(startWeightKg);
  const userLossTenths = startTenths - toTenths(getCurrentWeightKg(record));
  const buddyLossTenths =
    startTenths - toTenths(getBuddyDay(record, deadline).weightKg);
  // The tie margin, 0.1 percentage points, is 1/1000 of the start weight.
  const isTie = Math.abs(userLossTenths - buddyLossTenths) * 1000 < startTenths;
  return {
    userValue: (userLossTenths * 100) / startTenths,
    buddyValue: (buddyLossTenths * 100) / startTenths,
    winner: isTie ? 'tie' : compareSides(userLossTenths, buddyLossTenths),
  };
}

/** Returns the last waist entry after the start date. */
export function findFinalWaistEntry({
  challenge,
  waistEntries,
}: ChallengeRecord): WaistEntry | undefined {
  return waistEntries.findLast(entry => entry.date > challenge.startDate);
}

/** Values are each side's waist reduction in cm. */
export function scoreWaistBout(record: ChallengeRecord): Bout {
  const { startWaistCm, deadline } = record.challenge;
  const buddyValue = subtractExactly(
    startWaistCm,
    getBuddyDay(record, deadline).waistCm
  );
  const finalEntry = findFinalWaistEntry(record);
  if (!finalEntry) return { userValue: null, buddyValue, winner: 'buddy' };
  const userValue = subtractExactly(startWaistCm, finalEntry.waistCm);
  return { userValue, buddyValue, winner: compareSides(userValue, buddyValue) };
}
