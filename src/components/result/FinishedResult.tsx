import { type ReactNode, useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { getClosingLine } from '../../domain/buddy/closingLine';
import { BUDDY_PROFILES } from '../../domain/buddy/profiles';
import {
  scoreWaistBout,
  scoreWeightBout,
} from '../../domain/challenge/finalMatch';
import type {
  ChallengeRecord,
  FinalResult,
} from '../../domain/challenge/types';
import { formatCm, formatDecimal } from '../../domain/quantityText';
import { findSafetyConcern } from '../../domain/trend/safety';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useAppRuntime';
import { useTimedSteps } from '../../hooks/useTimedSteps';
import { ChallengeLinks } from '../home/ChallengeLinks';
import { SafetyWarning } from '../home/SafetyWarning';
import { ListCard } from '../ui/ListCard';
import { BoutPanel } from './BoutPanel';
import { ProcessPanel } from './ProcessPanel';
import { formatVerdict } from './resultLabels';
import { ResultLayout } from './ResultLayout';

interface FinishedResultProps {
  record: ChallengeRecord;
  result: FinalResult;
  /** True right after "Reveal the result"; false when reopened later. */
  isFirstViewing: boolean;
  footer: ReactNode;
}

const REVEAL_STEPS = { weight: 1, waist: 2, verdict: 3 };
const REVEAL_INTERVAL_MS = 900;

export function FinishedResult({
  record,
  result,
  isFirstViewing,
  footer,
}: FinishedResultProps) {
  const { id, buddyId, deadline } = record.challenge;
  const { name } = BUDDY_PROFILES[buddyId];
  const { haptics } = useServices();
  const isAnimated = !useReducedMotion() && isFirstViewing;
  const elapsedSteps = useTimedSteps(
    isAnimated ? REVEAL_STEPS.verdict : 0,
    REVEAL_INTERVAL_MS
  );
  const step = isAnimated ? elapsedSteps : REVEAL_STEPS.verdict;
  const isVerdictShown = step >= REVEAL_STEPS.verdict;
  const safetyConcern = findSafetyConcern(record, deadline);
  const isCelebrating = isVerdictShown && !safetyConcern;

  useAnnouncement(isVerdictShown ? formatVerdict(record) : null);
  useEffect(() => {
    if (isFirstViewing && step > 0) haptics.playImpact();
  }, [haptics, isFirstViewing, step]);

  return (
    <ResultLayout
      record={record}
      title={isVerdictShown ? formatVerdict(record) : 'Final match'}
      line={isVerdictShown ? getClosingLine(buddyId, result) : 'Here it comes…'}
      pose={isCelebrating ? 'celebrate' : 'steady'}
      hasConfetti={isCelebrating && result.overall === 'win'}
      footer={isVerdictShown && footer}
    >
      <ListCard>
        <BoutPanel
          title="Weight bout"
          label="of weight lost"
          bout={scoreWeightBout(record)}
          buddyName={name}
          isRevealed={step >= REVEAL_STEPS.weight}
          formatValue={percent => `${formatDecimal(percent)}%`}
        />
        <BoutPanel
          title="Waist bout"
          label="off the waist"
          bout={scoreWaistBout(record)}
          buddyName={name}
          isRevealed={step >= REVEAL_STEPS.waist}
          formatValue={formatCm}
        />
      </ListCard>
      {isVerdictShown && (
        <>
          {safetyConcern && <SafetyWarning concern={safetyConcern} />}
          <ProcessPanel record={record} />
          <ChallengeLinks challengeId={id} />
        </>
      )}
    </ResultLayout>
  );
}
