import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PLANS } from '@/services/purchases';
import { SPACING } from '@/theme/metrics';
import { PlanOption } from './PlanOption';
import type { PaywallController } from './use-paywall';

export function PlanList({ paywall }: { paywall: PaywallController }): ReactElement {
  const { productsQuery, billing, selectedPlan, selectPlan } = paywall;
  const { products, status } = productsQuery;
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.list}>
      {PLANS.map((plan) => (
        <PlanOption
          key={plan}
          plan={plan}
          displayPrice={products.find((product) => product.plan === plan)?.displayPrice}
          isLoading={status === 'loading'}
          isSelected={plan === selectedPlan}
          isDisabled={billing.activeRequest === 'purchase' && plan !== selectedPlan}
          onSelect={selectPlan}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
