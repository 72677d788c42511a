import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppRuntime';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Screen, type ScreenProps } from '../layout/Screen';
import { Landscape } from './Landscape';

interface SceneScreenProps extends Omit<ScreenProps, 'hero' | 'topColor'> {
  /** Drawn over the landscape, with its last child standing on the grass. */
  scene: ReactNode;
  /**
   * `overlapped`: the first card covers the scene's lower edge.
   * `expanded`: the scene takes the height that the content leaves free.
   * `banner`: the scene keeps one height, whatever the content.
   */
  layout: 'overlapped' | 'expanded' | 'banner';
}

/** A screen that opens with the landscape, under a sky that follows the time of day. */
export function SceneScreen({
  scene,
  layout,
  ...screenProps
}: SceneScreenProps) {
  const { skies } = useColors();
  const dayPeriod = useAppStore('clock', state => state.dayPeriod);
  return (
    <Screen
      topColor={skies[dayPeriod].top}
      hero={
        <View style={[styles.scene, styles[layout]]}>
          <Landscape dayPeriod={dayPeriod} />
          {scene}
        </View>
      }
      {...screenProps}
    />
  );
}

const styles = StyleSheet.create({
  scene: {
    justifyContent: 'flex-end',
    borderBottomLeftRadius: RADIUS.scene,
    borderBottomRightRadius: RADIUS.scene,
    overflow: 'hidden',
  },
  overlapped: {
    paddingBottom: SPACING.xxl,
    marginBottom: -SPACING.xxl - SPACING.xs,
  },
  banner: {
    width: '100%',
    aspectRatio: 2,
    paddingBottom: SPACING.xs,
    marginBottom: SPACING.sm,
  },
  expanded: {
    flexGrow: 2,
    paddingBottom: SPACING.xs,
    marginBottom: SPACING.sm,
  },
});
