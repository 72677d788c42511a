import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Row } from '../../src/components/layout/Row';
import { Icon } from '../../src/components/ui/Icon';
import { Text } from '../../src/components/ui/Text';
import { toLocalTime } from '../../src/domain/calendar';
import { useColors } from '../../src/theme/useColors';
import { devStore } from '../devState';
import { devClock } from '../fakes/devClock';

interface SystemBarsProps {
  children: ReactNode;
}

const MIN_NOTCHED_HEIGHT = 700;
const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const HOME_BUTTON_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

/** Draws a phone's status bar and home indicator, and reports their insets. */
export function SystemBars({ children }: SystemBarsProps) {
  const colors = useColors();
  const time = useStore(devStore, () => toLocalTime(devClock.getNow()));
  const isNotched = useWindowDimensions().height >= MIN_NOTCHED_HEIGHT;
  const insets = isNotched ? NOTCHED_INSETS : HOME_BUTTON_INSETS;

  return (
    <SafeAreaInsetsContext value={insets}>
      {children}
      <Row
        aria-hidden
        gap="xs"
        style={[styles.statusBar, { height: insets.top }]}
      >
        <Text variant="smallStrong" style={styles.time}>
          {time}
        </Text>
        <Icon name="cellular" size={15} />
        <Icon name="battery-full" size={20} />
      </Row>
      {isNotched && (
        <View
          style={[styles.homeIndicator, { backgroundColor: colors.text }]}
        />
      )}
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  statusBar: {
    position: 'absolute',
    left: 36,
    right: 30,
    pointerEvents: 'none',
  },
  time: { flex: 1 },
  homeIndicator: {
    position: 'absolute',
    bottom: 8,
    alignSelf: 'center',
    width: 134,
    height: 5,
    borderRadius: 3,
    pointerEvents: 'none',
  },
});
