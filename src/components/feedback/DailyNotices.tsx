import { StyleSheet, View } from 'react-native';

import { getOccasionLine } from '../../domain/buddy/occasionLine';
import { BUDDY_PROFILES } from '../../domain/buddy/profiles';
import type { Occasion } from '../../domain/buddy/voices/types';
import { addCalendarDays } from '../../domain/calendar';
import type {
  Challenge,
  ChallengeRecord,
  Verdict,
} from '../../domain/challenge/types';
import { getChallengeDay } from '../../domain/match/challengeDays';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppRuntime';
import { useMatchContext, useToday } from '../../hooks/useStoreValues';
import { SPACING } from '../../theme/tokens';
import { BuddyAvatar } from '../characters/Avatar';
import { formatScore } from '../match/matchLabels';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface DailyNoticesProps {
  record: ChallengeRecord;
}

interface NoticeProps {
  challenge: Challenge;
  title: string;
  occasion: Occasion;
  onDismiss: () => void;
}

const RECAP_OCCASIONS: Record<Verdict, Occasion> = {
  win: 'userWonYesterday',
  draw: 'userDrewYesterday',
  lose: 'userLostYesterday',
};

/** The cards of a day's first open. They cover nothing, so they cost no gesture. */
export function DailyNotices({ record }: DailyNoticesProps) {
  const today = useToday();
  const { welcomeDate, recapDate, dismissWelcome, dismissRecap } = useAppStore(
    'feedback',
    state => state
  );
  return (
    <>
      {welcomeDate === today && (
        <Notice
          challenge={record.challenge}
          title="Welcome back!"
          occasion="welcomeBack"
          onDismiss={dismissWelcome}
        />
      )}
      {recapDate === addCalendarDays(today, -1) && (
        <Recap record={record} date={recapDate} onDismiss={dismissRecap} />
      )}
    </>
  );
}

function Recap({
  record,
  date,
  onDismiss,
}: DailyNoticesProps & { date: string; onDismiss: () => void }) {
  const { challenge } = record;
  const { match } = getChallengeDay(record, useMatchContext(), date);
  if (match.result === 'no-data') return null;
  const outcome = {
    win: 'You won yesterday',
    draw: 'Yesterday was a draw',
    lose: `${BUDDY_PROFILES[challenge.buddyId].name} took yesterday`,
  }[match.result];
  return (
    <Notice
      challenge={challenge}
      title={`${outcome}, ${formatScore(match)}`}
      occasion={RECAP_OCCASIONS[match.result]}
      onDismiss={onDismiss}
    />
  );
}

function Notice({ challenge, title, occasion, onDismiss }: NoticeProps) {
  const line = getOccasionLine(challenge, occasion, useToday());
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <BuddyAvatar buddyId={challenge.buddyId} pose="celebrate" />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" color="neutral">
          {line}
        </Text>
      </View>
      <IconButton
        icon="close"
        label="Dismiss"
        variant="plain"
        color="neutral"
        onPress={onDismiss}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingRight: SPACING.xs,
  },
  texts: { flex: 1, marginLeft: SPACING.md },
});
