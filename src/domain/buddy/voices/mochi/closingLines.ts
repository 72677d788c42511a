import type { Verdict } from '../../../challenge/types';
import type { ClosingLines } from '../types';

export const CLOSING_LINES: Record<Verdict, ClosingLines> = {
  win: {
    praiseDistance: (daysLogged, distance) =>
      `You won! ${daysLogged} logged and ${distance} walked. I’m too proud to sleep.`,
    praiseWins: (daysLogged, matchesWon) =>
      `${daysLogged} logged, ${matchesWon} won, and now the big one. Biggest hug!`,
    praiseLogging: daysLogged =>
      `You showed up for ${daysLogged} and won. I’m so glad I was awake for it.`,
  },
  draw: {
    praiseDistance: (daysLogged, distance) =>
      `${daysLogged} logged, ${distance} walked, and we end on the same bench. Perfect.`,
    praiseWins: (daysLogged, matchesWon) =>
      `A tie! With ${daysLogged} logged and ${matchesWon} won, you get the hammock.`,
    praiseLogging: daysLogged =>
      `You logged ${daysLogged} and we finished paw in hand. I’d wished for that.`,
  },
  lose: {
    praiseDistance: (daysLogged, distance) =>
      `You logged ${daysLogged} and walked ${distance}. That’s the part I’ll dream about.`,
    praiseWins: (daysLogged, matchesWon) =>
      `${daysLogged} logged, ${matchesWon} won, and you got a panda out of bed. My hero.`,
    praiseLogging: daysLogged =>
      `You gave this ${daysLogged} of care. I only ever got up because you were there.`,
  },
};
