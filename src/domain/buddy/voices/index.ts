import type { BuddyId } from '../types';
import { BISCUIT_VOICE } from './biscuit';
import { DASH_VOICE } from './dash';
import { MOCHI_VOICE } from './mochi';
import type { BuddyVoice } from './types';

/**
 * Rules for a line:
 * - It has at most 80 characters and is true on any date and at any hour at
 *   which it can be selected.
 * - It never shames, mentions the user's looks or suggests skipping meals.
 * - A daily line reports the buddy's mood and encourages the user.
 * - A `notFalling` line is also selected with no entries and under the safety
 *   warning, so it never mentions the user's weight or urges further loss.
 *
 * Add each new key to the buddy's list in `__tests__/releasedKeys/`.
 */
export const BUDDY_VOICES: Record<BuddyId, BuddyVoice> = {
  beginner: MOCHI_VOICE,
  standard: BISCUIT_VOICE,
  advanced: DASH_VOICE,
};
