import type { Mood } from './types';

/** The database stores these keys, so a released key is never renamed. */
export const CHEER_TEXTS = {
  niceRhythm: 'Nice rhythm. Keep it up!',
  gladTogether: 'Glad we’re in this together.',
  raceYou: 'Race you today!',
  restCounts: 'Rest days count too.',
  freshStart: 'Tomorrow’s a fresh start.',
  shortWalk: 'Come on, one short walk?',
  plateausEnd: 'Plateaus always end.',
  comeFar: 'Look how far you’ve come.',
  rightHere: 'I’m right here with you.',
  finishStrong: 'Let’s finish strong!',
  onFire: 'You’re on fire!',
  proudOfUs: 'Win or lose, I’m proud of us.',
};

export type CheerKey = keyof typeof CHEER_TEXTS;

export const CHEER_KEYS_BY_MOOD: Record<Mood, CheerKey[]> = {
  steady: ['niceRhythm', 'gladTogether', 'raceYou'],
  slacking: ['restCounts', 'freshStart', 'shortWalk'],
  plateau: ['plateausEnd', 'comeFar', 'rightHere'],
  push: ['finishStrong', 'onFire', 'proudOfUs'],
};
