import type { LocalDate } from '../calendar';
import type { ChallengeRecord } from '../challenge/types';
import type { CheerKey } from './cheerOptions';
import { selectFromCycle } from './seededRandom';
import type { BuddyId } from './types';
import { BUDDY_VOICES } from './voices';

export interface Cheer {
  date: LocalDate;
  cheerKey: CheerKey;
  replyKey: string;
}

/** Repeating a cheer cycles through the buddy's replies to it. */
export function createCheer(
  { challenge, cheers }: ChallengeRecord,
  date: LocalDate,
  cheerKey: CheerKey
): Cheer {
  const replies = BUDDY_VOICES[challenge.buddyId].cheerReplies[cheerKey];
  const useCount = cheers.filter(cheer => cheer.cheerKey === cheerKey).length;
  const replyKey = selectFromCycle(
    Object.keys(replies),
    challenge.seed,
    cheerKey,
    useCount
  );
  return { date, cheerKey, replyKey };
}

export function getCheerReply(buddyId: BuddyId, cheer: Cheer): string {
  return (
    BUDDY_VOICES[buddyId].cheerReplies[cheer.cheerKey][cheer.replyKey] ?? ''
  );
}
