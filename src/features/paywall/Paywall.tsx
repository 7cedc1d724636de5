import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import type { PlusFeature } from '@/logic/tier-limits';
import { useLibraryState } from '@/state/app-context';
import { BenefitList } from './BenefitList';
import { getHeadline } from './paywall-text';
import { PaywallFrame } from './PaywallFrame';
import { PlanList } from './PlanList';
import { PurchaseFooter } from './PurchaseFooter';
import { usePaywall } from './use-paywall';

/** In a shorter window the plans come before the benefits, so that the prices need no scrolling. */
const SHORT_WINDOW_HEIGHT = 740;
const OFFER_CONTENT_HEIGHT = 590;
const OWNED_CONTENT_HEIGHT = 400;

export function Paywall({ feature }: { feature: PlusFeature | undefined }): ReactElement {
  const paywall = usePaywall();
  const status = useLibraryState((state) => state.entitlementStatus);
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const isOwned = status === 'entitled';
  const footer = isOwned ? (
    <Button label="Continue" onPress={paywall.closePaywall} />
  ) : (
    <PurchaseFooter paywall={paywall} />
  );

  return (
    <PaywallFrame
      contentHeight={isOwned ? OWNED_CONTENT_HEIGHT : OFFER_CONTENT_HEIGHT}
      footer={footer}
      onClose={paywall.closePaywall}
    >
      <View style={styles.heading}>
        <AppText variant="caption" tone="muted">
          Spinery Plus
        </AppText>
        <AppText role="heading" variant={isShortWindow ? 'title' : 'headline'}>
          {getHeadline(status, feature)}
        </AppText>
      </View>
      {isOwned && <AppText tone="muted">You have Spinery Plus. Happy reading.</AppText>}
      {!isShortWindow && <BenefitList />}
      {!isOwned && <PlanList paywall={paywall} />}
      {isShortWindow && <BenefitList />}
    </PaywallFrame>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
});
