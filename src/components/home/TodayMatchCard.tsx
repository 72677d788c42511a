import type { ChallengeDay } from '../../domain/match/challengeDays';
import { describeStanding } from '../../domain/match/matchAdvice';
import { useAppStore } from '../../hooks/useAppRuntime';
import { useMatchContext } from '../../hooks/useStoreValues';
import { MatchFigures } from '../match/MatchFigures';
import { getScoreBadge } from '../match/matchLabels';
import { Card } from '../ui/Card';
import { CardHeader } from '../ui/CardHeader';
import { Text } from '../ui/Text';
import { HealthBanner } from './HealthBanner';

interface TodayMatchCardProps {
  day: ChallengeDay;
  buddyName: string;
}

export function TodayMatchCard({ day, buddyName }: TodayMatchCardProps) {
  const { hasHealthAccess } = useMatchContext();
  const isSyncing = useAppStore(
    'health',
    state => state.syncStatus === 'syncing'
  );
  const pendingText = isSyncing ? 'Reading…' : 'No steps yet';
  const standing = describeStanding(day);

  return (
    <Card>
      <CardHeader title="Today’s match" badge={getScoreBadge(day)} />
      <MatchFigures
        day={day}
        buddyName={buddyName}
        missingStepsText={hasHealthAccess ? pendingText : 'Not connected'}
      />
      {standing !== null && (
        <Text variant="small" color="neutral">
          {standing} Final at midnight.
        </Text>
      )}
      <HealthBanner />
    </Card>
  );
}
