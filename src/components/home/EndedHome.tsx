import { useNavigation } from '@react-navigation/native';

import { getOccasionLine } from '../../domain/buddy/occasionLine';
import type { ChallengeRecord } from '../../domain/challenge/types';
import { findSafetyConcern } from '../../domain/trend/safety';
import { useToday } from '../../hooks/useStoreValues';
import { CharacterPair } from '../characters/CharacterPair';
import { SpeechBubble } from '../characters/SpeechBubble';
import { ProcessPanel } from '../result/ProcessPanel';
import { formatChallengeTitle, formatVerdict } from '../result/resultLabels';
import { SceneScreen } from '../scene/SceneScreen';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { ChallengeLinks } from './ChallengeLinks';
import { HomeHeader } from './HomeHeader';
import { NewChallengeButton } from './NewChallengeButton';
import { SafetyWarning } from './SafetyWarning';

interface EndedHomeProps {
  record: ChallengeRecord;
}

/** Home after a challenge was finished or abandoned. */
export function EndedHome({ record }: EndedHomeProps) {
  const { challenge, finalResult } = record;
  const navigation = useNavigation();
  const today = useToday();
  const safetyConcern = findSafetyConcern(record, today);

  return (
    <SceneScreen
      layout="overlapped"
      scene={
        <>
          <HomeHeader
            title="What’s next?"
            subtitle="No challenge is running."
          />
          <SpeechBubble
            line={getOccasionLine(
              challenge,
              finalResult ? 'rematch' : 'abandoned',
              today
            )}
          />
          <CharacterPair record={record} />
        </>
      }
      footer={<NewChallengeButton />}
    >
      <ListCard>
        <ListRow
          icon={finalResult ? 'trophy' : 'flag'}
          tone={finalResult ? 'warning' : 'neutral'}
          title="Last result"
          subtitle={`${formatVerdict(record)} · ${formatChallengeTitle(challenge)}`}
          onPress={() =>
            navigation.navigate('FinalResult', { challengeId: challenge.id })
          }
        />
      </ListCard>
      {safetyConcern && <SafetyWarning concern={safetyConcern} />}
      <ProcessPanel record={record} />
      <ChallengeLinks challengeId={challenge.id} includesHistory />
    </SceneScreen>
  );
}
