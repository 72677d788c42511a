import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PastChallenge } from '../../domain/challenge/types';
import { subtractExactly } from '../../domain/numbers';
import { formatChange, formatOptional } from '../../domain/quantityText';
import { SPACING } from '../../theme/tokens';
import { formatDateRange } from '../../utils/dateText';
import { BuddyAvatar } from '../characters/Avatar';
import { Row } from '../layout/Row';
import { RESULT_BADGES } from '../match/matchLabels';
import { formatChallengeTitle } from '../result/resultLabels';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Stat } from '../ui/Stat';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PastChallengeCardProps {
  challenge: PastChallenge;
}

const ABANDONED_BADGE: BadgeProps = { label: 'Abandoned', tone: 'neutral' };

export const PastChallengeCard = memo(function PastChallengeCard({
  challenge,
}: PastChallengeCardProps) {
  const { id, buddyId, verdict, lastWeightKg, lastWaistCm, daysLogged } =
    challenge;
  const navigation = useNavigation();
  const title = formatChallengeTitle(challenge);
  const period = formatDateRange(challenge.startDate, challenge.endDate);
  const badge = verdict ? RESULT_BADGES[verdict] : ABANDONED_BADGE;

  return (
    <Touchable
      label={`${title}, ${period}, ${badge.label}`}
      onPress={() => navigation.navigate('FinalResult', { challengeId: id })}
    >
      <Card style={styles.card}>
        <Row>
          <BuddyAvatar buddyId={buddyId} size={52} />
          <Row wraps gap="xs" justify="space-between" style={styles.details}>
            <View style={styles.texts}>
              <Text variant="bodyStrong">{title}</Text>
              <Text variant="small" color="neutral">
                {period}
              </Text>
            </View>
            <Badge {...badge} />
          </Row>
          <Icon name="chevron-forward" size={18} color="neutral" />
        </Row>
        <Divider />
        <Row wraps justify="space-around">
          <Stat
            value={`${formatChange(subtractExactly(lastWeightKg, challenge.startWeightKg))} kg`}
            label="weight"
          />
          <Stat
            value={formatOptional(
              lastWaistCm,
              waistCm =>
                `${formatChange(subtractExactly(waistCm, challenge.startWaistCm))} cm`
            )}
            label="waist"
          />
          <Stat
            value={String(daysLogged)}
            label={daysLogged === 1 ? 'day logged' : 'days logged'}
          />
        </Row>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  details: { flex: 1, marginLeft: SPACING.xs },
  texts: { flexShrink: 1 },
});
