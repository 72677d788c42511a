import type { ReactNode } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import {
  CARD_SHADOW,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
} from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface ToastContent {
  title: string;
  message?: string;
  /** Defaults to a check mark. */
  leading?: ReactNode;
}

const TOAST_CONFIG: ToastConfig = {
  // The library renders this type off screen until the first toast is shown.
  success: () => null,
  card: ({ props, isVisible }: ToastConfigParams<ToastContent>) => (
    <ToastCard {...props} isVisible={isVisible} />
  ),
};

export function showToast(content: ToastContent): void {
  ToastMessage.show({ type: 'card', props: content });
  AccessibilityInfo.announceForAccessibility(
    `${content.title}. ${content.message ?? ''}`.trim()
  );
}

export function showErrorToast(
  title: string,
  message = 'Please try again.'
): void {
  showToast({
    title,
    message,
    leading: <IconCircle icon="alert" tone="danger" />,
  });
}

/** Rendered once, above the navigator. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <ToastMessage config={TOAST_CONFIG} topOffset={insets.top + SPACING.xs} />
  );
}

function ToastCard({
  title,
  message,
  leading,
  isVisible,
}: ToastContent & { isVisible: boolean }) {
  const colors = useColors();
  return (
    <Pressable
      testID="toast"
      aria-hidden={!isVisible}
      accessible={false}
      tabIndex={-1}
      onPress={() => ToastMessage.hide()}
      style={[styles.card, { backgroundColor: colors.toast }]}
    >
      {leading ?? <IconCircle icon="checkmark" tone="success" />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="onButton">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="small" color="onButton">
            {message}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.md,
    marginHorizontal: SCREEN_MARGIN - SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    boxShadow: CARD_SHADOW,
  },
  texts: { flex: 1 },
});
