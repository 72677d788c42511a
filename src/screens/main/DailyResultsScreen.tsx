import { useMemo } from 'react';
import { SectionList } from 'react-native';

import { DayRow } from '../../components/days/DayRow';
import { TallyCard } from '../../components/days/TallyCard';
import { WeekFooter, WeekHeader } from '../../components/days/WeekHeader';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { Screen, useContentPadding } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ChallengeRecord } from '../../domain/challenge/types';
import { tallyMatches } from '../../domain/match/challengeDays';
import { summarizeWeeks } from '../../domain/match/weeklySummary';
import { useChallengeDays } from '../../hooks/useChallengeDays';
import type { AppScreenProps } from '../../navigation/routes';

const TITLE = 'Daily results';

export function DailyResultsScreen({ route }: AppScreenProps<'DailyResults'>) {
  return (
    <RecordLoader challengeId={route.params.challengeId} title={TITLE}>
      {record => <DailyResults record={record} />}
    </RecordLoader>
  );
}

function DailyResults({ record }: { record: ChallengeRecord }) {
  const { challenge } = record;
  const contentPadding = useContentPadding();
  const days = useChallengeDays(record);
  const newestFirstSections = useMemo(
    () =>
      summarizeWeeks(record, days)
        .map(week => ({
          key: String(week.weekNumber),
          week,
          data: [...week.days].reverse(),
        }))
        .reverse(),
    [days, record]
  );

  return (
    <Screen header={<ScreenHeader title={TITLE} />} isScrollable={false}>
      <SectionList
        sections={newestFirstSections}
        keyExtractor={day => day.date}
        renderItem={({ item }) => <DayRow challenge={challenge} day={item} />}
        renderSectionHeader={({ section }) => (
          <WeekHeader week={section.week} />
        )}
        renderSectionFooter={() => <WeekFooter />}
        ListHeaderComponent={
          <TallyCard buddyId={challenge.buddyId} tally={tallyMatches(days)} />
        }
        stickySectionHeadersEnabled={false}
        initialNumToRender={12}
        windowSize={5}
        contentContainerStyle={contentPadding}
      />
    </Screen>
  );
}
