import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ActionRow } from '@/components/ActionRow';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { useLibraryState, useServices } from '@/state/app-context';
import { useShowToast } from '@/state/use-show-toast';
import { useTheme } from '@/theme/theme-context';
import { OUTCOME_MESSAGES } from './paywall-text';
import { useBilling } from './use-billing';

export function PurchasesSection(): ReactElement {
  const { mutedTextColor } = useTheme();
  const { links } = useServices();
  const showToast = useShowToast();
  const hasPurchase = useLibraryState((state) => state.entitlementStatus !== 'none');
  const { activeRequest, startRestore } = useBilling((outcome) => {
    const message = OUTCOME_MESSAGES[outcome];
    if (message !== null) showToast({ message });
  });
  const isRestoring = activeRequest === 'restore';

  function openSubscriptionSettings(): void {
    links
      .openSubscriptionSettings()
      .catch(() => showToast({ message: OUTCOME_MESSAGES.unavailable }));
  }

  return (
    <Section caption="Purchases">
      <RowGroup>
        <ActionRow
          icon={RotateCcw}
          label="Restore Purchases"
          isDisabled={isRestoring}
          trailing={isRestoring ? <ActivityIndicator color={mutedTextColor} /> : undefined}
          onPress={startRestore}
        />
        {hasPurchase && (
          <ActionRow
            icon={CreditCard}
            label="Manage subscription"
            description="For monthly and yearly plans"
            trailing={<ExternalLink size={18} color={mutedTextColor} />}
            onPress={openSubscriptionSettings}
          />
        )}
      </RowGroup>
    </Section>
  );
}
