import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { getOccasionLine } from '../../domain/buddy/occasionLine';
import { GOAL_STAGE } from '../../domain/challenge/bodyStage';
import { getCurrentWeightKg } from '../../domain/challenge/entries';
import type { StageChange } from '../../domain/challenge/saveFeedback';
import { countDaysLeft } from '../../domain/challenge/timeline';
import type { ChallengeRecord } from '../../domain/challenge/types';
import { subtractExactly } from '../../domain/numbers';
import { formatDayCount, formatKg } from '../../domain/quantityText';
import { useAppStore } from '../../hooks/useAppRuntime';
import { useToday } from '../../hooks/useStoreValues';
import { useTimedSteps } from '../../hooks/useTimedSteps';
import { DURATION_MS, RADIUS } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { BuddyQuote } from '../characters/BuddyQuote';
import { StageComparison } from '../characters/StageComparison';
import { Confetti } from '../scene/Confetti';
import { Dialog } from '../ui/Dialog';

interface StageCelebrationProps {
  record: ChallengeRecord;
}

/** Renders nothing unless the latest save reached a new body stage. */
export function StageCelebration({ record }: StageCelebrationProps) {
  const stageChange = useAppStore('feedback', state => state.stageChange);
  const isFocused = useIsFocused();
  return (
    stageChange &&
    isFocused && <CelebrationDialog record={record} {...stageChange} />
  );
}

function CelebrationDialog({
  record,
  fromStage,
  toStage,
}: StageCelebrationProps & StageChange) {
  const { challenge } = record;
  const { portraitTints } = useColors();
  const today = useToday();
  const setStageChange = useAppStore('feedback', state => state.setStageChange);
  // The delay lets Log slide away and the character cross-fade first.
  const hasDelayElapsed = useTimedSteps(1, DURATION_MS.long) === 1;
  if (!hasDelayElapsed) return null;

  const isGoal = toStage === GOAL_STAGE;
  const daysLeft = countDaysLeft(challenge, today);
  const loss = formatKg(
    subtractExactly(challenge.startWeightKg, getCurrentWeightKg(record))
  );
  const timing =
    isGoal && daysLeft > 0
      ? `, with ${formatDayCount(daysLeft)} to spare`
      : ' since you started';

  return (
    <Dialog
      title={isGoal ? 'You reached your goal!' : 'A new look!'}
      message={`${loss} down${timing}.`}
      actions={[{ label: 'Continue' }]}
      onClose={() => setStageChange(null)}
    >
      <View
        style={[styles.comparison, { backgroundColor: portraitTints.user }]}
      >
        <Confetti />
        <StageComparison
          before={{
            stage: fromStage,
            value: `Stage ${fromStage}`,
            label: 'Before',
          }}
          after={{ stage: toStage, value: `Stage ${toStage}`, label: 'Now' }}
        />
      </View>
      <BuddyQuote
        buddyId={challenge.buddyId}
        pose="celebrate"
        line={getOccasionLine(
          challenge,
          isGoal ? 'goalReached' : 'newStage',
          today
        )}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  comparison: { borderRadius: RADIUS.card, overflow: 'hidden' },
});
