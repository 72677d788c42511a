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
 * A hare and former track athlete: brisk, competitive and generous.
 * Recurring characters: Coach and the tortoise of the fable.
 */
export const DASH_VOICE: BuddyVoice = {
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
