import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
} from '../../theme/tokens';
import { useIsNarrow } from '../../theme/breakpoints';
import { Row } from '../layout/Row';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface HomeHeaderProps {
  title: string;
  subtitle: string;
  streak?: number;
}

export function HomeHeader({ title, subtitle, streak }: HomeHeaderProps) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  return (
    <Row style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant={isNarrow ? 'heading' : 'title'}>
          {title}
        </Text>
        <Text variant={isNarrow ? 'caption' : 'small'}>{subtitle}</Text>
      </View>
      {streak !== undefined && (
        <Card
          accessible
          role="group"
          aria-label={`${streak}-day streak`}
          style={styles.streak}
        >
          <Icon
            name="flame"
            size={18}
            color={streak > 0 ? 'buddy' : 'neutral'}
          />
          <Text variant="bodyStrong">{streak}</Text>
        </Card>
      )}
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  titles: { flex: 1 },
  streak: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 0,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
