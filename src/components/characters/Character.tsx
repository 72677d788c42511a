import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { BUDDY_IMAGES, USER_IMAGES } from '../../../assets/characters';
import type { BuddyId, Mood } from '../../domain/buddy/types';
import type { BodyStage } from '../../domain/challenge/bodyStage';
import type { FurColor } from '../../domain/settings';
import { useFurColor } from '../../hooks/useStoreValues';
import { DURATION_MS } from '../../theme/tokens';

export type UserPose = 'steady' | 'celebrate';
export type BuddyPose = Mood | 'celebrate';

interface UserCharacterProps {
  stage: BodyStage;
  height: number;
  pose?: UserPose;
  /** Defaults to the saved color. */
  furColor?: FurColor;
}

interface BuddyCharacterProps {
  buddyId: BuddyId;
  stage: BodyStage;
  height: number;
  pose?: BuddyPose;
  facesRight?: boolean;
}

interface CharacterImageProps {
  source: number | undefined;
  height: number;
  facesRight: boolean;
}

const ASPECT_RATIO = 3 / 4;

export function UserCharacter({
  stage,
  height,
  pose = 'steady',
  furColor,
}: UserCharacterProps) {
  const savedFurColor = useFurColor();
  const source = USER_IMAGES[furColor ?? savedFurColor][pose][stage];
  return <CharacterImage source={source} height={height} facesRight />;
}

export function BuddyCharacter({
  buddyId,
  stage,
  height,
  pose = 'steady',
  facesRight = false,
}: BuddyCharacterProps) {
  const source = BUDDY_IMAGES[buddyId][pose][stage];
  return (
    <CharacterImage source={source} height={height} facesRight={facesRight} />
  );
}

function CharacterImage({ source, height, facesRight }: CharacterImageProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={facesRight && styles.mirrored}>
      <Image
        source={source}
        contentFit="contain"
        transition={isMotionReduced ? 0 : DURATION_MS.medium}
        style={{ height, width: height * ASPECT_RATIO }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
