import { useMemo } from 'react';

import type { ChallengeRecord } from '../domain/challenge/types';
import {
  type ChallengeDay,
  listChallengeDays,
} from '../domain/match/challengeDays';
import { useMatchContext } from './useStoreValues';

export function useChallengeDays(record: ChallengeRecord): ChallengeDay[] {
  const context = useMatchContext();
  return useMemo(() => listChallengeDays(record, context), [record, context]);
}
