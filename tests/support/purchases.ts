import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/fake-services';
import { emitLifecycleState } from './render-app';

export function lapseSubscription(services: FakeServices) {
  services.purchases.isEntitled = false;
  return emitLifecycleState(services, 'active');
}

export function queryPaywall() {
  return screen.queryByRole('button', { name: /^Restore/ });
}
