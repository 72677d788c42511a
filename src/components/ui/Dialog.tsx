import { type ReactNode, useEffect, useState } from 'react';
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION_MS, RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

export interface DialogAction extends Pick<
  ButtonProps,
  'label' | 'variant' | 'isDisabled'
> {
  onPress?: () => void;
}

interface DialogProps {
  title: string;
  message?: string;
  actions: DialogAction[];
  /** Must unmount the dialog. */
  onClose: () => void;
  children?: ReactNode;
}

/**
 * Opens when mounted. Every action closes it, and `onPress` runs only after it
 * has closed, because iOS cannot navigate or present while a modal is up.
 */
export function Dialog({
  title,
  message,
  actions,
  onClose,
  children,
}: DialogProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [choice, setChoice] = useState<DialogAction | 'dismissed' | null>(null);

  // The library replaces a duration of 0 with its default.
  const fadeDurationMs = useReducedMotion() ? 1 : DURATION_MS.short;
  const sheetStyle = {
    backgroundColor: colors.card,
    marginTop: insets.top + SPACING.sm,
    marginBottom: insets.bottom + SPACING.sm,
  };

  useEffect(() => Keyboard.dismiss(), []);

  const handleDismiss = () => setChoice(current => current ?? 'dismissed');

  function handleHidden() {
    onClose();
    if (choice !== 'dismissed') choice?.onPress?.();
  }

  return (
    <Modal
      isVisible={choice === null}
      aria-label={title}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={fadeDurationMs}
      animationOutTiming={fadeDurationMs}
      // The library's backdrop flickers when it closes, so the content draws one.
      hasBackdrop={false}
      statusBarTranslucent

      onBackButtonPress={handleDismiss}
      onModalHide={handleHidden}
      style={styles.modal}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={handleDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView
        behavior="padding"

        style={styles.container}
      >
        <View
          onAccessibilityEscape={handleDismiss}
          style={[styles.sheet, sheetStyle]}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="heading" align="center">
              {title}
            </Text>
            {message !== undefined && (
              <Text color="neutral" align="center">
                {message}
              </Text>
            )}
            {children}
            <View style={styles.actions}>
              {actions.map(action => (
                <Button
                  key={action.label}
                  {...action}
                  onPress={() => setChoice(current => current ?? action)}
                />
              ))}
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

export const CANCEL_ACTION: DialogAction = {
  label: 'Cancel',
  variant: 'plain',
};

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    marginHorizontal: SPACING.lg,
    borderRadius: RADIUS.scene,
    overflow: 'hidden',
  },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xxl },
  actions: { gap: SPACING.xs, marginTop: SPACING.xs },
});
