import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Row } from '../layout/Row';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface LogButtonProps {
  isTodayLogged: boolean;
  isWaistDue: boolean;
}

export function LogButton({ isTodayLogged, isWaistDue }: LogButtonProps) {
  const navigation = useNavigation();
  const colors = useColors();
  const tagStyle = [styles.tag, { borderColor: colors.background }];

  return (
    <View>
      {(isTodayLogged || isWaistDue) && (
        <Row wraps gap="xs" justify="flex-end" style={styles.tags}>
          {isTodayLogged && (
            <Row
              gap="xs"
              style={[tagStyle, { backgroundColor: colors.tints.success }]}
            >
              <Icon name="checkmark-circle" size={14} color="success" />
              <Text variant="captionStrong" color="success">
                Logged today
              </Text>
            </Row>
          )}
          {isWaistDue && (
            <View style={[tagStyle, { backgroundColor: colors.highlight }]}>
              <Text variant="captionStrong" color="onHighlight">
                Waist due
              </Text>
            </View>
          )}
        </Row>
      )}
      <Button
        label="Log weight"
        icon="add-circle"
        onPress={() => navigation.navigate('Log')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The tags straddle the button's top edge and add no height at the default text size.
  tags: {
    marginTop: -SPACING.md,
    marginBottom: -SPACING.md,
    paddingHorizontal: SPACING.sm,
    pointerEvents: 'none',
    zIndex: 1,
  },
  tag: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
