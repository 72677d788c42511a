import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getYearlySavingPercent, type Plan } from '../../domain/premium/plans';
import { useAppStore } from '../../hooks/useAppRuntime';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { SPACING } from '../../theme/tokens';
import { Row } from '../layout/Row';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { PaywallLayout } from './PaywallLayout';
import { PlanCard } from './PlanCard';
import { describeRenewal } from './planLabels';
import { useCheckout } from './useCheckout';

export function PremiumOffer() {
  const navigation = useNavigation();
  const catalog = useAsyncValue(
    useAppStore('premium', state => state.fetchProducts)
  );
  const { notice, startPurchase, isPurchasing, startRestore, isRestoring } =
    useCheckout();
  const [requestedPlan, setRequestedPlan] = useState<Plan>('yearly');
  const products = catalog.status === 'loaded' ? catalog.value : [];
  const selectedProduct =
    products.find(product => product.plan === requestedPlan) ?? products[0];

  return (
    <PaywallLayout
      footer={
        <>
          {notice && <Banner {...notice} />}
          {selectedProduct && (
            <>
              <Text variant="caption" color="neutral" align="center">
                {describeRenewal(selectedProduct)}
              </Text>
              <Button
                label={isPurchasing ? 'Waiting for the store…' : 'Continue'}
                isBusy={isPurchasing}
                isDisabled={isRestoring}
                onPress={() => startPurchase(selectedProduct.plan)}
              />
            </>
          )}
          {catalog.status === 'failed' && (
            <Button label="Try again" onPress={catalog.retry} />
          )}
          <Row wraps justify="space-around" style={styles.links}>
            <Button
              variant="link"
              label="Restore purchases"
              isBusy={isRestoring}
              isDisabled={isPurchasing}
              onPress={startRestore}
            />
            <Button
              variant="link"
              label="Terms"
              onPress={() =>
                navigation.navigate('Document', { documentId: 'terms' })
              }
            />
            <Button
              variant="link"
              label="Privacy"
              onPress={() =>
                navigation.navigate('Document', { documentId: 'privacyPolicy' })
              }
            />
          </Row>
        </>
      }
    >
      <View role="radiogroup" aria-label="Plan" style={styles.plans}>
        {catalog.status === 'loading' && (
          <Spinner label="Getting prices from the store…" />
        )}
        {catalog.status === 'failed' && (
          <Banner
            icon="cloud-offline"
            tone="warning"
            message="We can’t reach the store. Check your connection. Your challenge keeps working offline."
          />
        )}
        {products.map(product => (
          <PlanCard
            key={product.plan}
            product={product}
            savingPercent={
              product.plan === 'yearly'
                ? getYearlySavingPercent(products)
                : null
            }
            isSelected={product === selectedProduct}
            onPress={() => setRequestedPlan(product.plan)}
          />
        ))}
      </View>
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({
  // The height of three cards, so that nothing moves when the prices arrive.
  plans: { gap: SPACING.sm, minHeight: 202 },
  links: { rowGap: 0, columnGap: 0, marginBottom: -SPACING.sm },
});
