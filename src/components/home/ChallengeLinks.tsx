import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Row } from '../layout/Row';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ChallengeLinksProps {
  challengeId: string;
  includesHistory?: boolean;
}

interface LinkTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function ChallengeLinks({
  challengeId,
  includesHistory = false,
}: ChallengeLinksProps) {
  const navigation = useNavigation();
  return (
    <Row wraps>
      <LinkTile
        icon="stats-chart"
        label="Graphs"
        onPress={() => navigation.navigate('Graphs', { challengeId })}
      />
      <LinkTile
        icon="calendar"
        label="Results"
        onPress={() => navigation.navigate('DailyResults', { challengeId })}
      />
      {includesHistory && (
        <LinkTile
          icon="trophy"
          label="History"
          onPress={() => navigation.navigate('History')}
        />
      )}
    </Row>
  );
}

function LinkTile({ icon, label, onPress }: LinkTileProps) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.tile}>
      <Card style={styles.card}>
        <Icon name={icon} size={18} color="primary" />
        <Text variant="smallStrong">{label}</Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 48,
    paddingHorizontal: SPACING.xs,
  },
});
