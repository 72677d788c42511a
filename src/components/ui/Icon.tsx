import Ionicons from '@expo/vector-icons/Ionicons';

import type { ForegroundColor } from '../../theme/colors';
import { useColors } from '../../theme/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: the surrounding control or text carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
