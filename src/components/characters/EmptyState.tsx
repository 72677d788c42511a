import { StyleSheet, View } from 'react-native';

import type { BuddyId } from '../../domain/buddy/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { BuddyCharacter, type BuddyPose } from './Character';

interface EmptyStateProps {
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
  buddyId?: BuddyId;
  pose?: BuddyPose;
}

interface ErrorStateProps extends Pick<EmptyStateProps, 'title' | 'message'> {
  onRetry: () => void;
}

/** A character, one sentence and one action. */
export function EmptyState({
  title,
  message,
  action,
  buddyId = 'beginner',
  pose,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.character}>
        <BuddyCharacter buddyId={buddyId} stage={2} pose={pose} height={168} />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text
        variant="small"
        color="neutral"
        align="center"
        style={styles.message}
      >
        {message}
      </Text>
      <Button variant="secondary" {...action} />
    </View>
  );
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  useAnnouncement(title);
  return (
    <EmptyState
      title={title}
      message={message}
      pose="plateau"
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
  character: { alignItems: 'center' },
  message: { marginBottom: SPACING.md },
});
