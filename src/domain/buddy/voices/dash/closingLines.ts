import type { Verdict } from '../../../challenge/types';
import type { ClosingLines } from '../types';

export const CLOSING_LINES: Record<Verdict, ClosingLines> = {
  win: {
    praiseDistance: (daysLogged, distance) =>
      `${daysLogged} logged, ${distance} covered, one hare beaten. Take your gold!`,
    praiseWins: (daysLogged, matchesWon) =>
      `You logged ${daysLogged}, took ${matchesWon}, then the title. Sign my shoe?`,
    praiseLogging: daysLogged =>
      `Champion, with ${daysLogged} in the log. And I was awake the whole race!`,
  },
  draw: {
    praiseDistance: (daysLogged, distance) =>
      `A dead heat after your ${distance} and ${daysLogged} logged. Race of my life!`,
    praiseWins: (daysLogged, matchesWon) =>
      `${daysLogged} logged, ${matchesWon} won, and not a whisker between us. Bravo!`,
    praiseLogging: daysLogged =>
      `You put ${daysLogged} on record and tied a pro. Climb up, we share this step.`,
  },
  lose: {
    praiseDistance: (daysLogged, distance) =>
      `I got the tape, but ${distance} and ${daysLogged} logged? Here, wear my medal.`,
    praiseWins: (daysLogged, matchesWon) =>
      `You logged ${daysLogged} and won ${matchesWon}. Of all my rivals, I’ll miss you most.`,
    praiseLogging: daysLogged =>
      `You toed the line for ${daysLogged}. I won’t run the victory lap without you.`,
  },
};
