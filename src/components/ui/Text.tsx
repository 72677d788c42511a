import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import type { ForegroundColor } from '../../theme/colors';
import {
  getMaxFontScale,
  TEXT_STYLES,
  type TextVariant,
} from '../../theme/typography';
import { useColors } from '../../theme/useColors';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps) {
  const colors = useColors();
  const textStyle = TEXT_STYLES[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(textStyle.fontSize)}
      style={[
        textStyle,
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
