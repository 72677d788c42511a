import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type TextInput as NativeTextInput,
  View,
} from 'react-native';

import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Row } from '../layout/Row';
import { Text } from '../ui/Text';
import { FieldMessage } from './FieldMessage';
import { TextInput, type TextInputProps } from './TextInput';

export interface FieldProps extends Omit<TextInputProps, 'ref' | 'onBlur'> {
  unit?: string;
  hint?: string;
  error?: string;
  /** `compact` draws only the box. The caller shows the label and the error. */
  variant?: 'labeled' | 'compact';
  onBlur?: () => void;
  ref?: Ref<{ focus: () => void }>;
}

export function Field({
  label,
  unit,
  hint,
  error,
  variant = 'labeled',
  onBlur,
  ref,
  ...inputProps
}: FieldProps) {
  const colors = useColors();
  const inputRef = useRef<NativeTextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isLabeled = variant === 'labeled';
  const validBorderColor = isFocused ? colors.user : colors.border;

  const focusInput = () => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={styles.field}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focusInput}
        style={[
          FIELD_BOX_STYLE,
          {
            backgroundColor: isLabeled ? colors.card : colors.muted,
            borderColor: error ? colors.danger : validBorderColor,
          },
        ]}
      >
        {isLabeled && (
          <Text
            aria-hidden
            variant="caption"
            color="neutral"
            style={styles.label}
          >
            {label}
          </Text>
        )}
        <Row gap="xs">
          <TextInput
            ref={inputRef}
            label={label}
            accessibilityHint={error ?? hint}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            style={styles.input}
            {...inputProps}
          />
          {unit !== undefined && (
            <Text variant="small" color="neutral" style={styles.unit}>
              {unit}
            </Text>
          )}
        </Row>
      </Pressable>
      {isLabeled && <FieldMessage error={error} hint={hint} />}
    </View>
  );
}

export const FIELD_BOX_STYLE = {
  paddingHorizontal: SPACING.md,
  borderWidth: 1.5,
  borderRadius: RADIUS.control,
};

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  label: { marginTop: SPACING.sm, marginBottom: -SPACING.xs },
  input: { flex: 1 },
  unit: { flexShrink: 0 },
});
