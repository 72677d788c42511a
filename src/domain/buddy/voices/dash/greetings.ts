import type { LinePool } from '../types';

export const GREETINGS: LinePool = {
  onYourMarks:
    'I’ve been warmed up since birth, and you’re a fine rival. On your marks!',
  outOfRetirement:
    'I came out of retirement for this. Heard you’d signed up and grabbed my spikes.',
  laneFour:
    'I’ve got lane three. Saved you lane four, the good one. Let’s have a race!',
  noNaps:
    'Yes, I’m that hare. No, I won’t nap this time. Bring your best, I believe in it.',
};
