import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChallengeRecord } from '../../domain/challenge/types';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../theme/tokens';
import { CharacterPair } from '../characters/CharacterPair';
import { SpeechBubble } from '../characters/SpeechBubble';
import { BackButton } from '../layout/ScreenHeader';
import { Confetti } from '../scene/Confetti';
import { SceneScreen } from '../scene/SceneScreen';
import { Text } from '../ui/Text';
import { formatChallengeTitle } from './resultLabels';

interface ResultLayoutProps {
  record: ChallengeRecord;
  title: string;
  line: string;
  pose?: 'steady' | 'celebrate';
  hasConfetti?: boolean;
  footer: ReactNode;
  children: ReactNode;
}

/** The scene that the final weigh-in, the result and an abandoned summary share. */
export function ResultLayout({
  record,
  title,
  line,
  pose,
  hasConfetti = false,
  footer,
  children,
}: ResultLayoutProps) {
  return (
    <SceneScreen
      layout="overlapped"
      cornerAction={<BackButton variant="close" />}
      scene={
        <>
          <View style={styles.titles}>
            <Text role="heading" variant="hero" align="center">
              {title}
            </Text>
            <Text variant="small" align="center">
              {formatChallengeTitle(record.challenge)}
            </Text>
          </View>
          <SpeechBubble testID="result-line" line={line} />
          <View>
            {hasConfetti && <Confetti />}
            <CharacterPair
              record={record}
              userPose={pose}
              buddyPose={pose}
              scale={0.84}
            />
          </View>
        </>
      }
      footer={footer}
    >
      {children}
    </SceneScreen>
  );
}

const styles = StyleSheet.create({
  titles: {
    paddingHorizontal: SCREEN_MARGIN + MIN_TOUCH_SIZE,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
