import { StyleSheet, View } from 'react-native';

import type { Product } from '../../domain/premium/plans';
import { useIsTextLarge } from '../../theme/breakpoints';
import { SPACING } from '../../theme/tokens';
import { Row } from '../layout/Row';
import { Badge } from '../ui/Badge';
import { RadioCard } from '../ui/RadioCard';
import { RadioMark } from '../ui/RadioMark';
import { Text } from '../ui/Text';
import { PLAN_LABELS } from './planLabels';

interface PlanCardProps {
  product: Product;
  savingPercent: number | null;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanCard({
  product,
  savingPercent,
  isSelected,
  onPress,
}: PlanCardProps) {
  const { name, period } = PLAN_LABELS[product.plan];
  const isTextLarge = useIsTextLarge();
  const saving = savingPercent === null ? null : `Save ${savingPercent}%`;
  return (
    <RadioCard
      label={name}
      description={`${product.displayPrice} ${period}${saving ? `. ${saving}` : ''}`}
      isSelected={isSelected}
      onPress={onPress}
    >
      <RadioMark isSelected={isSelected} />
      <Row wraps gap="xs" justify="flex-end" style={styles.details}>
        <Row
          wraps
          style={[styles.name, { flexBasis: isTextLarge ? '100%' : '30%' }]}
        >
          <Text variant="bodyStrong">{name}</Text>
          {saving !== null && <Badge label={saving} tone="success" />}
        </Row>
        <View style={styles.price}>
          <Text variant="bodyStrong" align="right">
            {product.displayPrice}
          </Text>
          <Text variant="caption" color="neutral" align="right">
            {period}
          </Text>
        </View>
      </Row>
    </RadioCard>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, paddingRight: SPACING.xs },
  name: { flexGrow: 1, rowGap: 0 },
  price: { flexShrink: 1 },
});
