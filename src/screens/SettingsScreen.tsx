import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/ScreenFrame';
import { PurchasesSection } from '@/features/paywall/PurchasesSection';
import { FeedbackSection } from '@/features/settings/FeedbackSection';
import { LibrarySection } from '@/features/settings/LibrarySection';
import { SettingsFooter } from '@/features/settings/SettingsFooter';
import { TierCard } from '@/features/settings/TierCard';
import type { ScreenProps } from './routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  return (
    <ScreenFrame title="Settings">
      <TierCard onUpgrade={() => navigation.navigate('Paywall', {})} />
      <FeedbackSection />
      <PurchasesSection />
      <LibrarySection />
      <SettingsFooter />
    </ScreenFrame>
  );
}
