import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BUDDY_PROFILES, type BuddyProfile } from '../../domain/buddy/profiles';
import type { BuddyId } from '../../domain/buddy/types';
import { formatInteger } from '../../domain/quantityText';
import { useIsTextLarge } from '../../theme/breakpoints';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { BuddyCharacter, type BuddyPose } from '../characters/Character';
import { Row } from '../layout/Row';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { RadioCard } from '../ui/RadioCard';
import { RadioMark } from '../ui/RadioMark';
import { Text } from '../ui/Text';

interface BuddyCardProps {
  buddyId: BuddyId;
  isSelected: boolean;
  isLocked: boolean;
  onPress: () => void;
}

const PORTRAIT_POSES: Record<BuddyId, BuddyPose> = {
  beginner: 'steady',
  standard: 'slacking',
  advanced: 'push',
};
const PORTRAIT_HEIGHT_PER_WINDOW_WIDTH = 0.38;

function describeSteps({
  stepRange: { weekday, weekend },
}: BuddyProfile): string {
  const range = weekday.map(formatInteger).join('–');
  return weekday[0] === weekend[0]
    ? `${range} steps a day`
    : `${range} on weekdays`;
}

export function BuddyCard({
  buddyId,
  isSelected,
  isLocked,
  onPress,
}: BuddyCardProps) {
  const { portraitTints } = useColors();
  const isTextLarge = useIsTextLarge();
  const portraitHeight =
    useWindowDimensions().width * PORTRAIT_HEIGHT_PER_WINDOW_WIDTH;
  const profile = BUDDY_PROFILES[buddyId];
  const steps = describeSteps(profile);

  return (
    <RadioCard
      label={profile.name}
      description={`${profile.level}${isLocked ? ', needs Premium' : ''}. ${profile.description} ${steps}`}
      isSelected={isSelected}
      onPress={onPress}
    >
      <Row gap="md" stacks={isTextLarge} style={styles.content}>
        <View
          style={[styles.portrait, { backgroundColor: portraitTints[buddyId] }]}
        >
          <BuddyCharacter
            buddyId={buddyId}
            stage={1}
            pose={PORTRAIT_POSES[buddyId]}
            height={portraitHeight}
          />
        </View>
        <View style={styles.texts}>
          <Row wraps gap="xs" justify="space-between">
            <Text variant="heading">{profile.name}</Text>
            {isLocked ? (
              <Badge label="Premium" tone="warning" icon="lock-closed" />
            ) : (
              <RadioMark isSelected={isSelected} />
            )}
          </Row>
          <Text variant="caption" color="neutral">
            {profile.level}
          </Text>
          <Text variant="small">{profile.description}</Text>
          <Row gap="xs">
            <Icon name="footsteps" size={14} color="neutral" />
            <Text variant="caption" color="neutral">
              {steps}
            </Text>
          </Row>
        </View>
      </Row>
    </RadioCard>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  portrait: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingTop: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
});
