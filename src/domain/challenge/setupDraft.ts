import type { BuddyId } from '../buddy/types';
import { formatDecimal } from '../quantityText';
import { getCurrentWaistCm, getCurrentWeightKg } from './entries';
import { getDurationDays } from './timeline';
import type { ChallengeRecord } from './types';

/** `edit` replaces the active challenge on day 0. */
export type SetupMode = 'new' | 'edit';

/** The setup form's state. Measurements are held as typed. */
export interface SetupDraft {
  heightCm: string;
  startWeightKg: string;
  startWaistCm: string;
  goalWeightKg: string;
  /** Null while the deadline follows the goal. */
  durationDays: number | null;
  buddyId: BuddyId;
}

const EMPTY_DRAFT: SetupDraft = {
  heightCm: '',
  startWeightKg: '',
  startWaistCm: '',
  goalWeightKg: '',
  durationDays: null,
  buddyId: 'beginner',
};

export function createSetupDraft(
  mode: SetupMode,
  latestRecord: ChallengeRecord | null
): SetupDraft {
  if (!latestRecord) return EMPTY_DRAFT;
  const { challenge } = latestRecord;
  const draft = {
    ...EMPTY_DRAFT,
    heightCm: String(challenge.heightCm),
    buddyId: challenge.buddyId,
  };
  if (mode === 'new') {
    return {
      ...draft,
      startWeightKg: formatDecimal(getCurrentWeightKg(latestRecord)),
      startWaistCm: formatDecimal(getCurrentWaistCm(latestRecord)),
    };
  }
  return {
    ...draft,
    startWeightKg: formatDecimal(challenge.startWeightKg),
    startWaistCm: formatDecimal(challenge.startWaistCm),
    goalWeightKg: formatDecimal(challenge.goalWeightKg),
    durationDays: getDurationDays(challenge),
  };
}
