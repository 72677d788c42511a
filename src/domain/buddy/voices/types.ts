import type { Verdict } from '../../challenge/types';
import type { TrendDirection } from '../../trend/trendDirection';
import type { CheerKey } from '../cheerOptions';
import type { Mood } from '../types';

/**
 * Lines by key. The database stores keys, so a released key is never renamed or
 * removed; its text may change.
 */
export type LinePool = Record<string, string>;

/** Keys are unique among one buddy's daily lines and greetings. */
export type DailyLines = Record<Mood, Record<TrendDirection, LinePool>>;

export type CheerReplies = Record<CheerKey, LinePool>;

/** Occasions whose line is selected on demand and not stored. */
export type Occasion =
  | 'savedLower'
  | 'savedSame'
  | 'savedHigher'
  /** A backfilled or first entry, or any entry under the safety warning. */
  | 'savedNeutral'
  | 'newStage'
  | 'goalReached'
  | 'welcomeBack'
  | 'userWonYesterday'
  | 'userDrewYesterday'
  | 'userLostYesterday'
  | 'weighingTip'
  | 'reminder'
  | 'finalWeighIn'
  | 'abandoned'
  | 'rematch';

/** Arguments include their unit: `56 days`, `1 day`, `318 km`, `34 matches`. */
export interface ClosingLines {
  praiseDistance: (daysLogged: string, distance: string) => string;
  praiseWins: (daysLogged: string, matchesWon: string) => string;
  praiseLogging: (daysLogged: string) => string;
}

export interface BuddyVoice {
  greetings: LinePool;
  dailyLines: DailyLines;
  cheerReplies: CheerReplies;
  occasionLines: Record<Occasion, string[]>;
  /** Keyed by the user's verdict. */
  closingLines: Record<Verdict, ClosingLines>;
}
