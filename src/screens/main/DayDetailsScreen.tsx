import { useNavigation } from '@react-navigation/native';

import { BuddyDayCard } from '../../components/days/BuddyDayCard';
import { EntryRow } from '../../components/days/EntryRow';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { MatchFigures } from '../../components/match/MatchFigures';
import {
  getScoreBadge,
  NO_DATA_NOTE,
} from '../../components/match/matchLabels';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { CardHeader } from '../../components/ui/CardHeader';
import { ListCard } from '../../components/ui/ListCard';
import { Text } from '../../components/ui/Text';
import { BUDDY_PROFILES } from '../../domain/buddy/profiles';
import { findByDate, type LocalDate } from '../../domain/calendar';
import type { ChallengeRecord } from '../../domain/challenge/types';
import { getChallengeDay } from '../../domain/match/challengeDays';
import { formatCm, formatKg, formatKm } from '../../domain/quantityText';
import { useMatchContext, useToday } from '../../hooks/useStoreValues';
import type { AppScreenProps } from '../../navigation/routes';
import { formatRelativeDate } from '../../utils/dateText';

interface DayDetailsProps {
  record: ChallengeRecord;
  date: LocalDate;
  title: string;
}

export function DayDetailsScreen({ route }: AppScreenProps<'DayDetails'>) {
  const { challengeId, date } = route.params;
  const title = formatRelativeDate(date, useToday());
  return (
    <RecordLoader challengeId={challengeId} title={title}>
      {record => <DayDetails record={record} date={date} title={title} />}
    </RecordLoader>
  );
}

function DayDetails({ record, date, title }: DayDetailsProps) {
  const { challenge } = record;
  const navigation = useNavigation();
  const day = getChallengeDay(record, useMatchContext(), date);
  const weightEntry = findByDate(record.weightEntries, date);
  const waistEntry = findByDate(record.waistEntries, date);
  const distanceKm = findByDate(record.activityDays, date)?.distanceKm ?? null;
  const distanceNote =
    distanceKm === null ? null : `You walked ${formatKm(distanceKm)}.`;
  const note = day.match.result === 'no-data' ? NO_DATA_NOTE : distanceNote;

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        challenge.status === 'active' && (
          <Button
            label={weightEntry ? 'Edit entry' : 'Add entry'}
            onPress={() => navigation.navigate('Log', { date })}
          />
        )
      }
    >
      <Card>
        <CardHeader title="Match" badge={getScoreBadge(day)} />
        <MatchFigures
          day={day}
          buddyName={BUDDY_PROFILES[challenge.buddyId].name}
        />
        {note !== null && (
          <Text variant="small" color="neutral">
            {note}
          </Text>
        )}
      </Card>
      <BuddyDayCard
        challenge={challenge}
        buddyDay={day.buddyDay}
        cheer={findByDate(record.cheers, date)}
      />
      <ListCard>
        <EntryRow
          kind="weight"
          value={weightEntry && formatKg(weightEntry.weightKg)}
        />
        <EntryRow
          kind="waist"
          value={waistEntry && formatCm(waistEntry.waistCm)}
        />
      </ListCard>
    </Screen>
  );
}
