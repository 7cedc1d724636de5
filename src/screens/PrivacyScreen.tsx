import type { ReactElement } from 'react';
import { PolicyPage } from '@/features/settings/PolicyPage';
import { PRIVACY_POLICY } from '@/features/settings/privacy-policy';

export function PrivacyScreen(): ReactElement {
  return <PolicyPage policy={PRIVACY_POLICY} />;
}
