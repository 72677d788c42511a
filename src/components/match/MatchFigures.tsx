import type { ChallengeDay } from '../../domain/match/challengeDays';
import { compareSides } from '../../domain/match/scoring';
import { formatInteger } from '../../domain/quantityText';
import { VersusBars } from './VersusBars';

interface MatchFiguresProps {
  day: ChallengeDay;
  buddyName: string;
  missingStepsText?: string;
}

const NOT_RECORDED = 'Not recorded';

export function MatchFigures({
  day: { match, buddyDay, isProvisional },
  buddyName,
  missingStepsText = NOT_RECORDED,
}: MatchFiguresProps) {
  const isAwaitingSteps = isProvisional && match.userSteps === null;
  return (
    <>
      <VersusBars
        label="Steps"
        buddyName={buddyName}
        userValue={match.userSteps}
        buddyValue={buddyDay.steps}
        winner={compareSides(match.userSteps, buddyDay.steps)}
        missingText={missingStepsText}
        formatValue={formatInteger}
      />
      {!isAwaitingSteps && (
        <VersusBars
          label="Active kcal"
          buddyName={buddyName}
          userValue={match.userKcal}
          buddyValue={buddyDay.activeKcal}
          winner={compareSides(match.userKcal, buddyDay.activeKcal)}
          missingText={NOT_RECORDED}
          formatValue={formatInteger}
        />
      )}
    </>
  );
}
