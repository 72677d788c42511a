import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTimedSteps } from '../../hooks/useTimedSteps';
import { DURATION_MS, SCREEN_MARGIN, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

interface ScreenFooterProps {
  children: ReactNode;
}

export function ScreenFooter({ children }: ScreenFooterProps) {
  const insets = useSafeAreaInsets();
  const colors = useColors();
  // Every primary action has the same position, so the second half of a double
  // tap would otherwise trigger the action of the screen that the first half opened.
  const isPushedScreen = use(NavigationContext)?.canGoBack() ?? false;
  const hasJustOpened = useTimedSteps(1, DURATION_MS.long) === 0;

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        style={[
          styles.footer,
          {
            backgroundColor: colors.background,
            paddingBottom: insets.bottom + SPACING.sm,
          },
          isPushedScreen && hasJustOpened && styles.inert,
        ]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
  },
  inert: { pointerEvents: 'box-only' },
});
