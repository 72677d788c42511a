import type { LinePool } from '../types';

export const GREETINGS: LinePool = {
  helloYawn:
    'Day one, here we go. That was a yawn, but an excited one. We can do this.',
  shoeTags:
    'My new sneakers still have their tags on. I’m glad I get to start with you.',
  firstRival:
    'They tell me I’m your rival. Is it okay if I root for you anyway?',
  packedPillow:
    'I packed for our big journey. It’s mostly pillow. Ready when you are.',
};
