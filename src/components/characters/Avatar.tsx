import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BuddyId } from '../../domain/buddy/types';
import type { FurColor } from '../../domain/settings';
import { RADIUS } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { BuddyCharacter, type BuddyPose, UserCharacter } from './Character';

interface UserAvatarProps {
  size?: number;
  furColor?: FurColor;
}

interface BuddyAvatarProps {
  buddyId: BuddyId;
  size?: number;
  pose?: BuddyPose;
}

interface HeadCropProps {
  size: number;
  backgroundColor: string;
  children: ReactNode;
}

const DEFAULT_SIZE = 44;
// Multiples of the avatar's size that center a character's head in the circle.
const IMAGE_SCALE = 2.05;
const IMAGE_OFFSET = -0.24;

export function UserAvatar({ size = DEFAULT_SIZE, furColor }: UserAvatarProps) {
  const { portraitTints } = useColors();
  return (
    <HeadCrop size={size} backgroundColor={portraitTints.user}>
      <UserCharacter
        stage={2}
        furColor={furColor}
        height={size * IMAGE_SCALE}
      />
    </HeadCrop>
  );
}

export function BuddyAvatar({
  buddyId,
  size = DEFAULT_SIZE,
  pose,
}: BuddyAvatarProps) {
  const { portraitTints } = useColors();
  return (
    <HeadCrop size={size} backgroundColor={portraitTints[buddyId]}>
      <BuddyCharacter
        buddyId={buddyId}
        stage={2}
        pose={pose}
        height={size * IMAGE_SCALE}
      />
    </HeadCrop>
  );
}

function HeadCrop({ size, backgroundColor, children }: HeadCropProps) {
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <View style={{ marginTop: size * IMAGE_OFFSET }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
