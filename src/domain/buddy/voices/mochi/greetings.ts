import type { LinePool } from '../types';

export const GREETINGS: LinePool = {
  helloYawn:
    'Hello, I’m Mochi. That was a yawn, but an excited one. We can do this.',
  shoeTags:
    'My sneakers still have their tags on. I’m glad I get to start with you.',
  firstRival:
    'I’ve never been a rival before. Is it okay if I root for you anyway?',
  packedPillow:
    'I packed for our big journey. It’s mostly pillow. Ready when you are.',
};
