import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useGoBack } from '../../hooks/useGoBack';
import { SCREEN_MARGIN, SPACING } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Row } from './Row';

interface ScreenHeaderProps {
  title?: string;
  backVariant?: BackButtonProps['variant'];
  /** Follows the title. */
  children?: ReactNode;
}

interface BackButtonProps {
  variant?: 'back' | 'close';
}

export function ScreenHeader({
  title,
  backVariant,
  children,
}: ScreenHeaderProps) {
  return (
    <Row gap="md" style={styles.header}>
      <BackButton variant={backVariant} />
      {title !== undefined && (
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </Row>
  );
}

export function BackButton({ variant = 'back' }: BackButtonProps) {
  const goBack = useGoBack();
  return variant === 'back' ? (
    <IconButton icon="chevron-back" label="Back" onPress={goBack} />
  ) : (
    <IconButton icon="close" label="Close" onPress={goBack} />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  title: { flex: 1 },
});
