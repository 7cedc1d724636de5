import type { ReactElement } from 'react';
import { Paywall } from '@/features/paywall/Paywall';
import type { ScreenProps } from './routes';

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactElement {
  return <Paywall feature={route.params.feature} />;
}
