import { StyleSheet, View } from 'react-native';

import type { Cheer } from '../../domain/buddy/cheers';
import { getDailyLine } from '../../domain/buddy/dailyLine';
import { BUDDY_PROFILES } from '../../domain/buddy/profiles';
import type { BuddyDay, Mood } from '../../domain/buddy/types';
import { getBodyStage } from '../../domain/challenge/bodyStage';
import type { Challenge } from '../../domain/challenge/types';
import { formatCm, formatKg } from '../../domain/quantityText';
import { useIsTextLarge } from '../../theme/breakpoints';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { BuddyCharacter } from '../characters/Character';
import { CheerExchange } from '../cheer/CheerExchange';
import { Row } from '../layout/Row';
import { Card } from '../ui/Card';
import { CardHeader } from '../ui/CardHeader';
import { Text } from '../ui/Text';

interface BuddyDayCardProps {
  challenge: Challenge;
  buddyDay: BuddyDay;
  cheer: Cheer | undefined;
}

const MOOD_LABELS: Record<Mood, string> = {
  steady: 'Steady',
  slacking: 'Slacking off',
  plateau: 'On a plateau',
  push: 'Final push',
};

export function BuddyDayCard({
  challenge,
  buddyDay,
  cheer,
}: BuddyDayCardProps) {
  const { buddyId } = challenge;
  const { weightKg, waistCm, mood } = buddyDay;
  const { portraitTints } = useColors();
  const isTextLarge = useIsTextLarge();

  return (
    <Card style={styles.card}>
      <Row gap="md" stacks={isTextLarge}>
        <View
          style={[styles.portrait, { backgroundColor: portraitTints[buddyId] }]}
        >
          <BuddyCharacter
            buddyId={buddyId}
            stage={getBodyStage(challenge, weightKg)}
            pose={mood}
            height={128}
          />
        </View>
        <View style={styles.texts}>
          <CardHeader
            title={BUDDY_PROFILES[buddyId].name}
            badge={{ label: MOOD_LABELS[mood], tone: 'warning' }}
          />
          <Text variant="speech">{getDailyLine(buddyId, buddyDay)}</Text>
          <Text variant="small" color="neutral">
            {formatKg(weightKg)} · {formatCm(waistCm)} waist
          </Text>
        </View>
      </Row>
      {cheer && <CheerExchange buddyId={buddyId} cheer={cheer} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingHorizontal: SPACING.md },
  portrait: {
    alignItems: 'center',
    paddingTop: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
});
