import type { BuddyId } from '../../domain/buddy/types';
import { Row } from '../layout/Row';
import { Text } from '../ui/Text';
import { BuddyAvatar } from './Avatar';
import type { BuddyPose } from './Character';

interface BuddyQuoteProps {
  buddyId: BuddyId;
  line: string;
  pose?: BuddyPose;
}

export function BuddyQuote({ buddyId, line, pose }: BuddyQuoteProps) {
  return (
    <Row gap="md">
      <BuddyAvatar buddyId={buddyId} pose={pose} size={52} />
      <Text variant="small" color="neutral">
        {line}
      </Text>
    </Row>
  );
}
