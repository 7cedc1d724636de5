import type { ReactElement } from 'react';
import { PolicyPage } from '@/features/settings/PolicyPage';
import { TERMS_OF_USE } from '@/features/settings/terms-of-use';

export function TermsScreen(): ReactElement {
  return <PolicyPage policy={TERMS_OF_USE} />;
}
