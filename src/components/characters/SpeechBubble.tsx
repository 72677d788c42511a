import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface SpeechBubbleProps {
  line: string;
  testID?: string;
  action?: ReactNode;
}

/** Points at the buddy of the CharacterPair below it. */
export function SpeechBubble({ line, testID, action }: SpeechBubbleProps) {
  const colors = useColors();
  return (
    <Card style={styles.bubble}>
      <View style={[styles.tail, { backgroundColor: colors.card }]} />
      <Text testID={testID} variant="speech" style={styles.line}>
        {line}
      </Text>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    minHeight: 60,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  line: { flexGrow: 1, flexBasis: '62%' },
  tail: {
    position: 'absolute',
    right: '25%',
    bottom: -7,
    width: 18,
    height: 18,
    borderRadius: 3,
    transform: [{ rotate: '45deg' }],
  },
});
