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

  const marginTop = insets.top + SPACING.sm;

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
      animationInTiming={DURATION_MS.short}
      animationOutTiming={DURATION_MS.short}
      backdropTransitionInTiming={DURATION_MS.short}
      backdropTransitionOutTiming={DURATION_MS.short}
      backdropOpacity={0.6}
      useNativeDriverForBackdrop
      statusBarTranslucent
      customBackdrop={
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={handleDismiss}
          style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
        />
      }
      onBackButtonPress={handleDismiss}
      onModalHide={handleHidden}
      style={{
        marginTop,
        marginBottom: insets.bottom + SPACING.sm,
      }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={marginTop}
        style={styles.container}
      >
        <View
          onAccessibilityEscape={handleDismiss}
          style={[styles.sheet, { backgroundColor: colors.card }]}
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
  backdrop: { flex: 1 },
  container: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  sheet: { flexShrink: 1, borderRadius: RADIUS.scene, overflow: 'hidden' },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xxl },
  actions: { gap: SPACING.xs, marginTop: SPACING.xs },
});
