import type { ReactNode } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { ScreenFooter } from './ScreenFooter';

export interface ScreenProps {
  /** Pinned below the status bar. */
  header?: ReactNode;
  /** Scrolls with the content and spans the full width. */
  hero?: ReactNode;
  /** Fills the status bar area and the overscroll above `hero`. */
  topColor?: string;
  /** Pinned above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Floats in the top right corner, over the content. */
  cornerAction?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  /** False when `children` is a list that scrolls itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Keeps a focused field and its message above the footer. */
const FOCUSED_FIELD_OFFSET = 150;

/** The padding of scrolling content on a screen without a footer. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: insets.bottom + SPACING.lg,
  };
}

/** Owns the safe areas, scrolling and keyboard avoidance of every screen. */
export function Screen({
  header,
  hero,
  topColor,
  footer,
  cornerAction,
  refreshControl,
  isScrollable = true,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding();
  const background = { backgroundColor: useColors().background };

  return (
    <View style={[styles.screen, background, { paddingTop: insets.top }]}>
      <View style={[styles.topFill, { backgroundColor: topColor }]} />
      {header}
      {cornerAction && (
        <View style={[styles.corner, { top: insets.top + SPACING.sm }]}>
          {cornerAction}
        </View>
      )}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={FOCUSED_FIELD_OFFSET}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.scrollContent, background]}
        >
          {hero}
          <View
            style={[
              styles.content,
              contentPadding,
              Boolean(footer) && styles.contentAboveFooter,
            ]}
          >
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  topFill: { position: 'absolute', top: 0, left: 0, right: 0, height: '40%' },
  corner: { position: 'absolute', right: SCREEN_MARGIN, zIndex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md },
  contentAboveFooter: { paddingBottom: SPACING.sm },
});
