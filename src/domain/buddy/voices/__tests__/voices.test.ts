import { BUDDY_VOICES } from '..';
import type { CheerKey } from '../../cheerOptions';
import { BUDDY_IDS, type Mood } from '../../types';
import type { BuddyVoice, LinePool } from '../types';
import advancedKeys from './releasedKeys/advanced.json';
import beginnerKeys from './releasedKeys/beginner.json';
import standardKeys from './releasedKeys/standard.json';

const RELEASED_KEYS = {
  beginner: beginnerKeys,
  standard: standardKeys,
  advanced: advancedKeys,
};

const MAX_LINE_LENGTH = 80;
const LONGEST_DAYS_LOGGED = '181 days';
const LONGEST_DISTANCE = '1,999 km';
const LONGEST_MATCHES_WON = '181 matches';

function getDailyPools({ greetings, dailyLines }: BuddyVoice): LinePool[] {
  return [
    greetings,
    ...Object.values(dailyLines).flatMap(pools => Object.values(pools)),
  ];
}

function getLongestClosingLines({ closingLines }: BuddyVoice): string[] {
  return Object.values(closingLines).flatMap(lines => [
    lines.praiseDistance(LONGEST_DAYS_LOGGED, LONGEST_DISTANCE),
    lines.praiseWins(LONGEST_DAYS_LOGGED, LONGEST_MATCHES_WON),
    lines.praiseLogging(LONGEST_DAYS_LOGGED),
  ]);
}

function getAllLines(voice: BuddyVoice): string[] {
  const pools = [...getDailyPools(voice), ...Object.values(voice.cheerReplies)];
  return [
    ...pools.flatMap(pool => Object.values(pool)),
    ...Object.values(voice.occasionLines).flat(),
    ...getLongestClosingLines(voice),
  ];
}

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

test('no text is used twice, within or across buddies', () => {
  const lines = Object.values(BUDDY_VOICES).flatMap(getAllLines);

  expect(findDuplicates(lines)).toEqual([]);
});

describe.each(BUDDY_IDS)('the %s voice', buddyId => {
  const voice = BUDDY_VOICES[buddyId];

  test.each([
    ['steady', 14],
    ['plateau', 14],
    ['push', 14],
    ['slacking', 7],
  ] as const)('each %s pool has at least %i lines', (mood, minLineCount) => {
    const { falling, notFalling } = voice.dailyLines[mood];

    expect(Object.keys(falling).length).toBeGreaterThanOrEqual(minLineCount);
    expect(Object.keys(notFalling).length).toBeGreaterThanOrEqual(minLineCount);
  });

  test('no greeting, cheer reply or occasion pool is empty', () => {
    const { greetings, cheerReplies, occasionLines } = voice;
    const pools = { greetings, ...cheerReplies, ...occasionLines };
    const emptyPools = Object.entries(pools).filter(
      ([, pool]) => Object.values(pool).length === 0
    );

    expect(emptyPools).toEqual([]);
  });

  test(`no line exceeds ${MAX_LINE_LENGTH} characters`, () => {
    const lines = getAllLines(voice);

    expect(lines.filter(line => line.length > MAX_LINE_LENGTH)).toEqual([]);
  });

  test('keys are unique across greetings and daily lines', () => {
    const keys = getDailyPools(voice).flatMap(pool => Object.keys(pool));

    expect(findDuplicates(keys)).toEqual([]);
  });

  test('no reminder contains a digit', () => {
    const { reminder } = voice.occasionLines;

    expect(reminder.filter(line => /\d/.test(line))).toEqual([]);
  });
});

// A stored key is resolved within its mood or cheer, so it must stay there.
describe.each(BUDDY_IDS)('released keys of the %s voice', buddyId => {
  const { greetings, dailyLines, cheerReplies } = BUDDY_VOICES[buddyId];
  const expectedKeys = RELEASED_KEYS[buddyId];

  test('every greeting key resolves', () => {
    expect(Object.keys(greetings)).toEqual(
      expect.arrayContaining(expectedKeys.greetings)
    );
  });

  test.each(Object.keys(expectedKeys.dailyLines) as Mood[])(
    'every %s line key resolves',
    mood => {
      const { falling, notFalling } = dailyLines[mood];

      expect(Object.keys({ ...falling, ...notFalling })).toEqual(
        expect.arrayContaining(expectedKeys.dailyLines[mood])
      );
    }
  );

  test.each(Object.keys(expectedKeys.cheerReplies) as CheerKey[])(
    'every %s reply key resolves',
    cheerKey => {
      expect(Object.keys(cheerReplies[cheerKey])).toEqual(
        expect.arrayContaining(expectedKeys.cheerReplies[cheerKey])
      );
    }
  );
});
