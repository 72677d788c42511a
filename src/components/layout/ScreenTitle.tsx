import { View } from 'react-native';

import { Text } from '../ui/Text';

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  variant?: 'title' | 'hero';
  align?: 'left' | 'center';
}

export function ScreenTitle({
  title,
  subtitle,
  variant = 'title',
  align,
}: ScreenTitleProps) {
  return (
    <View>
      <Text role="heading" variant={variant} align={align}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text color="neutral" align={align}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}
