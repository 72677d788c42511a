import type { BuddyVoice } from '../types';
import { CHEER_REPLIES } from './cheerReplies';
import { CLOSING_LINES } from './closingLines';
import { GREETINGS } from './greetings';
import { OCCASION_LINES } from './occasionLines';
import { PLATEAU_LINES } from './plateauLines';
import { PUSH_LINES } from './pushLines';
import { SLACKING_LINES } from './slackingLines';
import { STEADY_LINES } from './steadyLines';

/**
 * A sleepy, kind panda who is new to exercise and surprised by every success.
 * Recurring characters: Grandma, Gerald the snail and the pond ducks.
 */
export const MOCHI_VOICE: BuddyVoice = {
  greetings: GREETINGS,
  dailyLines: {
    steady: STEADY_LINES,
    slacking: SLACKING_LINES,
    plateau: PLATEAU_LINES,
    push: PUSH_LINES,
  },
  cheerReplies: CHEER_REPLIES,
  occasionLines: OCCASION_LINES,
  closingLines: CLOSING_LINES,
};
