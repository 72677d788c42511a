import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsTextLarge } from '../../theme/breakpoints';
import { SPACING } from '../../theme/tokens';
import { BuddyCharacter } from '../characters/Character';
import { Row } from '../layout/Row';
import { BackButton } from '../layout/ScreenHeader';
import { ScreenTitle } from '../layout/ScreenTitle';
import { SceneScreen } from '../scene/SceneScreen';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface PaywallLayoutProps {
  footer: ReactNode;
  children: ReactNode;
}

const BENEFITS = [
  'Take on Biscuit and Dash',
  'Graphs for the whole challenge',
  'Every past challenge in History',
];
const CHARACTER_HEIGHT_PER_WIDTH = 0.45;

export function PaywallLayout({ footer, children }: PaywallLayoutProps) {
  const { width } = useWindowDimensions();
  const height = width * CHARACTER_HEIGHT_PER_WIDTH;
  // With large text, a pinned footer would leave no room for the plans.
  const isFooterPinned = !useIsTextLarge();
  return (
    <SceneScreen
      layout="banner"
      cornerAction={<BackButton variant="close" />}
      scene={
        <Row justify="center">
          <BuddyCharacter
            buddyId="standard"
            stage={3}
            height={height}
            facesRight
          />
          <BuddyCharacter
            buddyId="advanced"
            stage={3}
            pose="push"
            height={height}
          />
        </Row>
      }
      footer={isFooterPinned && footer}
    >
      <ScreenTitle title="Weighmate Premium" align="center" />
      <View style={styles.benefits}>
        {BENEFITS.map(benefit => (
          <Row key={benefit}>
            <Icon name="checkmark-circle" color="success" />
            <Text>{benefit}</Text>
          </Row>
        ))}
      </View>
      {children}
      {!isFooterPinned && footer}
    </SceneScreen>
  );
}

const styles = StyleSheet.create({
  benefits: {
    alignSelf: 'center',
    maxWidth: '100%',
    gap: SPACING.xs,
    marginTop: -SPACING.xs,
  },
});
