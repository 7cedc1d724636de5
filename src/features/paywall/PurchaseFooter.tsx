import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { TextButton } from '@/components/TextButton';
import { PRODUCT_IDS } from '@/services/purchases';
import { SPACING } from '@/theme/metrics';
import { OutcomeNotice } from './OutcomeNotice';
import { PLAN_TEXT } from './paywall-text';
import type { PaywallController } from './use-paywall';

export function PurchaseFooter({ paywall }: { paywall: PaywallController }): ReactElement {
  const navigation = useNavigation();
  const { productsQuery, billing, selectedPlan, lastOutcome, retryConnection } = paywall;
  const { activeRequest } = billing;
  const product = productsQuery.products.find(({ plan }) => plan === selectedPlan);
  const isUnavailable = productsQuery.status === 'unavailable';
  const outcome = lastOutcome ?? (isUnavailable ? 'unavailable' : null);

  return (
    <>
      {outcome !== null && <OutcomeNotice outcome={outcome} />}
      {isUnavailable ? (
        <Button label="Try again" icon={RotateCw} onPress={retryConnection} />
      ) : (
        <Button
          label={`Buy ${selectedPlan}${product ? ` · ${product.displayPrice}` : ''}`}
          isDisabled={product === undefined || activeRequest === 'restore'}
          isBusy={activeRequest === 'purchase'}
          onPress={() => billing.startPurchase(PRODUCT_IDS[selectedPlan])}
        />
      )}
      <AppText variant="small" tone="muted" isCentered>
        {PLAN_TEXT[selectedPlan].terms}
      </AppText>
      <View style={styles.links}>
        <TextButton
          label={activeRequest === 'restore' ? 'Restoring…' : 'Restore'}
          onPress={billing.startRestore}
        />
        <TextButton label="Terms" onPress={() => navigation.navigate('Terms')} />
        <TextButton label="Privacy" onPress={() => navigation.navigate('Privacy')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
    marginVertical: -SPACING.sm,
  },
});
