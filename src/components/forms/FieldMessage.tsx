import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Row } from '../layout/Row';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface FieldMessageProps {
  error?: string;
  /** Shown while there is no error. */
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps) {
  useAnnouncement(error);
  if (error) {
    return (
      <Row gap="xs">
        <Icon name="alert-circle" size={18} color="danger" />
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      </Row>
    );
  }
  return hint ? (
    <Text variant="small" color="neutral">
      {hint}
    </Text>
  ) : null;
}
