import { BUDDY_PROFILES } from '../../domain/buddy/profiles';
import { getBodyStage } from '../../domain/challenge/bodyStage';
import { getCurrentWeightKg } from '../../domain/challenge/entries';
import {
  getBuddyDay,
  getLatestChallengeDate,
} from '../../domain/challenge/timeline';
import type { ChallengeRecord } from '../../domain/challenge/types';
import { useCharacterHeight } from '../../hooks/useCharacterHeight';
import { useToday } from '../../hooks/useStoreValues';
import { Row } from '../layout/Row';
import {
  BuddyCharacter,
  type BuddyPose,
  UserCharacter,
  type UserPose,
} from './Character';
import { CharacterMotion } from './CharacterMotion';

interface CharacterPairProps {
  record: ChallengeRecord;
  userPose?: UserPose;
  buddyPose?: BuddyPose;
  scale?: number;
}

/** Both characters at their current body stages. */
export function CharacterPair({
  record,
  userPose,
  buddyPose,
  scale = 1,
}: CharacterPairProps) {
  const { challenge } = record;
  const height = useCharacterHeight() * scale;
  const buddyDay = getBuddyDay(
    record,
    getLatestChallengeDate(challenge, useToday())
  );
  const userStage = getBodyStage(challenge, getCurrentWeightKg(record));
  const buddyStage = getBodyStage(challenge, buddyDay.weightKg);
  const buddyName = BUDDY_PROFILES[challenge.buddyId].name;

  return (
    <Row justify="space-evenly">
      <CharacterMotion
        label={`You, stage ${userStage}`}
        breathDurationMs={1700}
      >
        <UserCharacter stage={userStage} pose={userPose} height={height} />
      </CharacterMotion>
      <CharacterMotion
        label={`${buddyName}, stage ${buddyStage}`}
        breathDurationMs={2000}
      >
        <BuddyCharacter
          buddyId={challenge.buddyId}
          stage={buddyStage}
          pose={buddyPose}
          height={height}
        />
      </CharacterMotion>
    </Row>
  );
}
