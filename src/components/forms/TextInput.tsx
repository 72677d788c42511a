import { type Ref, useState } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { getMaxFontScale, TEXT_STYLES } from '../../theme/typography';
import { useColors } from '../../theme/useColors';

export interface TextInputProps extends NativeTextInputProps {
  /** The accessible name. */
  label: string;
  ref?: Ref<NativeTextInput>;
}

const { fontFamily, fontSize } = TEXT_STYLES.heading;

export function TextInput({
  label,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextInputProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <NativeTextInput
      aria-label={label}
      // On iOS this also adds a Done button above the decimal pad.
      returnKeyType="done"
      autoComplete="off"
      autoCorrect={false}
      // Android would select the text again when a focused input changes size.
      selectTextOnFocus={!isFocused}
      onFocus={event => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily,
    fontSize,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    // The surrounding field draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
