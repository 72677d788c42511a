import type { Verdict } from '../../../challenge/types';
import type { ClosingLines } from '../types';

export const CLOSING_LINES: Record<Verdict, ClosingLines> = {
  win: {
    praiseDistance: (daysLogged, distance) =>
      `${daysLogged} logged, ${distance} walked, and the win. I report to you now.`,
    praiseWins: (daysLogged, matchesWon) =>
      `Final report: ${daysLogged} logged, ${matchesWon} won, one very proud runner-up.`,
    praiseLogging: daysLogged =>
      `With ${daysLogged} on the books, you win. The corner office is yours, boss.`,
  },
  draw: {
    praiseDistance: (daysLogged, distance) =>
      `After ${daysLogged} logged and ${distance} on foot, I’m making you equal partner.`,
    praiseWins: (daysLogged, matchesWon) =>
      `You filed ${daysLogged} and won ${matchesWon}. This is the finest tie I own.`,
    praiseLogging: daysLogged =>
      `Dead even, with ${daysLogged} in your ledger. I propose a permanent merger.`,
  },
  lose: {
    praiseDistance: (daysLogged, distance) =>
      `${daysLogged} logged and ${distance} walked with me. No dog could ask for more.`,
    praiseWins: (daysLogged, matchesWon) =>
      `I got the plaque. You logged ${daysLogged}, won ${matchesWon} and got a dog for life.`,
    praiseLogging: daysLogged =>
      `You clocked in for ${daysLogged}. Wherever you work next, I’m applying.`,
  },
};
