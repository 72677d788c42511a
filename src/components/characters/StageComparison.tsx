import { StyleSheet, View } from 'react-native';

import type { BodyStage } from '../../domain/challenge/bodyStage';
import { SPACING } from '../../theme/tokens';
import { Row } from '../layout/Row';
import { Icon } from '../ui/Icon';
import { Stat } from '../ui/Stat';
import { UserCharacter, type UserPose } from './Character';

interface LabeledStage {
  stage: BodyStage;
  value: string;
  label: string;
}

interface StageComparisonProps {
  before: LabeledStage;
  after: LabeledStage;
}

const CHARACTER_HEIGHT = 150;

/** The user's character before and after. */
export function StageComparison({ before, after }: StageComparisonProps) {
  return (
    <Row gap="xs" style={styles.row}>
      <StageColumn {...before} pose="steady" />
      <Icon name="arrow-forward" size={24} color="neutral" />
      <StageColumn {...after} pose="celebrate" />
    </Row>
  );
}

function StageColumn({
  stage,
  value,
  label,
  pose,
}: LabeledStage & { pose: UserPose }) {
  return (
    <View style={styles.column}>
      <UserCharacter stage={stage} pose={pose} height={CHARACTER_HEIGHT} />
      <Stat value={value} label={label} variant="bodyStrong" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  // The negative margin removes the empty band above the ears.
  column: {
    flex: 1,
    alignItems: 'center',
    marginTop: -CHARACTER_HEIGHT * 0.08,
  },
});
