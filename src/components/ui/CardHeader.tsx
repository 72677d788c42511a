import { Row } from '../layout/Row';
import { Badge, type BadgeProps } from './Badge';
import { Text } from './Text';

interface CardHeaderProps {
  title: string;
  badge?: BadgeProps;
}

export function CardHeader({ title, badge }: CardHeaderProps) {
  return (
    <Row wraps gap="xs" justify="space-between">
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {badge && <Badge {...badge} />}
    </Row>
  );
}
