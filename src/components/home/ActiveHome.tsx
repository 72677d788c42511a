import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { getDailyLine } from '../../domain/buddy/dailyLine';
import { BUDDY_PROFILES } from '../../domain/buddy/profiles';
import { findByDate } from '../../domain/calendar';
import { getCurrentWeightKg, isWaistDue } from '../../domain/challenge/entries';
import { getCurrentStreak } from '../../domain/challenge/streak';
import {
  countDaysLeft,
  isFinalMatchDue,
} from '../../domain/challenge/timeline';
import type { ChallengeRecord } from '../../domain/challenge/types';
import { getChallengeDay } from '../../domain/match/challengeDays';
import { formatDayCount, formatKg } from '../../domain/quantityText';
import { findSafetyConcern } from '../../domain/trend/safety';
import { useActions } from '../../hooks/useAppRuntime';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useMatchContext } from '../../hooks/useStoreValues';
import { useColors } from '../../theme/useColors';
import { formatDate } from '../../utils/dateText';
import { CharacterPair } from '../characters/CharacterPair';
import { SpeechBubble } from '../characters/SpeechBubble';
import { CheerButton } from '../cheer/CheerButton';
import { CheerDialog } from '../cheer/CheerDialog';
import { DailyNotices } from '../feedback/DailyNotices';
import { StageCelebration } from '../feedback/StageCelebration';
import { SceneScreen } from '../scene/SceneScreen';
import { ChallengeLinks } from './ChallengeLinks';
import { FinalMatchButton } from './FinalMatchButton';
import { HealthBanner } from './HealthBanner';
import { HomeHeader } from './HomeHeader';
import { LogButton } from './LogButton';
import { SafetyWarning } from './SafetyWarning';
import { StandingsCard } from './StandingsCard';
import { TodayMatchCard } from './TodayMatchCard';

interface ActiveHomeProps {
  record: ChallengeRecord;
}

export function ActiveHome({ record }: ActiveHomeProps) {
  const { challenge, weightEntries } = record;
  const colors = useColors();
  const context = useMatchContext();
  const [refresh, isRefreshing] = useAsyncAction(
    useActions().refreshToday,
    'Couldn’t refresh'
  );
  const [isCheerOpen, setIsCheerOpen] = useState(false);

  const { today } = context;
  const day = getChallengeDay(record, context, today);
  const cheer = findByDate(record.cheers, day.date);
  const safetyConcern = findSafetyConcern(record, day.date);
  const isFinalDue = isFinalMatchDue(challenge, today);

  return (
    <SceneScreen
      layout="overlapped"
      scene={
        <>
          <HomeHeader
            title={
              isFinalDue
                ? 'Final match'
                : `${formatDayCount(countDaysLeft(challenge, today))} left`
            }
            subtitle={`Goal ${formatKg(challenge.goalWeightKg)} by ${formatDate(challenge.deadline)}`}
            streak={getCurrentStreak(weightEntries, day.date)}
          />
          <SpeechBubble
            testID="buddy-line"
            line={getDailyLine(challenge.buddyId, day.buddyDay) ?? '…'}
            action={
              <CheerButton
                isSent={cheer !== undefined}
                onPress={() => setIsCheerOpen(true)}
              />
            }
          />
          <CharacterPair record={record} buddyPose={day.buddyDay.mood} />
        </>
      }
      footer={
        isFinalDue ? (
          <FinalMatchButton challengeId={challenge.id} />
        ) : (
          <LogButton
            isTodayLogged={findByDate(weightEntries, day.date) !== undefined}
            isWaistDue={isWaistDue(record, today)}
          />
        )
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={colors.text}
          colors={[colors.user]}
          progressBackgroundColor={colors.card}
        />
      }
    >
      <StandingsCard
        challenge={challenge}
        userWeightKg={getCurrentWeightKg(record)}
        buddyWeightKg={day.buddyDay.weightKg}
        highlightsLoss={!safetyConcern}
      />
      {safetyConcern && <SafetyWarning concern={safetyConcern} />}
      <DailyNotices record={record} />
      {day.isProvisional ? (
        <TodayMatchCard
          day={day}
          buddyName={BUDDY_PROFILES[challenge.buddyId].name}
        />
      ) : (
        <HealthBanner />
      )}
      <ChallengeLinks challengeId={challenge.id} includesHistory />
      {isCheerOpen && (
        <CheerDialog
          challenge={challenge}
          buddyDay={day.buddyDay}
          cheer={cheer}
          onClose={() => setIsCheerOpen(false)}
        />
      )}
      {!isCheerOpen && <StageCelebration record={record} />}
    </SceneScreen>
  );
}
