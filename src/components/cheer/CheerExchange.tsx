import { StyleSheet, View } from 'react-native';

import { CHEER_TEXTS } from '../../domain/buddy/cheerOptions';
import { type Cheer, getCheerReply } from '../../domain/buddy/cheers';
import type { BuddyId } from '../../domain/buddy/types';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { BuddyAvatar, UserAvatar } from '../characters/Avatar';
import { Row } from '../layout/Row';
import { Text } from '../ui/Text';

interface CheerExchangeProps {
  buddyId: BuddyId;
  cheer: Cheer;
}

export function CheerExchange({ buddyId, cheer }: CheerExchangeProps) {
  const { tints } = useColors();
  return (
    <View style={styles.exchange}>
      <Row>
        <UserAvatar size={36} />
        <View style={[styles.message, { backgroundColor: tints.primary }]}>
          <Text variant="speech">{CHEER_TEXTS[cheer.cheerKey]}</Text>
        </View>
      </Row>
      <Row justify="flex-end">
        <View style={[styles.message, { backgroundColor: tints.warning }]}>
          <Text testID="cheer-reply" variant="speech">
            {getCheerReply(buddyId, cheer)}
          </Text>
        </View>
        <BuddyAvatar buddyId={buddyId} pose="celebrate" size={36} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: SPACING.sm },
  message: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});
