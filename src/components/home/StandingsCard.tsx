import { StyleSheet, View } from 'react-native';

import { BUDDY_PROFILES } from '../../domain/buddy/profiles';
import {
  getBodyStage,
  getStageProgress,
  GOAL_STAGE,
} from '../../domain/challenge/bodyStage';
import type { Challenge, Side } from '../../domain/challenge/types';
import { subtractExactly } from '../../domain/numbers';
import {
  formatChange,
  formatDecimal,
  formatKg,
} from '../../domain/quantityText';
import { useIsTextLarge } from '../../theme/breakpoints';
import { SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Row } from '../layout/Row';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface StandingsCardProps {
  challenge: Challenge;
  userWeightKg: number;
  buddyWeightKg: number;
  /** False under the safety warning. */
  highlightsLoss: boolean;
}

interface StandingProps extends Pick<
  StandingsCardProps,
  'challenge' | 'highlightsLoss'
> {
  side: Side;
  weightKg: number;
}

export function StandingsCard({
  userWeightKg,
  buddyWeightKg,
  ...sharedProps
}: StandingsCardProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <Card>
      <Row gap="xl" stacks={isTextLarge} style={styles.sides}>
        <Standing side="user" weightKg={userWeightKg} {...sharedProps} />
        <Standing side="buddy" weightKg={buddyWeightKg} {...sharedProps} />
      </Row>
    </Card>
  );
}

function Standing({
  challenge,
  side,
  weightKg,
  highlightsLoss,
}: StandingProps) {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const name = side === 'user' ? 'You' : BUDDY_PROFILES[challenge.buddyId].name;
  const changeKg = subtractExactly(weightKg, challenge.startWeightKg);
  const stageProgress = getStageProgress(challenge, weightKg);

  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${formatKg(weightKg)}, ${formatChange(changeKg)} kg since the start`}
      style={!isTextLarge && styles.standing}
    >
      <Row wraps justify="space-between" style={styles.line}>
        <Text variant="caption" color="neutral">
          {name}
        </Text>
        <Text variant="caption" color="neutral">
          Stage {getBodyStage(challenge, weightKg)}
        </Text>
      </Row>
      <Row wraps justify="space-between" style={styles.line}>
        <Text variant="heading">
          {formatDecimal(weightKg)}{' '}
          <Text variant="caption" color="neutral">
            kg
          </Text>
        </Text>
        <Text
          variant="smallStrong"
          color={highlightsLoss && changeKg < 0 ? 'success' : 'neutral'}
        >
          {formatChange(changeKg)}
        </Text>
      </Row>
      <Row gap="xs" style={styles.segments}>
        {Array.from({ length: GOAL_STAGE }, (_, stage) => (
          <ProgressBar
            key={stage}
            progress={stageProgress - stage}
            color={colors[side]}
            height={6}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { alignItems: 'stretch' },
  standing: { flex: 1 },
  line: { columnGap: SPACING.xs, rowGap: 0 },
  segments: { marginTop: 'auto', paddingTop: SPACING.xs },
});
