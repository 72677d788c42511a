import { buildRecord, getDateOfDay } from '../../../../test/builders';
import { CHEER_KEYS_BY_MOOD } from '../cheerOptions';
import { createCheer, getCheerReply } from '../cheers';
import { getClosingLine } from '../closingLine';
import { getOccasionLine } from '../occasionLine';
import { BUDDY_IDS } from '../types';
import { BUDDY_VOICES } from '../voices';

test.each(['steady', 'slacking', 'plateau', 'push'])(
  'the %s mood offers three cheers',
  mood => {
    expect(new Set(CHEER_KEYS_BY_MOOD[mood]).size).toBe(3);
  }
);

describe.each(BUDDY_IDS)('the %s buddy', buddyId => {
  const record = buildRecord({ buddyId });
  const voice = BUDDY_VOICES[buddyId];

  test('uses every reply to a cheer before repeating one', () => {
    const expectedReplies = Object.values(voice.cheerReplies.raceYou);
    const cheers = [];
    for (const dayIndex of expectedReplies.keys()) {
      cheers.push(
        createCheer({ ...record, cheers }, getDateOfDay(dayIndex), 'raceYou')
      );
    }
    const replies = cheers.map(cheer => getCheerReply(buddyId, cheer));

    expect(replies.sort()).toEqual(expectedReplies.sort());
  });

  test('reacts differently to the same occasion on the next day', () => {
    const repeatedOccasions = Object.keys(voice.occasionLines).filter(
      occasion =>
        getOccasionLine(record.challenge, occasion, '2027-01-10') ===
        getOccasionLine(record.challenge, occasion, '2027-01-11')
    );

    expect(repeatedOccasions).toEqual([]);
  });

  describe.each(['win', 'draw', 'lose'])(
    'closing on the verdict %s',
    overall => {
      test.each([
        [56, 318.2, 34, ['318 km', '56 days']],
        [56, null, 34, ['34 matches', '56 days']],
        [56, 0, 1, ['1 match', '56 days']],
        [1, null, 0, ['1 day']],
      ])(
        '%i days, %p km and %i wins are praised as %j',
        (daysLogged, totalDistanceKm, daysWon, expectedFigures) => {
          const line = getClosingLine(buddyId, {
            overall,
            daysLogged,
            totalDistanceKm,
            daysWon,
          });

          expect(line.match(/\d+ \w+/g).sort()).toEqual(expectedFigures);
        }
      );
    }
  );
});
